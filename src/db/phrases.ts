import type { Phrase, PhraseContent } from '@/phrasebook/model';
import type { Move } from '@/phrasebook/ordering';

import { markCollectionChanged } from './collections';
import type { Connection } from './Connection';
import { deleteDraft } from './drafts';
import { rowsAfter, storeMove } from './phraseOrder';
import type { WorkQueue } from './workQueue';

export const PHRASE_COLUMNS = `id, source_text AS sourceText, translation,
  romanization, translation_origin AS translationOrigin,
  romanization_origin AS romanizationOrigin`;

export const CONTENT_COLUMNS = `source_text, translation, romanization,
  translation_origin, romanization_origin`;

export const contentValues = (content: PhraseContent) => [
  content.sourceText,
  content.translation,
  content.romanization,
  content.translationOrigin,
  content.romanizationOrigin,
];

export function phrasesTable(queue: WorkQueue, newId: () => string) {
  /** `work` resolves to whether it changed anything. */
  function change(
    collectionId: string,
    work: (sql: Connection, now: string) => Promise<boolean>,
  ) {
    return queue.write(async sql => {
      const now = new Date().toISOString();
      if (await work(sql, now)) {
        await markCollectionChanged(sql, collectionId, now);
      }
    });
  }

  return {
    /** Up to `limit` phrases in the user's order, from the top or past a row. */
    readPage(collectionId: string, afterId: string | null, limit: number) {
      const { from, values } = rowsAfter(collectionId, afterId);
      return queue.read(async (sql): Promise<Phrase[]> => {
        // One text crosses from SQLite much faster than a thousand rows do.
        const [page] = await sql.getAllAsync<{ json: string }>(
          `SELECT json_group_array(json_object('id', id, 'sourceText', sourceText,
             'translation', translation, 'romanization', romanization,
             'translationOrigin', translationOrigin,
             'romanizationOrigin', romanizationOrigin)) AS json
           FROM (SELECT ${PHRASE_COLUMNS} ${from} LIMIT ?)`,
          [...values, limit],
        );
        return JSON.parse(page!.json);
      });
    },

    /** Adds a phrase at the bottom and resolves to its id. */
    async add(collectionId: string, content: PhraseContent) {
      const id = newId();
      await change(collectionId, async (sql, now) => {
        await sql.runAsync(
          `INSERT INTO phrases (${CONTENT_COLUMNS},
             id, created_at, updated_at, collection_id, sort_index)
           VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 1 + coalesce(
             (SELECT max(sort_index) FROM phrases WHERE collection_id = ?), 0))`,
          [...contentValues(content), id, now, now, collectionId, collectionId],
        );
        await deleteDraft(sql, collectionId, null);
        return true;
      });
      return id;
    },

    update: (collectionId: string, id: string, content: PhraseContent) =>
      change(collectionId, async (sql, now) => {
        const { changes } = await sql.runAsync(
          `UPDATE phrases SET (${CONTENT_COLUMNS}, updated_at)
             = (?, ?, ?, ?, ?, ?)
           WHERE id = ? AND collection_id = ?`,
          [...contentValues(content), now, id, collectionId],
        );
        if (changes === 0) throw new Error('The phrase no longer exists');
        await deleteDraft(sql, collectionId, id);
        return true;
      }),

    remove: (collectionId: string, id: string) =>
      change(collectionId, async sql => {
        const { changes } = await sql.runAsync(
          'DELETE FROM phrases WHERE id = ? AND collection_id = ?',
          [id, collectionId],
        );
        return changes > 0;
      }),

    move: (collectionId: string, move: Move) =>
      change(collectionId, sql => storeMove(sql, collectionId, move)),
  };
}
