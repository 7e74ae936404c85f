interface LanguageTraits {
  script: 'latin' | 'nonLatin';
  /** BCP 47 tag of the voice to prefer. */
  voiceTag: string;
}

export const LANGUAGES = {
  ar: { script: 'nonLatin', voiceTag: 'ar' },
  'zh-Hans': { script: 'nonLatin', voiceTag: 'zh-CN' },
  'zh-Hant': { script: 'nonLatin', voiceTag: 'zh-TW' },
  nl: { script: 'latin', voiceTag: 'nl-NL' },
  en: { script: 'latin', voiceTag: 'en-US' },
  fr: { script: 'latin', voiceTag: 'fr-FR' },
  de: { script: 'latin', voiceTag: 'de-DE' },
  hi: { script: 'nonLatin', voiceTag: 'hi-IN' },
  id: { script: 'latin', voiceTag: 'id-ID' },
  it: { script: 'latin', voiceTag: 'it-IT' },
  ja: { script: 'nonLatin', voiceTag: 'ja-JP' },
  ko: { script: 'nonLatin', voiceTag: 'ko-KR' },
  pl: { script: 'latin', voiceTag: 'pl-PL' },
  'pt-BR': { script: 'latin', voiceTag: 'pt-BR' },
  ru: { script: 'nonLatin', voiceTag: 'ru-RU' },
  es: { script: 'latin', voiceTag: 'es-ES' },
  th: { script: 'nonLatin', voiceTag: 'th-TH' },
  tr: { script: 'latin', voiceTag: 'tr-TR' },
  uk: { script: 'nonLatin', voiceTag: 'uk-UA' },
  vi: { script: 'latin', voiceTag: 'vi-VN' },
} as const satisfies Record<string, LanguageTraits>;

export type LangCode = keyof typeof LANGUAGES;

export const LANG_CODES = Object.keys(LANGUAGES) as LangCode[];

export interface LanguagePair {
  firstLang: LangCode;
  secondLang: LangCode;
}

export type ChineseLang = Extract<LangCode, `zh-${string}`>;

export function isChinese(lang: LangCode): lang is ChineseLang {
  return lang === 'zh-Hans' || lang === 'zh-Hant';
}

export function isLangCode(code: string): code is LangCode {
  return (LANG_CODES as string[]).includes(code);
}
