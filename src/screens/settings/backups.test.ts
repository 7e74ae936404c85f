import { MAX_BACKUP_BYTES } from '@/backup/backupFormat';
import { failStatement } from '@/test/databaseFile';
import { alerts, button, launchApp, listed, tap } from '@/test/launchApp';
import { CHINA, SPAIN } from '@/test/samples';

const PHRASES = 'SELECT * FROM phrases ORDER BY id';

async function savedBackup() {
  const app = await launchApp({ collections: [SPAIN, CHINA] });
  await tap('Settings');
  await tap('Save a backup');
  return app;
}

test('a backup is named for its time, and restoring it here adds nothing', async () => {
  const app = await savedBackup();
  expect(alerts()).toEqual(['Saved a backup of 12 phrases']);
  expect(app.filePicker.name).toMatch(/^phrasebook(-\d+){6}\.json$/);
  const before = app.stored(PHRASES);
  await tap(/^Restore a backup/);
  expect(alerts()).toEqual(['Added 0 phrases from the backup']);
  expect(app.stored(PHRASES)).toEqual(before);
});

test('a new phone restores before it has a collection', async () => {
  const { filePicker, close } = await savedBackup();
  await close();
  const app = await launchApp();
  app.filePicker.file = filePicker.file;
  await tap('Restore a backup');
  expect(alerts()).toEqual(['Added 12 phrases from the backup']);
  expect(button('English to Spanish, 5 phrases')).toBeOnTheScreen();
});

test('the open list shows what was restored, after what it had', async () => {
  const { filePicker, close } = await savedBackup();
  await close();
  const phrases = [['Water', 'Agua'], SPAIN.phrases[4]];
  const app = await launchApp({ collections: [{ ...SPAIN, phrases }] });
  app.filePicker.file = filePicker.file;
  await tap('Settings');
  await tap(/^Restore a backup/);
  await tap('Back');
  expect(listed()).toEqual(
    [...phrases, ...SPAIN.phrases.slice(0, 4)].map(([source]) => source),
  );
});

test.each([
  ['cancelled', picker => (picker.file = null), []],
  [
    'cut',
    picker => (picker.file = picker.file.slice(0, 900)),
    ['This backup is cut short or damaged.'],
  ],
  [
    'oversized',
    picker => (picker.file = { length: MAX_BACKUP_BYTES + 1 }),
    ['The file is too large. A backup holds up to 100 MB.'],
  ],
  [
    'unwritable',
    (_, sqlite) => failStatement(sqlite, 0, { matching: /COMMIT/ }),
    ["Couldn't save. Try again"],
  ],
])('a restore that is %s changes nothing', async (_, arrange, messages) => {
  const app = await savedBackup();
  app.sqlite.file().exec('DELETE FROM phrases');
  arrange(app.filePicker, app.sqlite);
  await tap(/^Restore a backup/);
  expect(alerts()).toEqual(messages);
  expect(app.stored(PHRASES)).toEqual([]);
});

test('a folder that takes no file is reported', async () => {
  const app = await savedBackup();
  app.filePicker.pickFolder = async () => ({
    write: () => Promise.reject(new Error('No space')),
  });
  await tap('Save a backup');
  expect(alerts()).toEqual(["Couldn't save. Try again"]);
});
