import { PADDING } from './characterClasses';
import {
  ANY_GAP,
  atWordStart,
  escaped,
  exactly,
  FEW_LETTERS,
  isDigit,
  type Letter,
  lettersOf,
  type Pattern,
  sequence,
} from './pattern';

const SYLLABLE_BREAK = /^[ '-]+$/;

function betweenDigits(gap: string): string {
  if (gap === '' || gap === ' ') return `[ ${PADDING}]?`;
  return SYLLABLE_BREAK.test(gap) ? "[ '-]+" : escaped(gap);
}

/** No two people break a reading alike, so only a number's own gaps count. */
export function gapBefore({ previous, gap, character }: Letter): string {
  if (previous === '') return '';
  if (!isDigit(previous) || !isDigit(character)) return ANY_GAP;
  // The digit before may have been a tone, which the reading need not hold.
  return `(?:(?<!\\d)${ANY_GAP}|(?<=\\d)${betweenDigits(gap)})`;
}

export const readingLetter = (letter: Letter) =>
  exactly(letter, gapBefore(letter));

/**
 * The query within a reading, whatever the spaces and punctuation of either.
 * With few letters it must start a word, or "I'm" would find sumimasen.
 */
export function readingPattern(query: string): Pattern {
  const letters = lettersOf(query);
  const pattern = sequence(letters.map(readingLetter));
  const isWornDown = letters.length <= FEW_LETTERS && pattern.certain !== query;
  return isWornDown ? atWordStart(pattern) : pattern;
}
