import type { LangCode, LanguagePair } from '@/phrasebook/languages';
import type { Phrase } from '@/phrasebook/model';
import { readingSideOf } from '@/phrasebook/readingSide';
import { type SearchKey, searchKeyOf } from '@/search/phraseSearch';

export interface ListedPhrase extends Phrase {
  searchKey: SearchKey;
}

export function readingLangOf(pair: LanguagePair): LangCode | null {
  return readingSideOf(pair)?.lang ?? null;
}

export function toListedPhrase(pair: LanguagePair, phrase: Phrase) {
  // Spelled out: a spread is slower, and this runs for every phrase at launch.
  const row: ListedPhrase = {
    id: phrase.id,
    sourceText: phrase.sourceText,
    translation: phrase.translation,
    romanization: phrase.romanization,
    translationOrigin: phrase.translationOrigin,
    romanizationOrigin: phrase.romanizationOrigin,
    searchKey: searchKeyOf(phrase, readingLangOf(pair)),
  };
  return row;
}
