import { GAP, PUNCTUATION, SPACED } from './characterClasses';

/** A part of a regular expression over folded text, or all of one. */
export interface Pattern {
  source: string;
  /** The letters of every match, with a BREAK wherever matches differ. */
  certain: string;
}

/** A character of a query that is neither a space nor punctuation. */
export interface Letter {
  character: string;
  /** Its place in the query. */
  at: number;
  /** The letter before it; empty for the first. */
  previous: string;
  /** The spaces and punctuation typed between the two. */
  gap: string;
}

/** No fold holds a line break. */
export const BREAK = '\n';

export const ANY_GAP = `[${GAP}]*`;

/** Respelled to this few letters, a query would match almost every row. */
export const FEW_LETTERS = 2;

const LETTER = new RegExp(`[\ud800-\udbff].|[^${GAP}]`, 'g');
const IS_SPACED = new RegExp(`[${SPACED}]`);

export const isSpaced = (character: string) => IS_SPACED.test(character);
export const isDigit = (character: string) => /\d/.test(character);

export const escaped = (text: string) =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

export function lettersOf(query: string): Letter[] {
  return [...query.matchAll(LETTER)].map(({ 0: character, index }, i, all) => {
    const { 0: previous = '', index: start = 0 } = all[i - 1] ?? {};
    const gap = query.slice(start + previous.length, index);
    return { character, at: index, previous, gap };
  });
}

/** The letter itself, after whatever `gap` matches. */
export const exactly = ({ character }: Letter, gap: string): Pattern => ({
  source: gap + escaped(character),
  certain: character,
});

export const uncertain = (source: string): Pattern => ({
  source,
  certain: BREAK,
});

export const sequence = (parts: Pattern[]): Pattern => ({
  source: parts.map(part => part.source).join(''),
  certain: parts.map(part => part.certain).join(''),
});

export const startingAt = (start: string, pattern: Pattern): Pattern => ({
  source: start + pattern.source,
  certain: pattern.certain,
});

/** For a pattern that begins with a letter as typed. The 50 of 2,50 is no word. */
export function atWordStart(pattern: Pattern): Pattern {
  const first = pattern.certain.charAt(0);
  if (!isSpaced(first)) return pattern;
  const inNumber = isDigit(first) ? `|\\d[${PUNCTUATION}]` : '';
  // Looking back from after the letter spares a look at every other place.
  const start = `${first}(?<!(?:[${SPACED}]${inNumber}).)`;
  return { ...pattern, source: start + pattern.source.slice(1) };
}
