import { GAP, PADDING, PUNCTUATION } from './characterClasses';
import {
  ANY_GAP,
  atWordStart,
  escaped,
  exactly,
  FEW_LETTERS,
  isDigit,
  isSpaced,
  type Letter,
  lettersOf,
  type Pattern,
  sequence,
  uncertain,
} from './pattern';
import { unfinishedKana } from './unfinishedInput';

const ANY_PUNCTUATION = `[${PUNCTUATION}]*`;
const HAS_PUNCTUATION = new RegExp(`[${PUNCTUATION}]`);
/** Spaces, and commas that are not inside a number. */
const BETWEEN_WORDS = / |[,、،](?!(?<=\d.)\d)/;

/** What the text may hold before a letter, given what the query holds there. */
function gapBefore({ previous, gap, character }: Letter): string {
  if (previous === '') return '';
  const isSpace = gap.includes(' ');
  if (isDigit(previous) && isDigit(character)) {
    if (isSpace) return `${ANY_PUNCTUATION} ${ANY_GAP}`;
    return gap === '' ? `${PADDING}?` : escaped(gap);
  }
  if (!isSpaced(previous) || !isSpaced(character)) return ANY_GAP;
  if (isSpace) return `[${GAP}]+`;
  // An apostrophe never stands for a space, or "he's" would find "the shop".
  return gap === '' || gap === "'" ? ANY_PUNCTUATION : ANY_GAP;
}

const inOrder = (letters: Letter[]) =>
  sequence(letters.map(letter => exactly(letter, gapBefore(letter))));

function lettersPattern(query: string): Pattern {
  const unfinished = unfinishedKana(query);
  if (unfinished === null) return inOrder(lettersOf(query));

  const letters = lettersOf(query);
  const stemLength = lettersOf(unfinished.stem).length;
  const typed = inOrder(letters.slice(stemLength)).source;
  return sequence([
    inOrder(letters.slice(0, stemLength)),
    uncertain(`(?:${typed}|${ANY_GAP}[${unfinished.next}])`),
  ]);
}

/**
 * The query within a source or translation, with punctuation optional. With
 * few letters it must start a word, or "I'm" would find "time".
 */
export function textPattern(query: string): Pattern {
  const pattern = lettersPattern(query);
  const isWornDown =
    HAS_PUNCTUATION.test(query) && lettersOf(query).length <= FEW_LETTERS;
  return isWornDown ? atWordStart(pattern) : pattern;
}

/** Each word of the query, at the start of a word. */
export function wordPatterns(query: string): Pattern[] {
  return query
    .split(BETWEEN_WORDS)
    .map(lettersPattern)
    .filter(word => word.source !== '')
    .map(atWordStart);
}
