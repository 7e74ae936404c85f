import { pairFrom, type Unchecked } from '@/phrasebook/copiedRecords';

import { COLLECTION_COLUMNS } from './collections';
import { type Connection, IN_MEMORY, type StorageDevice } from './Connection';
import { close } from './files';
import { migrate } from './migrations';
import { readSettings } from './settings';

export interface SchemaRow {
  rowid: number;
  type: string;
  name: string;
  tbl_name: string;
  sql: string | null;
}

const readSchema = (sql: Connection) =>
  sql.getAllAsync<SchemaRow>(
    'SELECT rowid, type, name, tbl_name, sql FROM sqlite_schema ORDER BY name',
    [],
  );

/** What a sound file of that version has. */
export async function schemaOfVersion(device: StorageDevice, version: number) {
  const sql = await device.connect(IN_MEMORY);
  try {
    await migrate(sql, 0, version);
    return await readSchema(sql);
  } finally {
    await close(sql);
  }
}

export async function hasSchemaOfVersion(
  device: StorageDevice,
  sql: Connection,
  version: number,
): Promise<boolean> {
  const spelled = (schema: SchemaRow[]) =>
    JSON.stringify(schema.map(row => ({ ...row, rowid: 0 })));
  return (
    spelled(await readSchema(sql)) ===
    spelled(await schemaOfVersion(device, version))
  );
}

/** One bit in its header marks a file as read-only, and no check reads that bit. */
async function isMarkedReadOnly(sql: Connection): Promise<boolean> {
  const refusal = await sql
    .execAsync('DELETE FROM settings WHERE 0')
    .catch(String);
  return /readonly/.test(refusal ?? '');
}

/** Reads every page, so the first row doesn't wait for it. A file that can't be read is not sound. */
export async function isSound(
  device: StorageDevice,
  sql: Connection,
  version: number,
): Promise<boolean> {
  const rowsOf = (query: string) => sql.getAllAsync<Unchecked>(query, []);
  try {
    // Not quick_check, which never compares an index with its table.
    const [integrity] = await rowsOf('PRAGMA integrity_check(1)');
    await readSettings(sql);
    return (
      integrity?.integrity_check === 'ok' &&
      (await rowsOf('PRAGMA foreign_key_check')).length === 0 &&
      (await rowsOf(`SELECT ${COLLECTION_COLUMNS} FROM collections`)).every(
        pairFrom,
      ) &&
      (await hasSchemaOfVersion(device, sql, version)) &&
      !(await isMarkedReadOnly(sql))
    );
  } catch {
    return false;
  }
}
