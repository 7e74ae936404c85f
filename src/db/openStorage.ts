import { customRandom, urlAlphabet } from 'nanoid';

import type { CopiedCollection } from '@/phrasebook/model';

import { hasSchemaOfVersion, isSound } from './checkFile';
import { collectionsTable } from './collections';
import type { Connection, StorageDevice } from './Connection';
import { copyIn, copyOut } from './copies';
import { draftsTable } from './drafts';
import { close, openCurrentFile } from './files';
import { OLDEST_READABLE, migrate, MIGRATIONS } from './migrations';
import { phrasesTable } from './phrases';
import { settingsTable } from './settings';
import { createWorkQueue, inTransaction } from './workQueue';

const ID_LENGTH = 21;

/** `misnumbered`: it claims a newer version, but its tables are of one that we know. */
export type OpenFailure =
  'unreachable' | 'damaged' | 'newer' | 'misnumbered' | 'unwritable';

export type Readiness = 'ready' | 'damaged' | 'unwritable';

export type Storage = ReturnType<typeof storageOver>;

export const idMaker = (device: StorageDevice) =>
  customRandom(urlAlphabet, ID_LENGTH, device.randomBytes);

/**
 * The default journal, not WAL: on a full disk a WAL file can't even be read.
 * Commits wait for the storage itself, and deleted text is overwritten.
 */
export const WRITING_PRAGMAS = `PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY`;

/** No write starts until `prepare` has given `ready`. */
export function storageOver(
  device: StorageDevice,
  sql: Connection,
  prepare: () => Promise<Readiness>,
) {
  let readiness: Readiness = 'unwritable';
  async function getReady() {
    if (readiness === 'unwritable') readiness = await prepare();
    return readiness;
  }
  const queue = createWorkQueue(sql, async () => {
    if ((await getReady()) !== 'ready') throw new Error(`File ${readiness}`);
  });

  const newId = idMaker(device);
  return {
    collections: collectionsTable(queue, newId),
    phrases: phrasesTable(queue, newId),
    drafts: draftsTable(queue),
    settings: settingsTable(queue),
    copyOut: () => queue.read(copyOut),
    copyIn: (copies: CopiedCollection[]) =>
      queue.write(() => copyIn(sql, copies, newId)),
    /** Checks and upgrades the file now, which otherwise the first write would. */
    getReady: () => queue.read(getReady),
    close: () => queue.read(close),
  };
}

export async function whyTooNew(device: StorageDevice, sql: Connection) {
  for (let version = MIGRATIONS.length; version > 0; version--) {
    if (await hasSchemaOfVersion(device, sql, version).catch(() => false)) {
      return 'misnumbered';
    }
  }
  return 'newer';
}

/** A file that is refused is not written to. */
export async function openStorage(
  device: StorageDevice,
): Promise<Storage | OpenFailure> {
  const file = await openCurrentFile(device);
  if (!file) return 'unreachable';
  const { sql } = file;
  const refuse = (failure: OpenFailure) => close(sql).then(() => failure);
  if (file.version === null) return refuse('damaged');
  if (file.version > MIGRATIONS.length)
    return refuse(await whyTooNew(device, sql));

  let { version } = file;
  const storage = storageOver(device, sql, async () => {
    // A write would spread the damage.
    if (version > 0 && !(await isSound(device, sql, version))) return 'damaged';
    try {
      await sql.execAsync(WRITING_PRAGMAS);
      if (version < MIGRATIONS.length) {
        await inTransaction(sql, () => migrate(sql, version));
        version = MIGRATIONS.length;
      }
      await sql.execAsync('PRAGMA foreign_keys = ON');
      return 'ready';
    } catch {
      return 'unwritable';
    }
  });

  if (version >= OLDEST_READABLE) return storage;
  const readiness = await storage.getReady();
  return readiness === 'ready' ? storage : refuse(readiness);
}
