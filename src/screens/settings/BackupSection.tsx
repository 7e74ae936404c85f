import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Save from 'lucide-react-native/icons/save';

import { useBackups } from '@/hooks/useBackups';
import { useMessages } from '@/i18n/useMessages';

import { SettingsLine } from './SettingsLine';
import { SettingsSection } from './SettingsSection';

export function BackupSection() {
  const { t } = useMessages();
  const { busyWith, save, restore } = useBackups();
  return (
    <SettingsSection caption={t('backup')}>
      <SettingsLine
        testID="save-backup"
        icon={Save}
        title={t('saveBackup')}
        busy={busyWith === 'save'}
        onPress={save}
      />
      <SettingsLine
        testID="restore-backup"
        icon={ArchiveRestore}
        title={t('restoreBackup')}
        details={[t('restoreBackupDetail')]}
        busy={busyWith === 'restore'}
        onPress={() => restore()}
      />
    </SettingsSection>
  );
}
