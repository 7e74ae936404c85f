import { countPhrases } from '@/phrasebook/copiedRecords';
import type { CopiedCollection } from '@/phrasebook/model';

import {
  type BackupFault,
  backupName,
  decodeBackup,
  encodeBackup,
  MAX_BACKUP_BYTES,
} from './backupFormat';
import type { FilePicker } from './FilePicker';

export type BackupProblem =
  BackupFault | { fault: 'unreadableFile' | 'unwritableFile' };

/** Resolves to the number of phrases saved, or null if the user cancels. */
export async function saveBackup(
  picker: FilePicker,
  copyOut: () => Promise<CopiedCollection[]>,
): Promise<number | BackupProblem | null> {
  try {
    const folder = await picker.pickFolder();
    if (!folder) return null;
    const collections = await copyOut();
    const bytes = encodeBackup(collections);
    // A file that Restore would refuse is no backup.
    if (bytes.length > MAX_BACKUP_BYTES) return { fault: 'tooLarge' };
    await folder.write(backupName(new Date()), bytes);
    return countPhrases(collections);
  } catch {
    return { fault: 'unwritableFile' };
  }
}

/** Resolves to null if the user cancels. */
export async function pickBackup(
  picker: FilePicker,
): Promise<CopiedCollection[] | BackupProblem | null> {
  try {
    const file = await picker.pickFile();
    if (!file) return null;
    if (file.size > MAX_BACKUP_BYTES) return { fault: 'tooLarge' };
    return decodeBackup(await file.bytes());
  } catch {
    return { fault: 'unreadableFile' };
  }
}
