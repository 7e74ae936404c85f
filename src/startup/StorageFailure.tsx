import { useState } from 'react';
import { Platform } from 'react-native';

import { pickBackup } from '@/backup/backups';
import { Button } from '@/components/ui/Button';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { Notice } from '@/components/ui/Notice';
import { openStorage } from '@/db/openStorage';
import { repairStorage, startAfresh } from '@/db/repair/repairStorage';
import { describeProblem } from '@/hooks/useBackups';
import { useMessages } from '@/i18n/useMessages';

import { device } from './device';
import type { Opener, StartFailure } from './startApp';

const DETAILS = {
  // A browser lets one tab at a time hold the file, and doesn't say so.
  unreachable: Platform.OS === 'web' ? 'openInOtherTab' : 'openUnreachable',
  // Still so after a repair, which points to the device and not the file.
  damaged: 'openUnreachable',
  unreadable: 'openUnreadable',
  newer: 'openNewer',
  misnumbered: 'openNewer',
  unwritable: 'openUnwritable',
} as const;

interface StorageFailureProps {
  failure: StartFailure;
  onTry(open: Opener): void;
}

export function StorageFailure({ failure, onTry }: StorageFailureProps) {
  const { t } = useMessages();
  const [problem, setProblem] = useState<string | null>(null);

  async function restore() {
    const backup = await pickBackup(device.filePicker);
    if (Array.isArray(backup)) onTry(() => startAfresh(device, backup));
    else setProblem(backup && describeProblem(t, backup));
  }

  return (
    <CenteredMessage text={t('openFailed')} detail={t(DETAILS[failure])}>
      {failure === 'unreadable' && (
        <>
          <Button
            testID="restore-backup"
            label={t('restoreBackup')}
            onPress={restore}
          />
          {problem !== null && <Notice tone="error" text={problem} />}
          <Button
            kind="plain"
            label={t('startAfresh')}
            onPress={() => onTry(() => startAfresh(device, []))}
          />
        </>
      )}
      <Button
        kind={failure === 'unreadable' ? 'plain' : 'main'}
        label={t('retry')}
        onPress={() => onTry(openStorage)}
      />
      {failure === 'misnumbered' && (
        <Button
          testID="repair"
          kind="plain"
          label={t('repairInstead')}
          onPress={() => onTry(repairStorage)}
        />
      )}
    </CenteredMessage>
  );
}
