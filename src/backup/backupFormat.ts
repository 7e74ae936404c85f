import {
  contentFrom,
  fieldsOf,
  pairFrom,
  provenanceFrom,
} from '@/phrasebook/copiedRecords';
import type { CopiedCollection } from '@/phrasebook/model';
import { fitsField, isTooLong } from '@/phrasebook/phraseText';

const FORMAT = 'personal-phrasebook-backup';
const VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export type BackupFault =
  | { fault: 'tooLarge' | 'notUtf8' | 'foreign' | 'incomplete' | 'newer' }
  /** Counted from 1, as in the file. */
  | { fault: 'badCollection'; collection: number }
  | { fault: 'badPhrase'; collection: number; phrase: number };

export function encodeBackup(collections: CopiedCollection[]) {
  const backup = { format: FORMAT, version: VERSION, collections };
  return new TextEncoder().encode(`${JSON.stringify(backup, null, '\t')}\n`);
}

/** With the time in it, no backup overwrites another. */
export function backupName(now: Date): string {
  const local = new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
  const time = local.toISOString().slice(0, 19).replace(/[T:]/g, '-');
  return `phrasebook-${time}.json`;
}

export function decodeBackup(
  bytes: Uint8Array,
): CopiedCollection[] | BackupFault {
  let text: string;
  try {
    // As a stream, so that a file cut inside a character counts as cut.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, {
      stream: true,
    });
  } catch {
    return { fault: 'notUtf8' };
  }

  let backup;
  try {
    backup = fieldsOf(JSON.parse(text));
  } catch {
    const isOurs = text.includes(FORMAT) || text.trim() === '';
    return { fault: isOurs ? 'incomplete' : 'foreign' };
  }
  if (backup.format !== FORMAT) return { fault: 'foreign' };
  if (Number(backup.version) > VERSION) return { fault: 'newer' };
  if (!Array.isArray(backup.collections)) return { fault: 'incomplete' };
  return collectionsFrom(backup.collections);
}

function collectionsFrom(entries: unknown[]): CopiedCollection[] | BackupFault {
  const collections: CopiedCollection[] = [];
  for (const entry of entries.map(fieldsOf)) {
    const collection = collections.length + 1;
    const pair = pairFrom(entry);
    if (!pair || !Array.isArray(entry.phrases)) {
      return { fault: 'badCollection', collection };
    }
    const phrases = entry.phrases
      .map(fieldsOf)
      .map(each => ({ ...provenanceFrom(each), ...contentFrom(each) }));
    const unfit = phrases.findIndex(
      ({ sourceText, translation, romanization }) =>
        !fitsField(sourceText) ||
        !fitsField(translation) ||
        isTooLong(romanization ?? ''),
    );
    if (unfit >= 0)
      return { fault: 'badPhrase', collection, phrase: unfit + 1 };
    collections.push({ ...pair, ...provenanceFrom(entry), phrases });
  }
  return collections;
}
