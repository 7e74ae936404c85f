import { screen } from '@testing-library/react-native';

import { encodeBackup } from '@/backup/backupFormat';
import { EN_ES, phrase } from '@/test/book';
import { alerts, button, launchApp, listed, tap, wait } from '@/test/launchApp';
import { CHINA, numbered, SPAIN } from '@/test/samples';

import { device } from './device';

test('launches into the collection last opened, with Collections behind it', async () => {
  const app = await launchApp({ collections: [SPAIN, CHINA] });
  await tap('Back');
  await tap(/Chinese/);
  await app.relaunch();
  expect(listed()[0]).toBe('Hello');
  await tap('Back');
  expect(button('New pair')).toBeOnTheScreen();
});

test('launches into Collections when none was last opened', async () => {
  await launchApp({
    collections: [SPAIN],
    beforeLaunch: sqlite =>
      sqlite.file().exec('UPDATE settings SET last_collection_id = NULL'),
  });
  expect(screen.getByRole('heading')).toHaveTextContent('Collections');
});

test('a file that is locked for a moment opens by itself', async () => {
  await launchApp({
    collections: [SPAIN],
    beforeLaunch: sqlite =>
      jest.spyOn(sqlite, 'connect').mockRejectedValueOnce(new Error('Locked')),
  });
  await wait(400);
  expect(listed()).toHaveLength(5);
});

test('a failed open offers Retry and resets nothing', async () => {
  const app = await launchApp({ collections: [SPAIN] });
  const locked = jest.spyOn(device, 'connect').mockRejectedValue(new Error());
  await app.relaunch();
  await wait(3000);
  expect(alerts()).toEqual(["Couldn't open your phrasebook"]);
  locked.mockRestore();
  await tap('Retry');
  expect(listed()).toHaveLength(5);
});

test('a launch writes nothing, and checks the file only after reading the first rows', async () => {
  const statements = [];
  await launchApp({
    collections: [SPAIN],
    beforeLaunch: sqlite =>
      (sqlite.beforeStatement = sql => statements.push(sql)),
  });
  expect(listed()).toHaveLength(5);
  expect(statements).not.toContain('BEGIN IMMEDIATE');
  const at = pattern => statements.findIndex(sql => pattern.test(sql));
  expect(at(/integrity_check/)).toBeGreaterThan(at(/AS sourceText/));
});

describe('a damaged file', () => {
  const zeroPage = page => file => file.fill(0, page * 4096, (page + 1) * 4096);

  test('is repaired, and says so at each launch until that is closed', async () => {
    const app = await launchApp({ collections: [SPAIN], spoil: zeroPage(6) });
    expect(listed()).toHaveLength(5);
    await app.relaunch();
    expect(alerts()).toEqual([
      'Your phrasebook was damaged. Recovered 5 phrases, and none is missing.',
    ]);
    await tap('Close');
    await app.relaunch();
    expect(alerts()).toEqual([]);
  });

  test('that lost phrases says that too', async () => {
    await launchApp({
      collections: [numbered(100)],
      spoil: file =>
        zeroPage(Math.floor(file.indexOf('Frase 99') / 4096))(file),
    });
    expect(alerts()).toEqual([expect.stringMatching(/some may be missing/)]);
  });

  test('of which nothing can be read offers a fresh start', async () => {
    await launchApp({ collections: [SPAIN], spoil: zeroPage(0) });
    expect(screen.getByText(/no phrase in it can be read/)).toBeOnTheScreen();
    await tap('Start afresh');
    expect(button('Continue')).toBeOnTheScreen();
  });

  test('of which nothing can be read takes a backup, and names a bad one', async () => {
    const app = await launchApp({ collections: [SPAIN], spoil: zeroPage(0) });
    app.filePicker.file = Buffer.from('[]');
    await tap('Restore a backup');
    expect(alerts()).toContain("This file isn't a phrasebook backup.");
    app.filePicker.file = encodeBackup([{ ...EN_ES, phrases: [phrase('A')] }]);
    await tap('Restore a backup');
    expect(button('English to Spanish, 1 phrase')).toBeOnTheScreen();
  });
});

test('a file from a newer version is named as such', async () => {
  await launchApp({
    beforeLaunch: sqlite => sqlite.file().exec('PRAGMA user_version = 99'),
  });
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
});

test('a screen that throws offers a way back', async () => {
  const app = await launchApp({ collections: [SPAIN] });
  console.error.mockImplementation(() => {});
  const collator = jest.spyOn(Intl, 'Collator').mockImplementation(() => {
    throw new Error('The device has no collation data');
  });
  await tap('Back');
  await tap('New pair');
  await tap(/^Second language/);
  expect(alerts()).toEqual(['Something went wrong']);
  collator.mockRestore();
  console.error.mockClear();
  await tap('Back to collections');
  expect(button('English to Spanish, 5 phrases')).toBeOnTheScreen();
  expect(app.stored('SELECT id FROM phrases')).toHaveLength(5);
});
