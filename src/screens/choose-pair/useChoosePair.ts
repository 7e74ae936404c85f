import { getLocales } from 'expo-localization';
import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';
import { phraseLanguageFor } from '@/i18n/localeChoice';
import { paths } from '@/navigation/paths';
import type { LangCode } from '@/phrasebook/languages';

export function useChoosePair() {
  const { library } = useApp();
  const router = useRouter();
  const showSaveFailure = useSaveFailureToast();
  const [firstLang, setFirstLang] = useState(() =>
    phraseLanguageFor(getLocales()[0].languageTag),
  );
  const [secondLang, setSecondLang] = useState<LangCode | null>(null);
  const isOpening = useRef(false);

  const isSameLanguage = firstLang === secondLang;
  const pair = secondLang && !isSameLanguage ? { firstLang, secondLang } : null;

  async function openPair() {
    if (!pair || isOpening.current) return;
    isOpening.current = true;
    try {
      router.replace(paths.phraseList(await library.findOrCreate(pair)));
    } catch {
      isOpening.current = false;
      showSaveFailure();
    }
  }

  return {
    firstLang,
    secondLang,
    setFirstLang,
    setSecondLang,
    isSameLanguage,
    canContinue: pair !== null,
    openPair,
  };
}
