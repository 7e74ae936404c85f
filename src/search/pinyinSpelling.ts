import { PADDING } from './characterClasses';
import {
  FEW_LETTERS,
  lettersOf,
  type Pattern,
  sequence,
  startingAt,
  uncertain,
} from './pattern';
import { readingLetter } from './readingPattern';

/** Only these initials take ü, so the v of "van" is left alone. */
const TYPED_UMLAUT = /([jlnqxy])(?:v|u:)/g;

/** A digit where a syllable can end. Both 5 and 0 mark the neutral tone. */
const POSSIBLE_TONE = /[0-5](?<=(?:[aeiounr]\0?|ng).)/g;
const LONE_TONE = new RegExp(`${POSSIBLE_TONE.source}(?!\\d)`, 'g');
const TYPED_WITH_KEYS = /[0-5v:]/;

/** A keyboard takes the r of nǎr as a syllable: na er. This is its e. */
const POSSIBLE_ER = /e(?<=(?:[aeioun]|ng)[0-5]?[ '-]?.)(?=r|$)/g;

// Readings may run syllables together, so their edges are told by spelling.
const NOT_IN_AN_INITIAL = '(?!(?<=[csz])h)';
const SYLLABLE_START = `${NOT_IN_AN_INITIAL}(?:(?<![a-z])|(?=[^aeiou][aeiouv]))`;
const SYLLABLE_END = '(?![aeiouv]|[ng](?![aeiouv]))';

const withPlainU = (pinyin: string) =>
  pinyin.replace(TYPED_UMLAUT, (typed, initial: string) =>
    `${initial}u`.padEnd(typed.length, PADDING),
  );

/** For readings saved as they are typed: nv3 er2. */
function respell(folded: string): string {
  return TYPED_WITH_KEYS.test(folded)
    ? withPlainU(folded).replace(LONE_TONE, PADDING)
    : folded;
}

/**
 * A tone ends its syllable. With few letters the match starts one too, so "ni3"
 * finds nǐ, but "a1" not every a.
 */
function patternOf(query: string): Pattern | null {
  const spelled = withPlainU(query).replaceAll(PADDING, '');
  const placesOf = (pattern: RegExp) =>
    new Set([...spelled.matchAll(pattern)].map(match => match.index));
  const tones = placesOf(POSSIBLE_TONE);
  const ers = placesOf(POSSIBLE_ER);
  if (spelled === query && tones.size + ers.size === 0) return null;

  const letters = lettersOf(spelled);
  const parts = letters.map((letter, index) => {
    const typed = readingLetter(letter);
    if (ers.has(letter.at)) return uncertain(`(?:${typed.source}|(?=r\\b))`);
    if (!tones.has(letter.at)) return typed;
    // Only the reading can tell whether the 3 of "yao3ge" is a tone or a number.
    const asTone = index === letters.length - 1 ? SYLLABLE_END : '';
    return uncertain(`(?:${typed.source}|${asTone})`);
  });
  const isWornDown = letters.length - tones.size - ers.size <= FEW_LETTERS;
  return startingAt(
    isWornDown ? SYLLABLE_START : NOT_IN_AN_INITIAL,
    sequence(parts),
  );
}

export const pinyinSpelling = { respell, patternOf };
