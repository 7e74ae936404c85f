import { useState } from 'react';

import { MAX_BACKUP_MEGABYTES } from '@/backup/backupFormat';
import { type BackupProblem, pickBackup, saveBackup } from '@/backup/backups';
import type { Messages } from '@/i18n/messages';
import { useMessages } from '@/i18n/useMessages';

import { useApp } from './useApp';

const PLAIN_PROBLEMS = {
  notUtf8: 'backupNotUtf8',
  foreign: 'backupForeign',
  incomplete: 'backupIncomplete',
  newer: 'backupNewer',
  unreadableFile: 'backupUnreadable',
  unwritableFile: 'saveFailed',
} as const;

export function describeProblem(t: Messages['t'], problem: BackupProblem) {
  switch (problem.fault) {
    case 'tooLarge':
      return t('backupTooLarge', { limit: MAX_BACKUP_MEGABYTES });
    case 'badCollection':
      return t('backupBadCollection', problem);
    case 'badPhrase':
      return t('backupBadPhrase', problem);
    default:
      return t(PLAIN_PROBLEMS[problem.fault]);
  }
}

/** Saves and restores, and says in a toast what came of it. */
export function useBackups() {
  const { registry, filePicker, toasts } = useApp();
  const { t, plural } = useMessages();
  const [busyWith, setBusyWith] = useState<'save' | 'restore' | null>(null);
  const phrases = (count: number) => ({
    phrases: plural('phraseCount', count),
  });

  async function save() {
    toasts.hide();
    const saved = await saveBackup(filePicker, () => {
      setBusyWith('save');
      return registry.copyOut();
    });
    setBusyWith(null);
    if (saved === null) return;
    toasts.show({
      text:
        typeof saved === 'number'
          ? t('backupSaved', phrases(saved))
          : describeProblem(t, saved),
    });
  }

  /** Resolves to whether it did. `nextScreen` is where the user will read of it. */
  async function restore(nextScreen?: string): Promise<boolean> {
    toasts.hide();
    const backup = await pickBackup(filePicker);
    if (!Array.isArray(backup)) {
      if (backup) toasts.show({ text: describeProblem(t, backup) });
      return false;
    }
    setBusyWith('restore');
    const added = await registry.copyIn(backup).catch(() => null);
    setBusyWith(null);
    toasts.show(
      added === null
        ? { text: t('saveFailed') }
        : { text: t('backupRestored', phrases(added)), nextScreen },
    );
    return added !== null;
  }

  return { busyWith, save, restore };
}
