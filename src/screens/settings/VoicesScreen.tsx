import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { ScrollingBody } from '@/components/layout/ScrollingBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { Notice } from '@/components/ui/Notice';
import { useApp } from '@/hooks/useApp';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useMessages } from '@/i18n/useMessages';
import { openVoiceSettings } from '@/navigation/settingsLinks';
import { chooseVoice } from '@/speech/voiceMatching';
import { palette } from '@/theme/palette';

import { SettingsLine } from './SettingsLine';
import { SettingsSection } from './SettingsSection';

const STEPS = Platform.select({
  ios: 'voicesStepsIos',
  android: 'voicesStepsAndroid',
  default: 'voicesStepsWeb',
} as const);

export default function VoicesScreen() {
  const { t, languageTitle, languagesByName } = useMessages();
  const router = useRouter();
  const { speech } = useApp();
  const voices = useStore(speech, state => state.voices);
  useEffect(() => speech.refreshVoices(), [speech]);
  useAppStateChange('active', speech.refreshVoices);

  return (
    <Page tone="inner" title={t('checkVoices')} onBack={() => router.back()}>
      <ScrollingBody focusable>
        <AppText color={palette.secondaryText}>{t(STEPS)}</AppText>
        {openVoiceSettings && (
          <Button
            kind="plain"
            label={t('openSystemSettings')}
            onPress={openVoiceSettings}
          />
        )}
        {voices === 'unknown' ? (
          <>
            <Notice tone="warning" text={t('voicesUnknown')} />
            <Button
              kind="plain"
              label={t('retry')}
              onPress={speech.refreshVoices}
            />
          </>
        ) : voices ? (
          <SettingsSection>
            {languagesByName().map(lang => {
              const hasVoice = chooseVoice(voices, lang) !== undefined;
              return (
                <SettingsLine
                  key={lang}
                  icon={hasVoice ? Check : Minus}
                  iconColor={hasVoice ? palette.success : palette.secondaryText}
                  title={languageTitle(lang)}
                  details={[t(hasVoice ? 'voiceInstalled' : 'voiceMissing')]}
                />
              );
            })}
          </SettingsSection>
        ) : (
          <DelayedSpinner />
        )}
      </ScrollingBody>
    </Page>
  );
}
