import { BREAK, type Pattern } from './pattern';
import { bitsOfAny, type Signature, signatureOf } from './signature';

/** From the first UTF-16 unit to the one after the last. */
export type Range = [start: number, end: number];

/** One way for a query to match a folded field. */
export interface Finder {
  /** The bits of every field that it matches. */
  needed: Signature;
  test(folded: string): boolean;
  /** Where it matches: empty exactly when `test` is false. */
  find(folded: string): Range[];
}

const neededBy = ({ certain }: Pattern) =>
  bitsOfAny(certain.split(BREAK).map(signatureOf));

const rangeOf = (match: RegExpExecArray): Range => [
  match.index,
  match.index + match[0].length,
];

/** Built on first use, since a pattern often meets no field with its bits. */
function lazyRegExp(source: string): (from: number) => RegExp {
  let regExp: RegExp | undefined;
  return from => {
    regExp ??= new RegExp(source, 'g');
    regExp.lastIndex = from;
    return regExp;
  };
}

export function patternFinder(pattern: Pattern): Finder {
  const from = lazyRegExp(pattern.source);
  return {
    needed: neededBy(pattern),
    test: folded => from(0).test(folded),
    find: folded => [...folded.matchAll(from(0))].map(rangeOf),
  };
}

/** Every pattern in any order, each at a place of its own. */
export function anyOrderFinder(patterns: Pattern[]): Finder {
  // Longest first, or the "to" of "to tom" could take the place of "tom".
  const words = [...patterns]
    .sort((a, b) => b.certain.length - a.certain.length)
    .map(({ source }) => lazyRegExp(source));

  function find(folded: string): Range[] {
    const found = new Map<number, Range>();
    for (const from of words) {
      let match = from(0).exec(folded);
      while (match !== null && found.has(match.index)) {
        match = from(match.index + 1).exec(folded);
      }
      if (match === null) return [];
      found.set(match.index, rangeOf(match));
    }
    return [...found.values()];
  }

  return {
    needed: bitsOfAny(patterns.map(neededBy)),
    test: folded => find(folded).length > 0,
    find,
  };
}
