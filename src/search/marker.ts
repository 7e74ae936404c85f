import type { LangCode } from '@/phrasebook/languages';

import { clustersOf } from './clusters';
import type { Range } from './finders';
import { extendFold } from './foldText';
import { matcherFor } from './matcher';
import { type Field, type SearchedContent, searchKeyOf } from './searchKey';

/** For each field, sorted ranges of its text that neither overlap nor touch. */
export type Marks = Record<Field, Range[]>;

/** For each unit of a text's fold, the cluster of the text that it came from. */
function originsOf(text: string): Range[] {
  let folded = '';
  const origins: Range[] = [];
  let start = 0;
  for (const cluster of clustersOf(text)) {
    const origin: Range = [start, start + cluster.length];
    folded = extendFold(folded, cluster);
    while (origins.length < folded.length) origins.push(origin);
    start += cluster.length;
  }
  return origins;
}

function merged(ranges: Range[]): Range[] {
  const marks: Range[] = [];
  for (const [start, end] of ranges.sort(([a], [b]) => a - b)) {
    const last = marks[marks.length - 1];
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else marks.push([start, end]);
  }
  return marks;
}

function marksIn(text: string, matches: Range[]): Range[] {
  if (matches.length === 0) return [];
  const origins = originsOf(text);
  return merged(
    matches.map(([start, end]) => [
      origins[start]?.[0] ?? 0,
      origins[end - 1]?.[1] ?? 0,
    ]),
  );
}

/** Shows why the query lists a phrase. Meant for the rows on screen only. */
export function markerFor(
  query: string,
  readingLang: LangCode | null,
): (phrase: SearchedContent) => Marks {
  const matcher = matcherFor(query, readingLang);
  return phrase => {
    const row = { searchKey: searchKeyOf(phrase, readingLang) };
    const marksOf = (field: Field) =>
      marksIn(phrase[field] ?? '', matcher.find(row, field));
    return {
      sourceText: marksOf('sourceText'),
      translation: marksOf('translation'),
      romanization: marksOf('romanization'),
    };
  };
}
