import { isLangCode, type LangCode } from '@/phrasebook/languages';
import { parseLanguageTag } from '@/phrasebook/languageTag';

import { type Locale, LOCALES } from './locales';

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

/** A device tag's language, in our spelling: `zh-TW` is `zh-Hant`, `in` is `id`. */
function languageOf(deviceTag: string): string {
  const { language, subtags } = parseLanguageTag(deviceTag);
  if (language !== 'zh') return language;
  const isTraditional =
    subtags.includes('hant') ||
    (!subtags.includes('hans') &&
      subtags.some(subtag => TRADITIONAL_REGIONS.includes(subtag)));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

export function interfaceLocaleFor(deviceTag: string): Locale {
  const language = languageOf(deviceTag);
  return Object.hasOwn(LOCALES, language) ? (language as Locale) : 'en';
}

/** The first language that Choose pair starts with. */
export function phraseLanguageFor(deviceTag: string): LangCode {
  const language = languageOf(deviceTag);
  if (language === 'pt') return 'pt-BR';
  return isLangCode(language) ? language : 'en';
}
