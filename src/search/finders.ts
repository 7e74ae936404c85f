import { BREAK, escaped, type Pattern } from './pattern';

/** From the first UTF-16 unit to the one after the last. */
export type Range = [start: number, end: number];

/** One way for a query to match a folded field. */
export interface Finder {
  /** The letters of every match, as in a Pattern. */
  certain: string;
  test(folded: string): boolean;
  /** Where it matches: empty exactly when `test` is false. */
  find(folded: string): Range[];
}

const rangeOf = (match: RegExpExecArray): Range => [
  match.index,
  match.index + match[0].length,
];

/** Most patterns meet no row that passes their signature, so none is built early. */
function lazyRegExp(source: string): (from: number) => RegExp {
  let regExp: RegExp | undefined;
  return from => {
    regExp ??= new RegExp(source, 'g');
    regExp.lastIndex = from;
    return regExp;
  };
}

export function patternFinder({ source, certain }: Pattern): Finder {
  const from = lazyRegExp(source);
  return {
    certain,
    test: folded => from(0).test(folded),
    find: folded => [...folded.matchAll(from(0))].map(rangeOf),
  };
}

export function substringFinder(query: string): Finder {
  return {
    ...patternFinder({ source: escaped(query), certain: query }),
    test: folded => folded.includes(query),
  };
}

/** Every pattern in any order, each at a place of its own. */
export function anyOrderFinder(patterns: Pattern[]): Finder {
  // Longest first, or the "to" of "to tom" could take the place of "tom".
  const words = [...patterns]
    .sort((a, b) => b.certain.length - a.certain.length)
    .map(({ source }) => lazyRegExp(source));

  function find(folded: string): Range[] {
    const found: Range[] = [];
    const isTaken = (at: number) => found.some(([start]) => start === at);
    for (const from of words) {
      let match = from(0).exec(folded);
      while (match !== null && isTaken(match.index)) {
        match = from(match.index + 1).exec(folded);
      }
      if (match === null) return [];
      found.push(rangeOf(match));
    }
    return found;
  }

  return {
    certain: patterns.map(({ certain }) => certain).join(BREAK),
    test: folded => find(folded).length > 0,
    find,
  };
}
