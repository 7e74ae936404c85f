import { EN_ES, EN_RU, labelled, openBook, phrase } from '@/test/book';
import { everyRow, select } from '@/test/databaseFile';

describe('collections', () => {
  test('a direction exists once, and its reverse is another', async () => {
    const { registry, id } = await openBook();
    const reverse = { firstLang: 'es', secondLang: 'en' };
    const ids = await Promise.all(
      [EN_ES, reverse, reverse].map(registry.findOrCreate),
    );
    expect(ids[0]).toBe(id);
    expect(ids[1]).toBe(ids[2]);
    expect(ids[1]).toMatch(/^[\w-]{21}$/);
    expect(await registry.list()).toMatchObject([EN_ES, reverse]);
  });

  test('deleting one takes its phrases and no others', async () => {
    const { registry, storage, file, id } = await openBook({
      labels: labelled(5),
    });
    const other = await registry.findOrCreate(EN_RU);
    await storage.phrases.add(other, phrase('kept'));
    expect(await registry.list()).toMatchObject([
      { phraseCount: 5 },
      { phraseCount: 1 },
    ]);

    await registry.remove(id);
    expect(select(file, 'SELECT source_text FROM phrases')).toEqual([
      { source_text: 'kept' },
    ]);
    await registry.findOrCreate(EN_ES);
    expect(await registry.list()).toMatchObject([
      { ...EN_RU, phraseCount: 1 },
      { ...EN_ES, phraseCount: 0 },
    ]);
  });

  test('storage is empty once the last one is deleted', async () => {
    const { storage, registry, id } = await openBook();
    expect(await storage.collections.isEmpty()).toBe(false);
    await registry.remove(id);
    expect(await storage.collections.isEmpty()).toBe(true);
  });
});

test('an edit changes the content and the times of change alone', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T10:00:00Z') });
  const { storage, id, idOf, sortIndexes } = await openBook({
    labels: ['A', 'B'],
  });
  const phrases = async () => (await storage.copyOut())[0].phrases;
  const [a, b] = await phrases();
  const updatedAt = '2027-03-02T10:00:00.000Z';
  const content = phrase('C', {
    romanization: 'c',
    translationOrigin: 'edited',
    romanizationOrigin: 'suggested',
  });
  jest.setSystemTime(new Date(updatedAt));
  await storage.phrases.update(id, idOf('A'), content);
  jest.useRealTimers();

  expect(await phrases()).toEqual([{ ...a, ...content, updatedAt }, b]);
  expect(sortIndexes()).toEqual([1, 2]);
  expect(await storage.collections.find(id)).toMatchObject({
    createdAt: '2027-03-01T10:00:00.000Z',
    updatedAt,
  });
});

const TOO_LONG = `'${'😀'.repeat(501)}'`;
const WITH_READING = "romanization_origin = 'edited', romanization =";

test.each([
  ["UPDATE phrases SET source_text = ''", 'CHECK'],
  [`UPDATE phrases SET source_text = ${TOO_LONG}`, 'CHECK'],
  ["UPDATE phrases SET translation = ''", 'CHECK'],
  [`UPDATE phrases SET translation = ${TOO_LONG}`, 'CHECK'],
  ['UPDATE phrases SET translation = NULL', 'NOT NULL'],
  [`UPDATE phrases SET ${WITH_READING} ''`, 'CHECK'],
  [`UPDATE phrases SET ${WITH_READING} ${TOO_LONG}`, 'CHECK'],
  [`UPDATE phrases SET ${WITH_READING} NULL`, 'CHECK'],
  ["UPDATE phrases SET romanization = 'a'", 'CHECK'],
  ["UPDATE phrases SET translation_origin = 'suggested'", 'CHECK'],
  [
    "UPDATE phrases SET (romanization, romanization_origin) = ('a', 'manual')",
    'CHECK',
  ],
  ["UPDATE phrases SET sort_index = 'first'", 'REAL'],
  ['UPDATE phrases SET id = NULL', 'NOT NULL'],
  ["UPDATE phrases SET collection_id = 'unknown'", 'FOREIGN KEY'],
  ['UPDATE collections SET second_lang = first_lang', 'CHECK'],
  ["INSERT INTO collections VALUES ('x', 'en', 'es', '', '')", 'UNIQUE'],
  ['INSERT INTO settings VALUES (2, 0.5, NULL, NULL)', 'CHECK'],
  ['UPDATE settings SET speech_rate = 0.29', 'CHECK'],
  ['UPDATE settings SET speech_rate = 0.71', 'CHECK'],
  ["UPDATE settings SET last_collection_id = 'unknown'", 'FOREIGN KEY'],
])('constraint %# refuses a bad value', async (sql, constraint) => {
  const { file } = await openBook({ labels: ['A'] });
  const before = everyRow(file);
  expect(() => file.exec(sql)).toThrow(constraint);
  expect(everyRow(file)).toEqual(before);
});

describe('settings', () => {
  test('start at normal speed with no last collection', async () => {
    const { storage } = await openBook();
    expect(await storage.settings.read()).toEqual({
      speechRate: 0.5,
      lastCollectionId: null,
      unseenRepair: null,
    });
  });

  test.each([0.3, 0.35, 0.65, 0.7])('keep the rate %d exactly', async rate => {
    const { storage } = await openBook();
    await storage.settings.setSpeechRate(rate);
    expect((await storage.settings.read()).speechRate).toBe(rate);
  });

  test('forget the last collection when it is deleted', async () => {
    const { storage, registry, id } = await openBook();
    await registry.rememberAsLast(id);
    expect((await storage.settings.read()).lastCollectionId).toBe(id);
    await registry.remove(id);
    expect((await storage.settings.read()).lastCollectionId).toBeNull();
  });
});
