export interface Word {
  /** In the spelling that both scripts share. */
  text: string;
  /** Syllables one space apart. Empty for anything that has no reading. */
  reading: string;
  /** Decides between words that overlap. */
  rarity: number;
  isVerb: boolean;
  isNoun: boolean;
}

/** The suffix 儿, which is written onto the syllable before it. */
export const ERHUA = 'r';
