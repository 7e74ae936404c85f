import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Waiting } from '@/components/ui/Waiting';
import { RunningAppContext } from '@/hooks/useApp';
import { useMessages } from '@/i18n/useMessages';
import { READING_FONT } from '@/theme/textStyles';

import { device } from './device';
import { startApp, type StartOutcome } from './startApp';

const FAILURE_DETAILS = {
  // A browser lets one tab at a time hold the file, and doesn't say so.
  unreachable: Platform.OS === 'web' ? 'openInOtherTab' : 'openUnreachable',
  unreadable: 'openUnreadable',
  newer: 'openNewer',
  unwritable: 'openUnwritable',
} as const;

/** Shows its children once storage is open, or says why it is not. */
export function StartGate({ children }: { children: ReactNode }) {
  const { t } = useMessages();
  const [outcome, setOutcome] = useState<StartOutcome | null>(null);
  const [attempt, setAttempt] = useState(0);
  // Readings fall back to the system font, so a font error stops nothing.
  const [hasFont, fontError] = useFonts({
    [READING_FONT]: require('../../assets/fonts/NotoSans-Readings.ttf'),
  });

  useEffect(() => {
    const starting = startApp(device);
    void starting.then(async started => {
      setOutcome(started);
      if ('app' in started && (await started.isDamaged)) {
        setOutcome({ failure: 'unreadable' });
      }
    });
    return () => {
      void starting.then(ended => ('app' in ended ? ended.close() : null));
    };
  }, [attempt]);

  if (!outcome || !(hasFont || fontError)) return <Waiting />;
  if ('app' in outcome) {
    return (
      <RunningAppContext value={outcome.app}>{children}</RunningAppContext>
    );
  }
  return (
    <BlankSlate
      text={t('openFailed')}
      detail={t(FAILURE_DETAILS[outcome.failure])}
    >
      <ActionButton
        label={t('retry')}
        onPress={() => {
          setOutcome(null);
          setAttempt(attempt + 1);
        }}
      />
    </BlankSlate>
  );
}
