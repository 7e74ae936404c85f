import { getLocales } from 'expo-localization';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useWrite } from '@/hooks/useWrite';
import { phraseLanguageFor } from '@/i18n/localeChoice';
import { paths } from '@/navigation/paths';
import type { LangCode } from '@/phrasebook/languages';

export function useChoosePair() {
  const { registry } = useApp();
  const router = useRouter();
  const write = useWrite();
  const [firstLang, setFirstLang] = useState(() =>
    phraseLanguageFor(getLocales()[0].languageTag),
  );
  const [secondLang, setSecondLang] = useState<LangCode | null>(null);

  const isSameLanguage = firstLang === secondLang;
  const pair = secondLang && !isSameLanguage ? { firstLang, secondLang } : null;

  function openPair() {
    if (!pair) return;
    const open = (id: string) => router.replace(paths.phraseList(id));
    write(registry.findOrCreate(pair).then(open));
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
