import { countPhrases } from '@/phrasebook/copiedRecords';
import { type CopiedCollection, SPEECH_RATE } from '@/phrasebook/model';

import { isSound, schemaOfVersion } from '../checkFile';
import { type Connection, IN_MEMORY, type StorageDevice } from '../Connection';
import { copyIn } from '../copies';
import { close, openCurrentFile, type OpenFile, openSuccessor } from '../files';
import { migrate, MIGRATIONS } from '../migrations';
import {
  idMaker,
  type OpenFailure,
  openStorage,
  type Storage,
  storageOver,
  whyTooNew,
  WRITING_PRAGMAS,
} from '../openStorage';
import { inTransaction } from '../workQueue';
import { type Salvage, salvage } from './salvage';

export type RepairOutcome = Storage | OpenFailure | 'unreadable';

const textOrNull = (value: unknown) =>
  typeof value === 'string' ? value : null;

/** Fills a blank file in one transaction, so a kill leaves it blank. */
async function fill(device: StorageDevice, sql: Connection, from: Salvage) {
  const { collections, settings, drafts, isWhole } = from;
  const rate = Number(settings.speech_rate);
  const isRateSound = rate >= SPEECH_RATE.min && rate <= SPEECH_RATE.max;
  const report = isWhole ? 'whole' : 'partial';

  await sql.execAsync(WRITING_PRAGMAS);
  await inTransaction(sql, async () => {
    await migrate(sql, 0);
    await copyIn(sql, collections, idMaker(device));
    await sql.runAsync(
      `UPDATE settings SET speech_rate = ?, unseen_repair = ?,
         last_collection_id = (SELECT id FROM collections WHERE id = ?)`,
      [
        isRateSound ? rate : SPEECH_RATE.normal,
        countPhrases(collections) > 0 ? report : null,
        textOrNull(settings.last_collection_id),
      ],
    );
    for (const { collection_id, phrase_id, content } of drafts) {
      await sql.runAsync(
        `INSERT INTO drafts SELECT id, ?2, ?3 FROM collections
         WHERE id = ?1 AND ?3 NOTNULL
           AND (?2 ISNULL OR ?2 IN (SELECT id FROM phrases))`,
        [collection_id, phrase_id, content].map(textOrNull),
      );
    }
  });
}

/** Resolves to whether a new file has taken over. The damaged one is kept. */
async function replace(device: StorageDevice, file: OpenFile, from: Salvage) {
  const sql = await openSuccessor(device, file).catch(() => null);
  if (!sql) return false;
  const isFilled = await fill(device, sql, from).then(
    () => true,
    () => false,
  );
  await close(sql);
  return isFilled;
}

/**
 * Copies what can be read into a new file. Where that can't be written, as on a
 * full disk, the phrases are opened in memory and take no changes.
 */
export async function repairStorage(
  device: StorageDevice,
): Promise<RepairOutcome> {
  const file = await openCurrentFile(device);
  if (!file) return 'unreachable';
  const { sql, version } = file;
  // What looked like damage may have been a passing fault.
  const needsNoRepair =
    version !== null &&
    (version > MIGRATIONS.length
      ? (await whyTooNew(device, sql)) === 'newer'
      : version === 0 || (await isSound(device, sql, version)));
  const salvaged = needsNoRepair
    ? null
    : await salvage(sql, await schemaOfVersion(device, MIGRATIONS.length));
  await close(sql);

  if (!salvaged) return openStorage(device);
  if (!salvaged.isWhole && countPhrases(salvaged.collections) === 0) {
    return 'unreadable';
  }
  if (await replace(device, file, salvaged)) return openStorage(device);

  const memory = await device.connect(IN_MEMORY);
  await fill(device, memory, salvaged);
  return storageOver(device, memory, async () => 'unwritable');
}

/** Leaves a file of which nothing can be read for a new one, blank or from a backup. */
export async function startAfresh(
  device: StorageDevice,
  collections: CopiedCollection[],
): Promise<Storage | OpenFailure> {
  const file = await openCurrentFile(device);
  if (!file) return 'unreachable';
  await close(file.sql);
  const contents = { collections, settings: {}, drafts: [], isWhole: false };
  return (await replace(device, file, contents))
    ? openStorage(device)
    : 'unwritable';
}
