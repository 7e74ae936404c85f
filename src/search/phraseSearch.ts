import type { LangCode } from '@/phrasebook/languages';

import { matcherFor } from './matcher';
import type { SearchKey } from './searchKey';

export { searchKeyOf, type SearchKey } from './searchKey';

export function isSearching(query: string): boolean {
  return query.trim() !== '';
}

/** The rows that hold the query, in their order; `rows` for a blank query. */
export function filterByQuery<T extends { searchKey: SearchKey }>(
  rows: readonly T[],
  query: string,
  readingLang: LangCode | null,
): readonly T[] {
  if (!isSearching(query)) return rows;
  const matches = matcherFor(query, readingLang);
  return rows.filter(row => matches(row.searchKey));
}
