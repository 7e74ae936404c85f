import type { LangCode, LanguagePair } from '@/phrasebook/languages';
import type { PhraseContent } from '@/phrasebook/model';
import { readingSideOf } from '@/phrasebook/readingSide';
import { type SearchKey, searchKeyOf } from '@/search/phraseSearch';

/** A phrase as the list holds it: its place is its position in the array. */
export interface ListedPhrase extends PhraseContent {
  id: string;
  searchKey: SearchKey;
}

export function readingLangOf(pair: LanguagePair): LangCode | null {
  return readingSideOf(pair)?.lang ?? null;
}

export function toListedPhrase(
  pair: LanguagePair,
  id: string,
  content: PhraseContent,
): ListedPhrase {
  return {
    id,
    sourceText: content.sourceText,
    translation: content.translation,
    romanization: content.romanization,
    translationOrigin: content.translationOrigin,
    romanizationOrigin: content.romanizationOrigin,
    searchKey: searchKeyOf(content, readingLangOf(pair)),
  };
}
