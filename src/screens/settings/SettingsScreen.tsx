import { useRouter } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';

import { Page } from '@/components/layout/Page';
import { ScrollingBody } from '@/components/layout/ScrollingBody';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import { openAppSettings } from '@/navigation/settingsLinks';

import { BackupSection } from './BackupSection';
import { SettingsLine } from './SettingsLine';
import { SettingsSection } from './SettingsSection';
import { SpeechRate } from './SpeechRate';

export default function SettingsScreen() {
  const { t, ownName } = useMessages();
  const router = useRouter();
  return (
    <Page tone="inner" title={t('settings')} onBack={() => router.back()}>
      <ScrollingBody>
        <SettingsSection caption={t('speech')}>
          <SpeechRate />
          <SettingsLine
            icon={AudioLines}
            title={t('checkVoices')}
            onPress={() => router.navigate(paths.voices)}
          />
        </SettingsSection>
        <BackupSection />
        <SettingsSection caption={t('general')}>
          <SettingsLine
            icon={Languages}
            title={t('interfaceLanguage')}
            details={[ownName, t('interfaceLanguageDetail')]}
            onPress={openAppSettings}
          />
          <SettingsLine
            icon={Info}
            title={t('about')}
            onPress={() => router.navigate(paths.about)}
          />
        </SettingsSection>
      </ScrollingBody>
    </Page>
  );
}
