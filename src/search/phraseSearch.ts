import type { LangCode } from '@/phrasebook/languages';

import { matcherFor } from './matcher';
import type { Keyed } from './searchKey';

export type { Range } from './finders';
export { markerFor, type Marks } from './marker';
export { searchKeyOf, type SearchKey } from './searchKey';

export function isSearching(query: string): boolean {
  return query.trim() !== '';
}

/** The rows that hold the query, in their order; `rows` for a blank query. */
export function filterByQuery<T extends Keyed>(
  rows: readonly T[],
  query: string,
  readingLang: LangCode | null,
): readonly T[] {
  if (!isSearching(query)) return rows;
  return rows.filter(matcherFor(query, readingLang).test);
}
