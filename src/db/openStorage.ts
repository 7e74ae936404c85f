import { customRandom, urlAlphabet } from 'nanoid';

import { collectionsTable } from './collections';
import type { Connection } from './Connection';
import { phrasesTable } from './phrases';
import { settingsTable } from './settings';
import { UPGRADES } from './upgrades';
import { createWorkQueue, type WorkQueue } from './workQueue';

const ID_LENGTH = 21;

export interface StorageDevice {
  connect(): Promise<Connection>;
  randomBytes(count: number): Uint8Array;
}

export interface Storage {
  collections: ReturnType<typeof collectionsTable>;
  phrases: ReturnType<typeof phrasesTable>;
  settings: ReturnType<typeof settingsTable>;
  close(): Promise<void>;
}

export type OpenFailure = 'unreachable' | 'unreadable' | 'newer' | 'unwritable';

/** Opens the file and brings it up to date. A failure loses and resets nothing. */
export async function openStorage(
  device: StorageDevice,
): Promise<Storage | OpenFailure> {
  const sql = await device.connect().catch(() => null);
  if (!sql) return 'unreachable';

  const queue = createWorkQueue(sql);
  const close = () => queue.read(() => sql.closeAsync()).catch(() => undefined);
  const failure = await prepareFile(sql, queue);
  if (failure) {
    await close();
    return failure;
  }

  const newId = customRandom(urlAlphabet, ID_LENGTH, device.randomBytes);
  return {
    collections: collectionsTable(queue, newId),
    phrases: phrasesTable(queue, newId),
    settings: settingsTable(queue),
    close,
  };
}

async function prepareFile(
  sql: Connection,
  queue: WorkQueue,
): Promise<OpenFailure | null> {
  // The version is read before anything that writes, even the journal mode.
  const [header] = await sql
    .getAllAsync<{ user_version: number }>('PRAGMA user_version', [])
    .catch(() => []);
  if (!header) return 'unreadable';
  if (header.user_version > UPGRADES.length) return 'newer';

  try {
    // FULL syncs at each commit, so a confirmed write outlives a flat battery.
    await sql.execAsync(`
      PRAGMA foreign_keys = ON;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
    `);
    for (const [from, upgrade] of UPGRADES.entries()) {
      if (from < header.user_version) continue;
      await queue.write(async () => {
        await sql.execAsync(upgrade);
        await sql.execAsync(`PRAGMA user_version = ${from + 1}`);
      });
    }
    return null;
  } catch {
    return 'unwritable';
  }
}
