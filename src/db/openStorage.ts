import { customRandom, urlAlphabet } from 'nanoid';

import { collectionsTable } from './collections';
import type { Connection } from './Connection';
import { phrasesTable } from './phrases';
import { type FileFailure, prepareFile } from './prepareFile';
import { settingsTable } from './settings';
import { createWorkQueue } from './workQueue';

const ID_LENGTH = 21;

export interface StorageDevice {
  connect(): Promise<Connection>;
  randomBytes(count: number): Uint8Array;
}

export interface Storage {
  collections: ReturnType<typeof collectionsTable>;
  phrases: ReturnType<typeof phrasesTable>;
  settings: ReturnType<typeof settingsTable>;
  checkFile(): Promise<void>;
  close(): Promise<void>;
}

export type OpenFailure = 'unreachable' | FileFailure;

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
    checkFile: queue.checkFile,
    close,
  };
}
