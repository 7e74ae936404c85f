import { readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { EN_ES, labelled, loadBook, phrase } from '@/test/book';
import {
  expectSound,
  failStatement,
  scratchPaths,
  select,
  statementsOf,
} from '@/test/databaseFile';
import { createSqliteDevice } from '@/test/nodeSqlite';

import { MIGRATIONS } from './migrations';
import { openStorage } from './openStorage';

const PAGE = 4096;
const newPath = scratchPaths();

let soundBytes;
beforeAll(async () => {
  const path = newPath();
  const book = await loadBook({ path, labels: labelled(150) });
  await book.registry.rememberAsLast(book.id);
  await book.storage.close();
  soundBytes = readFileSync(path);
});

function fileOf(bytes) {
  const path = newPath();
  writeFileSync(path, bytes);
  return path;
}

function alteredBy(sql) {
  const path = fileOf(soundBytes);
  const file = new DatabaseSync(path);
  file.exec(sql);
  file.close();
  return path;
}

async function expectRefused(path, failure) {
  const bytes = readFileSync(path);
  const device = createSqliteDevice(path);
  expect(await openStorage(device)).toBe(failure);
  expect(device.file()).toBeUndefined();
  expect(readFileSync(path).equals(bytes)).toBe(true);
}

/** Damage that opening doesn't meet is found by the check, and stops every write. */
async function expectDamageFound(bytes) {
  const path = fileOf(bytes);
  const storage = await openStorage(createSqliteDevice(path));
  if (storage !== 'damaged') {
    await expect(storage.settings.setSpeechRate(0.7)).rejects.toThrow();
    expect(await storage.getReady()).toBe('damaged');
    await storage.close();
  }
  expect(readFileSync(path).equals(bytes)).toBe(true);
}

describe('a file is refused and left byte for byte', () => {
  test('when it is garbage', async () => {
    await expectRefused(fileOf('not a database\n'.repeat(999)), 'damaged');
  });

  test('when it is cut short anywhere', async () => {
    for (let length = 50; length < soundBytes.length; length += 1021) {
      await expectDamageFound(soundBytes.subarray(0, length));
    }
  });

  test.each([0, 0xa5])(
    'when any one page is overwritten with %i',
    async byte => {
      for (let start = 0; start < soundBytes.length; start += PAGE) {
        const bytes = Buffer.from(soundBytes).fill(byte, start, start + PAGE);
        await expectDamageFound(bytes);
      }
    },
  );

  test.each([0, -1])(
    'when it holds tables but claims version %i',
    async version => {
      const path = alteredBy(`PRAGMA user_version = ${version}`);
      await expectRefused(path, 'damaged');
    },
  );

  test.each([
    ['newer', 'CREATE TABLE tags (name TEXT)'],
    ['misnumbered', ''],
  ])('when it claims a newer version: %s', async (failure, change) => {
    const version = `PRAGMA user_version = ${MIGRATIONS.length + 1}`;
    await expectRefused(alteredBy(`${version}; ${change}`), failure);
  });
});

test('a failure to connect is not remembered', async () => {
  const device = createSqliteDevice(fileOf(soundBytes));
  jest.spyOn(device, 'connect').mockRejectedValueOnce(new Error('Locked'));
  expect(await openStorage(device)).toBe('unreachable');
  const storage = await openStorage(device);
  expect(await storage.collections.list()).toMatchObject([
    { phraseCount: 150 },
  ]);
});

test('commits are synced in full, through a journal that reads do not need', async () => {
  const { file } = await loadBook({ path: newPath() });
  const pragmas = ['journal_mode', 'synchronous', 'fullfsync', 'foreign_keys'];
  expect(pragmas.flatMap(name => select(file, `PRAGMA ${name}`))).toEqual([
    { journal_mode: 'delete' },
    { synchronous: 3 },
    { fullfsync: 1 },
    { foreign_keys: 1 },
  ]);
});

describe('a first launch', () => {
  async function expectRetryWorks(path) {
    const file = new DatabaseSync(path);
    const [{ user_version: version }] = select(file, 'PRAGMA user_version');
    const tables = select(file, 'SELECT name FROM sqlite_schema');
    file.close();
    expect(tables.length > 0).toBe(version > 0);

    const book = await loadBook({ path, labels: ['A'] });
    expect(book.shown()).toEqual(['A']);
    expectSound(book.file);
    await book.storage.close();
  }

  test('that fails at any statement leaves no half schema', async () => {
    const sample = createSqliteDevice();
    const statements = await statementsOf(sample, () => openStorage(sample));
    for (const nth of statements.keys()) {
      const path = newPath();
      const device = createSqliteDevice(path);
      failStatement(device, nth);
      const opened = await openStorage(device);
      await opened.close?.();
      await expectRetryWorks(path);
    }
  });

  test.each([1, 2, 3, 4, 5, 6, 7])(
    'with room for %i pages leaves none either',
    async pages => {
      const path = newPath();
      const device = createSqliteDevice(path);
      device.beforeStatement = (_, file) =>
        file.exec(`PRAGMA max_page_count = ${pages}`);
      expect(await openStorage(device)).toBe('unwritable');
      await expectRetryWorks(path);
    },
  );
});

describe('a later upgrade', () => {
  const REBUILD = `
    CREATE TABLE rebuilt (id TEXT PRIMARY KEY, first_lang, second_lang, created_at, updated_at);
    INSERT INTO rebuilt SELECT * FROM collections;
    DROP TABLE collections;
    ALTER TABLE rebuilt RENAME TO collections;`;
  afterEach(() => MIGRATIONS.pop());

  test('keeps the phrases when it rebuilds their parent table', async () => {
    MIGRATIONS.push(REBUILD);
    const book = await loadBook({ path: fileOf(soundBytes) });
    expect(book.shown()).toEqual(labelled(150));
    expect(select(book.file, 'PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
    expectSound(book.file);
  });

  test('leaves the file as it was when it fails halfway', async () => {
    MIGRATIONS.push(`${REBUILD} DELETE FROM phrases; SELECT * FROM nowhere;`);
    const path = fileOf(soundBytes);
    const storage = await openStorage(createSqliteDevice(path));
    expect(await storage.getReady()).toBe('unwritable');
    expect(readFileSync(path).equals(soundBytes)).toBe(true);
  });
});

test('whole numbers may be bound as integers, as a browser binds them', async () => {
  const device = createSqliteDevice();
  const bound = values =>
    values.map(value => (Number.isInteger(value) ? BigInt(value) : value));
  const { collections, phrases } = await openStorage({
    ...device,
    connect: name =>
      device.connect(name).then(sql => ({
        ...sql,
        runAsync: (text, values) => sql.runAsync(text, bound(values)),
        getAllAsync: (text, values) => sql.getAllAsync(text, bound(values)),
      })),
  });
  const id = await collections.findOrCreate(EN_ES);
  const a = await phrases.add(id, phrase('A'));
  const b = await phrases.add(id, phrase('B'));
  await phrases.move(id, { id: b, afterId: null });

  const [first] = await phrases.readPage(id, null, 1);
  expect(first).toMatchObject({ id: b });
  expect(await phrases.readPage(id, b, 1)).toMatchObject([{ id: a }]);
});
