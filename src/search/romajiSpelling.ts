import { foldText } from './foldText';
import {
  ANY_GAP,
  BREAK,
  FEW_LETTERS,
  type Letter,
  lettersOf,
  type Pattern,
  sequence,
  startingAt,
} from './pattern';
import { gapBefore, readingLetter } from './readingPattern';

// In this file a capital, which no fold holds, is a long vowel.

/** What makes each vowel long. The h is the one in Satoh, not in ohayō. */
const LENGTHENERS: Record<string, string> = {
  a: 'a',
  i: 'i',
  u: 'u',
  e: '[ei]',
  o: '(?:[ou]|h(?![aeiouy]))',
};

/** Also where words meet: "konoushi" cannot tell ō from the o u of kono ushi. */
const SPELLED_LONG = new RegExp(
  Object.entries(LENGTHENERS)
    .map(([vowel, lengthener]) => `${vowel}(?:${ANY_GAP}${lengthener})+`)
    .join('|'),
  'g',
);
const MARKED_LONG = /([āīūēōâîûêôĀĪŪĒŌÂÎÛÊÔ]|[aiueoAIUEO][\u0302\u0304])/;

/** Keeps the macrons that folding drops. */
function respell(folded: string, saved: string): string {
  if (!MARKED_LONG.test(saved)) return folded;
  return saved
    .split(MARKED_LONG)
    .map((part, index) =>
      index % 2 === 0 ? foldText(part) : foldText(part).toUpperCase(),
    )
    .join('');
}

function letterPattern(letter: Letter, keepsLength: boolean): Pattern {
  const vowel = letter.character.toLowerCase();
  const lengthener = LENGTHENERS[vowel];
  if (lengthener === undefined) return readingLetter(letter);

  const long = vowel.toUpperCase();
  const isLong = letter.character === long;
  // Lazy after a short vowel, so that a mark ends where the query does.
  const source =
    isLong && keepsLength
      ? `(?:${long}|${vowel}${lengthener})`
      : `[${vowel}${long}](?:${ANY_GAP}${lengthener})*${isLong ? '' : '?'}`;
  return { source: gapBefore(letter) + source, certain: vowel + BREAK };
}

/**
 * Long and short vowels are alike. With few letters a long one must be long in
 * the reading too, and start a word: "tou" finds Tōkyō, but "oh" not every o.
 */
function patternOf(query: string): Pattern {
  const shortened = query.replace(SPELLED_LONG, spelled =>
    spelled.charAt(0).toUpperCase(),
  );
  const letters = lettersOf(shortened);
  const isWornDown =
    letters.length <= FEW_LETTERS && letters.length < query.length;
  const pattern = sequence(
    letters.map(letter => letterPattern(letter, isWornDown)),
  );
  return isWornDown ? startingAt('\\b', pattern) : pattern;
}

export const romajiSpelling = { respell, patternOf };
