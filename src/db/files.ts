import type { Connection, StorageDevice } from './Connection';

/**
 * A file can't be renamed, so a repair builds the next one in this ring and
 * leaves the damaged one behind. The file in use is the one before a blank.
 * Four keep two originals, and fit a browser's six files with a journal.
 */
const RING = [
  'phrasebook.db',
  'phrasebook-2.db',
  'phrasebook-3.db',
  'phrasebook-4.db',
];

const nameAt = (place: number) => RING[place % RING.length]!;

export interface OpenFile {
  sql: Connection;
  place: number;
  /** 0 for a blank file; null where no release could have left it so. */
  version: number | null;
}

export const close = (sql: Connection) =>
  sql.closeAsync().catch(() => undefined);

async function readVersion(sql: Connection): Promise<number | null> {
  const [file] = await sql.getAllAsync<{ version: number; objects: number }>(
    `SELECT user_version AS version,
       (SELECT count(*) FROM sqlite_schema) AS objects
     FROM pragma_user_version`,
    [],
  );
  if (!file || file.version < 0) return null;
  return file.version > 0 === file.objects > 0 ? file.version : null;
}

async function openAt(device: StorageDevice, place: number): Promise<OpenFile> {
  const sql = await device.connect(nameAt(place));
  return { sql, place, version: await readVersion(sql).catch(() => null) };
}

/** Null if the device gives no connection. */
export async function openCurrentFile(
  device: StorageDevice,
): Promise<OpenFile | null> {
  let current = await openAt(device, 0).catch(() => null);
  for (let place = 1; current && place < RING.length; place++) {
    // A full disk may not even make a blank file.
    const next = await openAt(device, place).catch(() => null);
    const isInUse = next !== null && next.version !== 0;
    const unwanted = isInUse ? current : next;
    if (unwanted) await close(unwanted.sql);
    if (isInUse) current = next;
    else if (current.version !== 0) break;
  }
  return current;
}

/** The blank file that takes over from `current` once something is committed to it. */
export async function openSuccessor(
  device: StorageDevice,
  current: OpenFile,
): Promise<Connection> {
  const oldest = await openAt(device, current.place + 2);
  await close(oldest.sql);
  if (oldest.version !== 0) await device.deleteFile(nameAt(oldest.place));
  return device.connect(nameAt(current.place + 1));
}
