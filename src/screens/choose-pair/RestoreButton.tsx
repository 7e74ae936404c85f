import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useBackups } from '@/hooks/useBackups';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';

/** On a new phone, Settings lies beyond a first collection. */
export function RestoreButton() {
  const { t } = useMessages();
  const router = useRouter();
  const { busyWith, restore } = useBackups();
  return (
    <Button
      testID="restore-backup"
      kind="plain"
      label={t('restoreBackup')}
      busy={busyWith !== null}
      disabled={busyWith !== null}
      onPress={async () => {
        if (await restore(paths.collections)) {
          router.dismissTo(paths.collections);
        }
      }}
    />
  );
}
