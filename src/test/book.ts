import { createCollectionRegistry } from '@/stores/collectionRegistry';

import { createSqliteDevice } from './nodeSqlite';
import { openOrThrow } from './openOrThrow';

export const EN_ES = { firstLang: 'en', secondLang: 'es' };
export const EN_RU = { firstLang: 'en', secondLang: 'ru' };
export const EN_ZH = { firstLang: 'en', secondLang: 'zh-Hans' };

export const phrase = (sourceText, rest = {}) => ({
  sourceText,
  translation: `(${sourceText})`,
  romanization: null,
  translationOrigin: 'manual',
  romanizationOrigin: 'none',
  ...rest,
});

export const labelled = count =>
  Array.from({ length: count }, (_, index) => `P${index + 1}`);

/** Opens storage with one collection, whose phrases go by their source text. */
export async function openBook({ path, pair = EN_ES, labels = [] } = {}) {
  const device = createSqliteDevice(path);
  const storage = await openOrThrow(device);
  const registry = createCollectionRegistry(storage);
  const id = await registry.findOrCreate(pair);
  for (const label of labels) await storage.phrases.add(id, phrase(label));

  const store = registry.storeOf(id);
  const file = device.file();
  const rows = () =>
    file
      .prepare(
        `SELECT * FROM phrases WHERE collection_id = ?
         ORDER BY sort_index, created_at, id`,
      )
      .all(id);
  const idOf = label =>
    file.prepare('SELECT id FROM phrases WHERE source_text = ?').get(label).id;

  return {
    ...{ device, storage, registry, id, store, file, rows, idOf },
    shown: () => store.getState().phrases.map(row => row.sourceText),
    stored: () => rows().map(row => row.source_text),
    sortIndexes: () => rows().map(row => row.sort_index),
    /** Puts `label` straight under `above`, or first when that is null. */
    drop: (label, above) =>
      store.move({ id: idOf(label), afterId: above && idOf(above) }),
    /** Keeps the order but leaves no room, so that the next drop renumbers. */
    crowd: () =>
      file
        .prepare(
          'UPDATE phrases SET sort_index = sort_index * 1e-7 WHERE collection_id = ?',
        )
        .run(id),
  };
}

export async function loadBook(options) {
  const book = await openBook(options);
  await book.store.load();
  return book;
}
