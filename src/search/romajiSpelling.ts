import { joinSyllables } from './joinSyllables';

/** Folding has dropped macrons. The h is the one in Satoh, not in ohayō. */
const LONG_VOWEL = /aa+|ii+|uu+|e[ei]+|o(?:[ou]|h(?![aeiouy]))+/g;

const shortenVowels = (romaji: string) =>
  romaji.replace(LONG_VOWEL, vowel => vowel.charAt(0));

/**
 * Folded rōmaji with its long vowels short. Where two words meet, as in
 * "kono ushi", a query without spaces cannot tell two vowels from a long one,
 * so both ways are given.
 */
export function romajiSpellings(romaji: string): string[] {
  return [
    joinSyllables(shortenVowels(romaji)),
    shortenVowels(joinSyllables(romaji)),
  ];
}
