export interface Word {
  /** In simplified characters, whichever script it was written in. */
  text: string;
  /** Syllables one space apart. Empty for anything that has no reading. */
  reading: string;
  /** Decides between words that overlap. */
  rarity: number;
  /** Bits of `CLASS`. */
  classes: number;
  /** Set if the reading depends on the words around it. */
  choices: Choices | undefined;
}

/** The same word with its other readings, by what calls for each. */
export interface Choices {
  /** By the part that it plays, which the grammar rules work out. */
  as: Map<string, Word>;
  /** By a word that it goes with: 还 is huán before 钥匙. */
  before: Map<string, Word>;
  after: Map<string, Word>;
}

/** The suffix 儿, which is written onto the syllable before it. */
export const ERHUA = 'r';
