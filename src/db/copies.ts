import { missingPhrases } from '@/phrasebook/missingPhrases';
import type {
  Collection,
  CopiedCollection,
  Phrase,
  Provenance,
} from '@/phrasebook/model';

import {
  COLLECTION_COLUMNS,
  findOrCreateCollection,
  markCollectionChanged,
} from './collections';
import type { Connection } from './Connection';
import { rowsAfter } from './phraseOrder';
import { CONTENT_COLUMNS, contentValues, PHRASE_COLUMNS } from './phrases';

// Rows to a statement: few trips to SQLite, and no long pause between frames.
const BATCH = 2000;

async function readPhrases(sql: Connection, collectionId: string) {
  const phrases: (Phrase & Provenance)[] = [];
  for (;;) {
    const { from, values } = rowsAfter(
      collectionId,
      phrases.at(-1)?.id ?? null,
    );
    const batch = await sql.getAllAsync<Phrase & Provenance>(
      `SELECT ${PHRASE_COLUMNS}, created_at AS createdAt, updated_at AS updatedAt
       ${from} LIMIT ${BATCH}`,
      values,
    );
    phrases.push(...batch);
    if (batch.length < BATCH) return phrases;
  }
}

/** Every collection, oldest first, with its phrases in order. */
export async function copyOut(sql: Connection): Promise<CopiedCollection[]> {
  const collections = await sql.getAllAsync<Collection>(
    `SELECT ${COLLECTION_COLUMNS} FROM collections ORDER BY created_at, rowid`,
    [],
  );
  const copies = [];
  for (const collection of collections) {
    copies.push({
      ...collection,
      phrases: await readPhrases(sql, collection.id),
    });
  }
  return copies;
}

/** Adds what is missing after what is there, and counts it. Call in a transaction. */
export async function copyIn(
  sql: Connection,
  copies: CopiedCollection[],
  newId: () => string,
): Promise<number> {
  const taken = await sql.getAllAsync<{ id: string }>(
    'SELECT id FROM phrases UNION ALL SELECT id FROM collections',
    [],
  );
  const usedIds = new Set(taken.map(({ id }) => id));
  function claim({ id }: Provenance) {
    const unused = id === undefined || usedIds.has(id) ? newId() : id;
    usedIds.add(unused);
    return unused;
  }

  const now = new Date().toISOString();
  const plans = [];
  // All are compared first, or a pair listed twice would be compared with itself.
  for (const copy of copies) {
    const id = await findOrCreateCollection(sql, copy, claim(copy));
    const present = await readPhrases(sql, id);
    const missing = missingPhrases(present, copy.phrases);
    plans.push({ id, missing });
    if (present.length > 0 && missing.length > 0) {
      await markCollectionChanged(sql, id, now);
    }
  }

  for (const { id, missing } of plans) {
    for (let start = 0; start < missing.length; start += BATCH) {
      const rows = missing
        .slice(start, start + BATCH)
        .map(phrase => [
          ...contentValues(phrase),
          claim(phrase),
          phrase.createdAt ?? now,
          phrase.updatedAt ?? now,
        ]);
      await sql.runAsync(
        `INSERT INTO phrases (${CONTENT_COLUMNS},
           id, created_at, updated_at, collection_id, sort_index)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
           value ->> 5, value ->> 6, value ->> 7, ?, key + 1 + coalesce(
             (SELECT max(sort_index) FROM phrases WHERE collection_id = ?), 0)
         FROM json_each(?)`,
        [id, id, JSON.stringify(rows)],
      );
    }
  }
  return plans.reduce((sum, { missing }) => sum + missing.length, 0);
}
