import type { LangCode } from '@/phrasebook/languages';
import type { PhraseContent } from '@/phrasebook/model';

import { foldText } from './foldText';

/** A phrase folded for searching. Make it once and keep it with the row. */
export interface SearchKey {
  readonly text: string;
  readonly reading: string;
}

function foldReading(text: string, lang: LangCode | null): string {
  return lang === null ? '' : foldText(text).replace(/[ '-]/g, '');
}

export function searchKeyOf(
  content: Pick<PhraseContent, 'sourceText' | 'translation' | 'romanization'>,
  readingLang: LangCode | null,
): SearchKey {
  return {
    text: `${foldText(content.sourceText)}\n${foldText(content.translation)}`,
    reading: foldReading(content.romanization ?? '', readingLang),
  };
}

export function isSearching(query: string): boolean {
  return query.trim() !== '';
}

/** The rows that hold the query, in their order. */
export function filterByQuery<T extends { searchKey: SearchKey }>(
  rows: readonly T[],
  query: string,
  readingLang: LangCode | null,
): readonly T[] {
  if (!isSearching(query)) return rows;
  const text = foldText(query);
  const reading = foldReading(query, readingLang);
  return rows.filter(
    ({ searchKey }) =>
      (text !== '' && searchKey.text.includes(text)) ||
      (reading !== '' && searchKey.reading.includes(reading)),
  );
}
