import { EN_RU, labelled, loadBook, phrase } from '@/test/book';
import { everyRow, select, statementsOf } from '@/test/databaseFile';

const abcd = () => loadBook({ labels: ['A', 'B', 'C', 'D'] });
const rowsWritten = ({ file }) =>
  select(file, 'SELECT total_changes() AS count')[0].count;

const SORT_INDEX_OF_X =
  "SELECT sort_index FROM phrases WHERE source_text = 'X'";

test('a new phrase gets the max of its own collection plus one', async () => {
  const book = await abcd();
  const other = await book.registry.findOrCreate(EN_RU);
  await book.storage.phrases.add(other, phrase('X'));
  await book.drop('A', 'D');
  await book.store.add(phrase('E'));

  expect(book.sortIndexes()).toEqual([2, 3, 4, 5, 6]);
  expect(select(book.file, SORT_INDEX_OF_X)).toEqual([{ sort_index: 1 }]);
});

test.each([
  ['C', null, 'CABD', [0, 1, 2, 4]],
  ['B', null, 'BACD', [0, 1, 3, 4]],
  ['A', 'D', 'BCDA', [2, 3, 4, 5]],
  ['C', 'D', 'ABDC', [1, 2, 4, 5]],
  ['D', 'A', 'ADBC', [1, 1.5, 2, 3]],
  ['A', 'B', 'BACD', [2, 2.5, 3, 4]],
])('%s under %s gives %s at %j', async (label, above, order, indexes) => {
  const book = await abcd();
  const before = rowsWritten(book);
  await book.drop(label, above);

  expect(book.stored()).toEqual([...order]);
  expect(book.sortIndexes()).toEqual(indexes);
  // The phrase, and its collection's time of change.
  expect(rowsWritten(book) - before).toBe(2);
});

test.each([
  ['A', null],
  ['C', 'B'],
  ['D', 'C'],
  ['C', 'C'],
])(
  '%s under %s is a drop in place and writes nothing',
  async (label, above) => {
    const book = await abcd();
    const before = rowsWritten(book);
    await book.drop(label, above);

    expect(rowsWritten(book)).toBe(before);
    expect(book.shown()).toEqual([...'ABCD']);
  },
);

test('the 20th drop into one gap renumbers that collection alone', async () => {
  const book = await abcd();
  const other = await book.registry.findOrCreate(EN_RU);
  await book.storage.phrases.add(other, phrase('X'));
  book.file.exec("UPDATE phrases SET sort_index = 7.5 WHERE source_text = 'X'");

  for (let drop = 1; drop <= 19; drop++) {
    await book.drop(drop % 2 ? 'C' : 'B', 'A');
    expect(book.sortIndexes()[1]).toBe(1 + 2 ** -drop);
  }
  const statements = await statementsOf(book.device, () => book.drop('B', 'A'));

  expect(book.stored()).toEqual([...'ABCD']);
  expect(book.sortIndexes()).toEqual([1, 2, 3, 4]);
  expect(statements.filter(sql => sql === 'COMMIT')).toHaveLength(1);
  expect(select(book.file, SORT_INDEX_OF_X)).toEqual([{ sort_index: 7.5 }]);
});

test.each([
  ['A', 'C', 'BCAD'],
  ['D', 'A', 'ADBC'],
])('renumbering puts %s under %s', async (label, above, order) => {
  const book = await abcd();
  book.crowd();
  await book.drop(label, above);

  expect(book.stored()).toEqual([...order]);
  expect(book.sortIndexes()).toEqual([1, 2, 3, 4]);
});

test('ties break by time of creation, then id, and a drop between them holds', async () => {
  const book = await abcd();
  const tie = book.file.prepare(
    'UPDATE phrases SET sort_index = 1, created_at = ?, id = ? WHERE source_text = ?',
  );
  tie.run('2027-01-02', 'b', 'A');
  tie.run('2027-01-02', 'a', 'B');
  tie.run('2027-01-01', 'z', 'C');
  tie.run('2027-01-03', '0', 'D');

  const page = await book.storage.phrases.readPage(book.id, null, 9);
  expect(page.map(row => row.sourceText)).toEqual([...'CBAD']);

  await book.storage.phrases.move(book.id, { id: 'z', afterId: 'a' });
  expect(book.stored()).toEqual([...'BCAD']);
  expect(book.sortIndexes()).toEqual([1, 2, 3, 4]);
});

test("no write reaches another collection's phrase or place", async () => {
  const { storage, registry, file, id, idOf } = await abcd();
  const other = await registry.findOrCreate(EN_RU);
  const x = await storage.phrases.add(other, phrase('X'));
  const before = everyRow(file);

  for (const write of [
    () => storage.phrases.move(id, { id: x, afterId: null }),
    () => storage.phrases.move(id, { id: idOf('D'), afterId: x }),
    () => storage.phrases.update(id, x, phrase('Y')),
  ]) {
    await expect(write()).rejects.toThrow('no longer exists');
  }
  await storage.phrases.remove(id, x);
  expect(everyRow(file)).toEqual(before);
});

test('no everyday query scans or sorts the phrases', async () => {
  const book = await loadBook({ labels: labelled(40) });
  const { storage, id, file } = book;
  const statements = await statementsOf(book.device, async () => {
    const page = await storage.phrases.readPage(id, null, 30);
    await storage.phrases.readPage(id, page.at(-1).id, 30);
    await book.store.add(phrase('new'));
    await book.drop('new', 'P1');
    await storage.collections.list();
  });
  const planOf = sql =>
    select(file, `EXPLAIN QUERY PLAN ${sql}`)
      .map(step => step.detail)
      .join('\n');

  const [firstPage, laterPage] = statements.map(planOf);
  expect(firstPage).toMatch(/INDEX phrases_in_order \(collection_id=\?\)$/m);
  expect(laterPage).toMatch(
    /INDEX phrases_in_order \(collection_id=\? AND \(?sort_index/,
  );
  for (const sql of statements) {
    expect(planOf(sql)).not.toMatch(/SCAN phrases/);
  }
  for (const sql of statements.slice(0, -1)) {
    expect(planOf(sql)).not.toMatch(/TEMP B-TREE/);
  }
});
