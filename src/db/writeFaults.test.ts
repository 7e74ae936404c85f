import { EN_ES, EN_RU, labelled, loadBook, phrase } from '@/test/book';
import {
  everyRow,
  expectSound,
  failStatement,
  scratchPaths,
  select,
  statementsOf,
} from '@/test/databaseFile';

const newPath = scratchPaths();

const WRITES = {
  create: book => book.registry.findOrCreate(EN_RU),
  save: book => book.store.add(phrase('D')),
  edit: book => book.store.update(book.idOf('B'), phrase('D')),
  'delete phrase': book => book.store.remove(book.idOf('B')),
  'delete collection': book => book.registry.remove(book.id),
  drop: book => book.drop('C', null),
  renumber: book => book.drop('C', 'A'),
  'speech rate': book => book.storage.settings.setSpeechRate(0.6),
  'last collection': book => book.storage.settings.setLastCollection(book.id),
  restore: book =>
    book.storage.copyIn([
      { ...EN_ES, phrases: [phrase('D')] },
      { ...EN_RU, phrases: [phrase('E')] },
    ]),
};

async function crowdedBook() {
  const book = await loadBook({ labels: [...'ABC'] });
  book.crowd();
  return book;
}

describe.each([
  ['each statement', 1],
  ['each statement and the rollback after it', 2],
])('failing %s', (_, inARow) => {
  test.each(Object.keys(WRITES))('of "%s" changes nothing', async name => {
    const write = WRITES[name];
    const sample = await crowdedBook();
    const statements = await statementsOf(sample.device, () => write(sample));
    expect(statements.at(-1)).toBe('COMMIT');

    for (const nth of statements.keys()) {
      const book = await crowdedBook();
      const before = everyRow(book.file);
      const state = book.store.getState();
      failStatement(book.device, nth, { inARow });

      await expect(write(book)).rejects.toThrow('Injected');
      const page = await book.storage.phrases.readPage(book.id, null, 9);
      expect(page.map(row => row.sourceText)).toEqual([...'ABC']);
      expect(everyRow(book.file)).toEqual(before);
      expect(book.store.getState()).toEqual(state);
      expectSound(book.file);

      await write(book);
      expect(everyRow(book.file)).not.toEqual(before);
      expect(book.stored()).toEqual(sample.stored());
      expect(book.sortIndexes()).toEqual(sample.sortIndexes());
    }
  });
});

test('a read never sees a write that is then rolled back', async () => {
  const { storage, device, id } = await loadBook();
  failStatement(device, 0, { matching: /COMMIT/ });
  const adding = storage.phrases.add(id, phrase('A')).catch(() => 'failed');
  const reads = [];
  for (let turn = 0; turn < 30; turn++) {
    reads.push(storage.phrases.readPage(id, null, 9));
    await Promise.resolve();
  }
  expect(await adding).toBe('failed');
  expect((await Promise.all(reads)).flat()).toEqual([]);
});

test('closing waits for the writes before it', async () => {
  const path = newPath();
  const { storage, id } = await loadBook({ path });
  await Promise.all([storage.phrases.add(id, phrase('A')), storage.close()]);
  expect((await loadBook({ path })).shown()).toEqual(['A']);
});

test('a full disk refuses whole writes, keeps the rest, and recovers', async () => {
  const path = newPath();
  const book = await loadBook({ path, labels: labelled(200) });
  const { file, store } = book;
  const long = { translation: '語'.repeat(500) };
  const [{ page_count: pages }] = select(file, 'PRAGMA page_count');
  file.exec(`PRAGMA max_page_count = ${pages + 3}`);

  const refused = new Set();
  async function attempt(name, write) {
    const before = everyRow(file);
    const error = await write().catch(thrown => thrown);
    if (!error) return;
    refused.add(`${name}: ${error.message}`);
    expect(everyRow(file)).toEqual(before);
  }
  for (const label of labelled(20)) {
    await attempt('save', () => store.add(phrase(`new ${label}`, long)));
    await attempt('edit', () =>
      store.update(book.idOf(label), phrase(`edited ${label}`, long)),
    );
  }
  // Drops into one place overfill that page of the index.
  for (const label of labelled(200).slice(100)) {
    await attempt('drop', () => book.drop(label, 'P50'));
  }
  expect([...refused].sort()).toEqual(
    ['drop', 'edit', 'save'].map(name => `${name}: database or disk is full`),
  );
  expect(book.stored()).toEqual(book.shown());
  expectSound(file);

  file.exec(`PRAGMA max_page_count = ${pages * 10}`);
  await store.add(phrase('with room again', long));
  await book.storage.close();
  expect(book.shown().at(-1)).toBe('with room again');
  expect((await loadBook({ path })).shown()).toEqual(book.shown());
});
