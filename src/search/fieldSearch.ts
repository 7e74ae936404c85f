import { type Finder, patternFinder, type Range } from './finders';
import { escaped } from './pattern';
import type { FieldKey, Keyed } from './searchKey';
import { bitsOfAll, hasPairs, type Signature } from './signature';

/** All the ways for one query to match one kind of field. */
export interface FieldSearch {
  /** The bits that every matching field has. */
  needed: Signature;
  /** The first of the ways that matches. */
  finderFor(field: FieldKey): Finder | undefined;
}

/** The query as typed comes first, so a plain substring is always found. */
export function fieldSearch(asTyped: string, others: Finder[]): FieldSearch {
  const typed = patternFinder({ source: escaped(asTyped), certain: asTyped });
  return {
    needed: bitsOfAll([typed, ...others].map(finder => finder.needed)),
    finderFor(field) {
      const { plain, respelled } = field;
      if (plain.includes(asTyped)) return typed;
      for (const finder of others) {
        if (!hasPairs(field, finder.needed)) continue;
        if (finder.test(plain)) return finder;
        if (respelled !== plain && finder.test(respelled)) return finder;
      }
      return undefined;
    },
  };
}

/** Where a field matches, as places in its fold. */
export function matchesIn(field: FieldKey, search: FieldSearch): Range[] {
  const finder = search.finderFor(field);
  if (finder === undefined) return [];
  return [...finder.find(field.plain), ...finder.find(field.respelled)];
}

/**
 * Whether any field of a row matches. The signatures are compared in place,
 * since on Hermes a call for each would double the cost of a keystroke.
 */
export function rowTest(text: FieldSearch, reading: FieldSearch) {
  const { letters, pairs, morePairs } = text.needed;
  const read = reading.needed;
  return ({ searchKey }: Keyed): boolean => {
    const { sourceText, translation, romanization } = searchKey;
    return (
      ((letters & ~sourceText.letters) === 0 &&
        (pairs & ~sourceText.pairs) === 0 &&
        (morePairs & ~sourceText.morePairs) === 0 &&
        text.finderFor(sourceText) !== undefined) ||
      ((letters & ~translation.letters) === 0 &&
        (pairs & ~translation.pairs) === 0 &&
        (morePairs & ~translation.morePairs) === 0 &&
        text.finderFor(translation) !== undefined) ||
      ((read.letters & ~romanization.letters) === 0 &&
        (read.pairs & ~romanization.pairs) === 0 &&
        (read.morePairs & ~romanization.morePairs) === 0 &&
        reading.finderFor(romanization) !== undefined)
    );
  };
}
