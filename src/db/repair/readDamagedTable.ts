import type { Unchecked } from '@/phrasebook/copiedRecords';

import type { Connection } from '../Connection';

export type DamagedRow = Unchecked & { rowid: number };

const BLOCK = 1024;
const LAST_ROWID = 2 ** 32;
const STRIDE_GROWTH = 1.2;

/** Null if the query meets damage. */
export const tryToRead = (sql: Connection, query: string) =>
  sql.getAllAsync<DamagedRow>(query, []).catch(() => null);

/**
 * Every row that plain SQL reaches, and whether it got through the whole table.
 * A row that is damaged towards its end may still give its `leading` columns.
 * `indexed` are the rows that an index knows of.
 */
export async function readDamagedTable(
  sql: Connection,
  table: string,
  columns: string,
  leading: string,
  indexed: Iterable<DamagedRow>,
): Promise<{ rows: DamagedRow[]; isWhole: boolean }> {
  const select = (names: string) =>
    `SELECT rowid AS rowid, ${names} FROM ${table} NOT INDEXED`;
  const whole = await tryToRead(sql, select(columns));
  if (whole) return { rows: whole, isWhole: true };

  const readOne = async (where: string) =>
    (await tryToRead(sql, `${select(columns)} ${where}`)) ??
    tryToRead(sql, `${select(leading)} ${where}`);

  function readFrom(rowid: number, limit: number) {
    const range = `WHERE rowid >= ${rowid} ORDER BY rowid LIMIT ${limit}`;
    return limit === 1
      ? readOne(range)
      : tryToRead(sql, `${select(columns)} ${range}`);
  }

  /** The first rowid that can be read after one that can't. */
  async function pastDamage(bad: number): Promise<number> {
    let lastBad = bad;
    for (let stride = 1; lastBad < LAST_ROWID; stride *= STRIDE_GROWTH) {
      const rowid = lastBad + Math.floor(stride);
      if (await readFrom(rowid, 1)) {
        return rowid === lastBad + 1 ? rowid : pastDamage(lastBad);
      }
      lastBad = rowid;
    }
    return LAST_ROWID;
  }

  const rows: DamagedRow[] = [];
  for (let from = 1, limit = BLOCK; from < LAST_ROWID;) {
    const block = await readFrom(from, limit);
    if (block?.length === 0) break;
    if (block) {
      rows.push(...block);
      from = Math.max(from, block.at(-1)!.rowid) + 1;
      limit = Math.min(2 * limit, BLOCK);
    } else if (limit > 1) {
      limit = 1;
    } else {
      from = await pastDamage(from);
    }
  }

  // A stray pointer can lead a scan past sound rows, which a lookup still finds.
  const scanned = new Set(rows.map(({ id }) => id));
  for (const { id, rowid } of rows.length > 0 ? indexed : []) {
    if (scanned.has(id)) continue;
    rows.push(...((await readOne(`WHERE rowid = ${rowid}`)) ?? []));
  }
  return { rows, isWhole: false };
}
