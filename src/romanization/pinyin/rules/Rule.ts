/**
 * Tells what part a word plays. The dictionary says how each word is read in
 * that part, and a rule passes over words that have no such reading.
 */
export interface Rule {
  role: string;
  /** Patterns for the neighbouring words: see `wordPattern.ts`. */
  precededBy?: string;
  followedBy?: string;
  /** A text, then a syllable that its reading lacks without this rule. */
  example: string;
}
