import {
  type ChineseLang,
  isChinese,
  LANGUAGES,
  type LangCode,
  type LanguagePair,
} from './languages';

/** Pinyin comes from the dictionary; other readings are transliterated. */
export type ReadingSide = { field: 'sourceText' | 'translation' } & (
  { isPinyin: true; lang: ChineseLang } | { isPinyin: false; lang: LangCode }
);

/** The text that a pair's readings belong to; null for two Latin scripts. */
export function readingSideOf(pair: LanguagePair): ReadingSide | null {
  return (
    sideFor('translation', pair.secondLang) ??
    sideFor('sourceText', pair.firstLang)
  );
}

function sideFor(
  field: ReadingSide['field'],
  lang: LangCode,
): ReadingSide | null {
  if (isChinese(lang)) return { field, lang, isPinyin: true };
  const isLatin = LANGUAGES[lang].script === 'latin';
  return isLatin ? null : { field, lang, isPinyin: false };
}

/** The language tag of a reading: Japanese in Latin letters is `ja-Latn`. */
export function readingTagOf({ lang }: ReadingSide): string {
  return `${lang.split('-')[0]}-Latn`;
}
