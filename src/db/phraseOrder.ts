import { type Move, sortIndexBetween } from '@/phrasebook/ordering';

import type { Connection } from './Connection';

/** The list's order, which the index `phrases_in_order` serves. */
const ORDER_KEY = 'sort_index, created_at, id';

/** SQL and values for a collection's rows in order, from the top or past a row. */
export function rowsAfter(collectionId: string, afterId: string | null) {
  const past = `AND (${ORDER_KEY}) > (SELECT ${ORDER_KEY} FROM phrases WHERE id = ?)`;
  return {
    from: `FROM phrases WHERE collection_id = ? ${afterId === null ? '' : past}
      ORDER BY ${ORDER_KEY}`,
    values: afterId === null ? [collectionId] : [collectionId, afterId],
  };
}

/**
 * Writes one row, unless its neighbours leave no room, and resolves to whether
 * the order changed. Call in a transaction.
 */
export async function storeMove(
  sql: Connection,
  collectionId: string,
  { id, afterId }: Move,
): Promise<boolean> {
  const above =
    afterId === null ? null : await sortIndexOf(sql, collectionId, afterId);
  const { from, values } = rowsAfter(collectionId, afterId);
  const [below] = await sql.getAllAsync<{ id: string; sortIndex: number }>(
    `SELECT id, sort_index AS sortIndex ${from} LIMIT 1`,
    values,
  );
  if (id === afterId || id === below?.id) return false;

  const sortIndex = sortIndexBetween(above, below?.sortIndex ?? null);
  const { changes } = await sql.runAsync(
    `UPDATE phrases SET sort_index = coalesce(?, sort_index)
     WHERE id = ? AND collection_id = ?`,
    [sortIndex, id, collectionId],
  );
  if (changes === 0) throw new Error('The moved phrase no longer exists');
  if (sortIndex === null) await renumber(sql, collectionId, { id, afterId });
  return true;
}

async function sortIndexOf(sql: Connection, collectionId: string, id: string) {
  const [row] = await sql.getAllAsync<{ sortIndex: number }>(
    'SELECT sort_index AS sortIndex FROM phrases WHERE id = ? AND collection_id = ?',
    [id, collectionId],
  );
  if (!row) throw new Error('The phrase above no longer exists');
  return row.sortIndex;
}

/** Numbers the rows 1..n. The moved row sorts by the key of the row above it. */
async function renumber(sql: Connection, collectionId: string, move: Move) {
  await sql.runAsync(
    `UPDATE phrases SET sort_index = renumbered.position
     FROM (
       SELECT phrase.id, row_number() OVER (
         ORDER BY place.sort_index, place.created_at, place.id,
           phrase.id <> place.id
       ) AS position
       FROM phrases AS phrase
       JOIN phrases AS place ON place.id = iif(phrase.id = ?, ?, phrase.id)
       WHERE phrase.collection_id = ?
     ) AS renumbered
     WHERE phrases.id = renumbered.id`,
    [move.id, move.afterId, collectionId],
  );
}
