import { LANGUAGES, type LangCode, type LanguagePair } from './languages';

export interface ReadingSide {
  field: 'sourceText' | 'translation';
  lang: LangCode;
}

/** The text that a pair's readings belong to; null for two Latin scripts. */
export function readingSideOf({
  firstLang,
  secondLang,
}: LanguagePair): ReadingSide | null {
  if (LANGUAGES[secondLang].script === 'nonLatin') {
    return { field: 'translation', lang: secondLang };
  }
  if (LANGUAGES[firstLang].script === 'nonLatin') {
    return { field: 'sourceText', lang: firstLang };
  }
  return null;
}

/** The language tag of a reading: Japanese in Latin letters is `ja-Latn`. */
export function readingTagOf({ lang }: ReadingSide): string {
  return `${lang.split('-')[0]}-Latn`;
}
