import { joinSyllables } from './joinSyllables';

/** Only these initials take ü, so the v of "van" is left alone. */
const TYPED_UMLAUT = /([jlnqxy])(?:v|u:)/g;

/** A digit where a syllable can end. Both 5 and 0 mark the neutral tone. */
const POSSIBLE_TONE = /([aeiounr]|ng)([0-5])/g;
const LONE_TONE = new RegExp(`${POSSIBLE_TONE.source}(?!\\d)`, 'g');

/** The r of nǎr, which a Pinyin keyboard takes as a syllable: na er. */
const JOINED_ER = /([aiouv]|[a-z]e|ng?)r\b/g;

const withPlainU = (pinyin: string) => pinyin.replace(TYPED_UMLAUT, '$1u');

/** Other ways to type a folded Pinyin reading. */
export function pinyinSpellings(reading: string): string[] {
  const toneless = withPlainU(reading).replace(LONE_TONE, '$1');
  const joined = joinSyllables(toneless);
  const withEr = toneless.replace(JOINED_ER, '$1er');
  return withEr === toneless ? [joined] : [joined, joinSyllables(withEr)];
}

/**
 * A folded query, cut at each digit that may be a tone: runs of text at even
 * places and those digits at odd ones. Only the reading can tell whether the
 * 3 of "yao3ge" is a tone or a number.
 */
export function splitAtTones(query: string): string[] {
  // Folded text holds no line break, so one can mark the cuts.
  return joinSyllables(
    withPlainU(query).replace(POSSIBLE_TONE, '$1\n$2\n'),
  ).split('\n');
}
