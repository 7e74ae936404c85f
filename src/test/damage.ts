import { createHash } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

import { openStorage } from '@/db/openStorage';
import { startApp } from '@/startup/startApp';

import { EN_ES, EN_RU, EN_ZH, phrase } from './book';
import { select } from './databaseFile';
import { createSqliteDevice } from './nodeSqlite';
import { openOrThrow } from './openOrThrow';

export const PAGE = 4096;

/** A used file of three collections, whose free space still holds deleted phrases. */
export async function usedFile(count = 240) {
  // Seeded ids give the same pages at every run.
  let calls = 0;
  const device = {
    ...createSqliteDevice(),
    randomBytes: outputLength =>
      createHash('shake128', { outputLength }).update(`${calls++}`).digest(),
  };
  const storage = await openOrThrow(device);
  const file = device.file();
  file.exec('PRAGMA secure_delete = OFF');
  const ids = [];
  for (const pair of [EN_ES, EN_RU, EN_ZH]) {
    ids.push(await storage.collections.findOrCreate(pair));
  }
  const doomed = [];
  for (let n = 0; n < count; n++) {
    const isDoomed = n % 7 === 0 || (n > 100 && n < 160);
    const collection = ids[n % 3];
    const content = phrase(`${isDoomed ? 'Deleted' : 'Phrase'} ${n}`, {
      translation: `${n} ${'語'.repeat(n === 50 ? 490 : n % 20)}`.trim(),
    });
    const id = await storage.phrases.add(collection, content);
    if (isDoomed) doomed.push([collection, id]);
    if (n % 11 === 0)
      await storage.phrases.move(collection, { id, afterId: null });
  }
  for (const [collection, id] of doomed) {
    await storage.phrases.remove(collection, id);
  }
  await storage.settings.setLastCollection(ids[0]);
  return {
    bytes: Buffer.from(file.serialize()),
    rows: select(
      file,
      `SELECT phrases.rowid, source_text, translation, second_lang FROM phrases
       JOIN collections ON collections.id = collection_id ORDER BY sort_index`,
    ),
  };
}

/** The rows that a query for each still gives unchanged. */
export function stillReadable(path, rows) {
  const file = new DatabaseSync(path, { defensive: false, readOnly: true });
  const readable = rows.filter(({ rowid, source_text, translation }) => {
    try {
      file.exec('PRAGMA writable_schema = ON');
      const row = file
        .prepare('SELECT source_text, translation FROM phrases WHERE rowid = ?')
        .get(rowid);
      return row.source_text === source_text && row.translation === translation;
    } catch {
      return false;
    }
  });
  file.close();
  return readable;
}

/** Starts as the app does, repair included, and reads every list. */
export async function launchOn(path, open = openStorage, arrange = () => {}) {
  const device = createSqliteDevice(path);
  arrange(device);
  let app;
  const storage = await startApp(device, open, shown => (app = shown));
  if (!storage) return { failure: app, phrases: [] };

  const phrases = [];
  for (const { id, secondLang } of await app.registry.list()) {
    const store = app.registry.storeOf(id);
    await store.load();
    expect(store.getState().status).toBe('complete');
    phrases.push(
      ...store.getState().phrases.map(row => ({ ...row, secondLang, store })),
    );
  }
  return { device, app, storage, phrases, ...app.repair.getState() };
}
