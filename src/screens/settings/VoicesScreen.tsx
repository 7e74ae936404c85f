import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { Page } from '@/components/layout/Page';
import { ScrollingBody } from '@/components/layout/ScrollingBody';
import { ActionButton } from '@/components/ui/ActionButton';
import { Waiting } from '@/components/ui/Waiting';
import { Wording } from '@/components/ui/Wording';
import { useApp } from '@/hooks/useApp';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useMessages } from '@/i18n/useMessages';
import { openVoiceSettings } from '@/navigation/settingsLinks';
import type { LangCode } from '@/phrasebook/languages';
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
  const [voiced, setVoiced] = useState<ReadonlySet<LangCode> | null>(null);

  const check = useCallback(() => {
    void speech.voicedLanguages().then(setVoiced);
  }, [speech]);
  useEffect(check, [check]);
  useAppStateChange('active', check);

  return (
    <Page tone="inner" title={t('checkVoices')} onBack={() => router.back()}>
      <ScrollingBody focusable>
        <Wording color={palette.quietInk}>{t(STEPS)}</Wording>
        {openVoiceSettings && (
          <ActionButton
            kind="plain"
            label={t('openSystemSettings')}
            onPress={openVoiceSettings}
          />
        )}
        {voiced ? (
          <SettingsSection>
            {languagesByName().map(lang => {
              const hasVoice = voiced.has(lang);
              return (
                <SettingsLine
                  key={lang}
                  icon={hasVoice ? Check : Minus}
                  iconColor={hasVoice ? palette.success : palette.quietInk}
                  title={languageTitle(lang)}
                  details={[t(hasVoice ? 'voiceInstalled' : 'voiceMissing')]}
                />
              );
            })}
          </SettingsSection>
        ) : (
          <Waiting />
        )}
      </ScrollingBody>
    </Page>
  );
}
