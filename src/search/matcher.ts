import { COMMON_HAN } from '@/phrasebook/han';
import type { LangCode } from '@/phrasebook/languages';
import { MAX_CHARACTERS } from '@/phrasebook/phraseText';

import { PADDING } from './characterClasses';
import {
  type FieldSearch,
  fieldSearch,
  matchesIn,
  rowTest,
} from './fieldSearch';
import {
  anyOrderFinder,
  type Finder,
  patternFinder,
  type Range,
} from './finders';
import { foldText } from './foldText';
import { ANY_GAP, lettersOf, sequence, uncertain } from './pattern';
import { readingPattern } from './readingPattern';
import { readingSpellingOf } from './readingSpelling';
import { respellText } from './respellText';
import type { Field, Keyed } from './searchKey';
import { textPattern, wordPatterns } from './textPattern';
import { unfinishedHanzi } from './unfinishedInput';

/** A query, ready for many rows. Listing and marking share its searches. */
export interface Matcher {
  test(row: Keyed): boolean;
  /** Where a field matches, as places in its fold. */
  find(row: Keyed, field: Field): Range[];
}

/** In UTF-16 units, of which a decomposed character takes up to four. */
const LONGEST_QUERY = 4 * MAX_CHARACTERS;

/** A longer fold is a paste. Its patterns could overflow their compiler. */
const LONGEST_PATTERN = MAX_CHARACTERS;

const NO_MATCH: Matcher = { test: () => false, find: () => [] };

/** Null for a paste that no phrase can hold. Reads no more than it must. */
function withinLimit(query: string): string | null {
  if (query.length <= LONGEST_QUERY) return query;
  const spaced = query.split(/\s+/, LONGEST_QUERY).join(' ');
  return spaced.length > LONGEST_QUERY ? null : spaced;
}

function textFinders(query: string): Finder[] {
  const words = wordPatterns(query);
  const inOrder = patternFinder(textPattern(query));
  return words.length > 1 ? [inOrder, anyOrderFinder(words)] : [inOrder];
}

function readingFinders(query: string, lang: LangCode | null): Finder[] {
  const respelled = readingSpellingOf(lang)?.patternOf(query);
  return [readingPattern(query), ...(respelled ? [respelled] : [])].map(
    patternFinder,
  );
}

function inAnyField(text: FieldSearch, reading: FieldSearch): Matcher {
  return {
    test: rowTest(text, reading),
    find: (row, field) =>
      matchesIn(
        row.searchKey[field],
        field === 'romanization' ? reading : text,
      ),
  };
}

/** 你hao: the text goes on from 你 with a character, and the reading has hao. */
function withUnfinishedHanzi(
  finished: Matcher,
  { stem, pinyin }: { stem: string; pinyin: string },
  lang: LangCode | null,
): Matcher {
  const goesOn = sequence([
    textPattern(stem),
    uncertain(`${ANY_GAP}[${COMMON_HAN}]`),
  ]);
  const text = fieldSearch(stem + pinyin, [patternFinder(goesOn)]);
  const reading = fieldSearch(pinyin, readingFinders(pinyin, lang));
  const halves = inAnyField(text, reading);
  // Only a text holds Han, so its search can stand in for the reading's.
  const inText = rowTest(text, text);
  const hasBoth = (row: Keyed) =>
    inText(row) && reading.finderFor(row.searchKey.romanization) !== undefined;
  return {
    test: row => finished.test(row) || hasBoth(row),
    find: (row, field) => [
      ...finished.find(row, field),
      ...(hasBoth(row) ? halves.find(row, field) : []),
    ],
  };
}

export function matcherFor(typed: string, lang: LangCode | null): Matcher {
  const folded = foldText(withinLimit(typed) ?? '').trim();
  if (folded === '') return NO_MATCH;

  const query = respellText(folded).replaceAll(PADDING, '');
  if (query.length > LONGEST_PATTERN || lettersOf(query).length === 0) {
    const asTyped = fieldSearch(folded, []);
    return inAnyField(asTyped, asTyped);
  }

  const finished = inAnyField(
    fieldSearch(folded, textFinders(query)),
    fieldSearch(folded, readingFinders(query, lang)),
  );
  const unfinished = unfinishedHanzi(query);
  return unfinished
    ? withUnfinishedHanzi(finished, unfinished, lang)
    : finished;
}
