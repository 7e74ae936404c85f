import type { LanguagePair } from '@/phrasebook/languages';
import type {
  Collection,
  CountedCollection,
  Provenance,
} from '@/phrasebook/model';

import type { Connection } from './Connection';
import type { WorkQueue } from './workQueue';

export const COLLECTION_COLUMNS = `id, first_lang AS firstLang, second_lang AS secondLang,
  created_at AS createdAt, updated_at AS updatedAt`;

export function collectionsTable(queue: WorkQueue, newId: () => string) {
  return {
    /** Oldest first. */
    list: () =>
      queue.read(sql =>
        sql.getAllAsync<CountedCollection>(
          `SELECT ${COLLECTION_COLUMNS},
             (SELECT count(*) FROM phrases WHERE collection_id = collections.id)
               AS phraseCount
           FROM collections ORDER BY created_at, rowid`,
          [],
        ),
      ),

    isEmpty: () =>
      queue.read(async sql => {
        const rows = await sql.getAllAsync(
          'SELECT 1 FROM collections LIMIT 1',
          [],
        );
        return rows.length === 0;
      }),

    find: (id: string) =>
      queue.read(async sql => {
        const [collection] = await sql.getAllAsync<Collection>(
          `SELECT ${COLLECTION_COLUMNS} FROM collections WHERE id = ?`,
          [id],
        );
        return collection ?? null;
      }),

    /** Resolves to the id of the pair's collection, made now if there is none. */
    findOrCreate: (pair: LanguagePair) =>
      queue.write(sql => findOrCreateCollection(sql, pair, newId())),

    /** Its phrases go with it, by cascade. */
    remove: (id: string) =>
      queue.write(async sql => {
        await sql.runAsync('DELETE FROM collections WHERE id = ?', [id]);
      }),
  };
}

export async function findOrCreateCollection(
  sql: Connection,
  collection: LanguagePair & Provenance,
  unusedId: string,
): Promise<string> {
  const now = new Date().toISOString();
  const {
    firstLang,
    secondLang,
    createdAt = now,
    updatedAt = now,
  } = collection;
  const [existing] = await sql.getAllAsync<{ id: string }>(
    'SELECT id FROM collections WHERE first_lang = ? AND second_lang = ?',
    [firstLang, secondLang],
  );
  if (existing) return existing.id;

  await sql.runAsync(
    `INSERT INTO collections (id, first_lang, second_lang, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?)`,
    [unusedId, firstLang, secondLang, createdAt, updatedAt],
  );
  return unusedId;
}

export async function markCollectionChanged(
  sql: Connection,
  id: string,
  now: string,
): Promise<void> {
  await sql.runAsync('UPDATE collections SET updated_at = ? WHERE id = ?', [
    now,
    id,
  ]);
}
