import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from '@/hooks/useApp';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import type { LangCode } from '@/phrasebook/languages';
import type { ListedPhrase } from '@/stores/listedPhrase';

/** Returns the speaker's action. Leaving the list or the app stops speech. */
export function usePhraseSpeech(lang: LangCode) {
  const { speech, speechRate, toasts } = useApp();
  const { t, languageName } = useMessages();
  const router = useRouter();

  useFocusEffect(
    useCallback(() => {
      speech.refreshVoices();
      return speech.stop;
    }, [speech]),
  );
  useAppStateChange('active', speech.refreshVoices);
  useAppStateChange('background', speech.stop);

  return useCallback(
    async ({ id, translation }: ListedPhrase) => {
      const { rate } = speechRate.getState();
      const outcome = await speech.toggle({
        id,
        text: translation,
        lang,
        rate,
      });
      if (outcome !== 'noVoice' && outcome !== 'failed') return;
      toasts.show({
        text:
          outcome === 'noVoice'
            ? t('noVoice', { language: languageName(lang) })
            : t('speechFailed'),
        link: {
          label: t('checkVoices'),
          onPress: () => router.navigate(paths.voices),
        },
      });
    },
    [speech, speechRate, toasts, t, languageName, lang, router],
  );
}
