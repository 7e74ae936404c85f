import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import type { LangCode } from '@/phrasebook/languages';
import type { Phrase } from '@/phrasebook/model';

import { useApp } from './useApp';
import { useAppStateChange } from './useAppStateChange';

// Long enough to read the toast and reach its link.
const TOAST_MS = 8000;

export type SpokenPhrase = Pick<Phrase, 'id' | 'sourceText' | 'translation'>;

/** Returns the speaker's action. Leaving the screen or the app stops speech. */
export function useSpeak(lang: LangCode) {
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
    async ({ id, translation }: SpokenPhrase) => {
      toasts.hide();
      const { rate } = speechRate.getState();
      const outcome = await speech.toggle({
        id,
        text: translation,
        lang,
        rate,
      });
      if (outcome === 'finished' || outcome === 'stopped') return;
      toasts.show({
        shownMs: TOAST_MS,
        text:
          outcome === 'noVoice'
            ? t('noVoice', { language: languageName(lang) })
            : t(outcome === 'failed' ? 'speechFailed' : 'voicesUnknown'),
        link: {
          label: t('checkVoices'),
          onPress: () => router.navigate(paths.voices),
        },
      });
    },
    [speech, speechRate, toasts, t, languageName, lang, router],
  );
}
