import type { ChineseLang } from '@/phrasebook/languages';

import type { Word } from '../Word';

/**
 * Gives a character a reading when all of its conditions hold. Patterns are
 * regular expressions over simplified characters, and serve both scripts.
 */
export interface Rule {
  /** The character's syllable, and those after it in the word if they change. */
  read: string;
  /** The headwords it applies in, space-separated. Unset: the character alone. */
  in?: string;
  /** The text that leads up to the word. */
  after?: string;
  /** The text that follows the word. */
  before?: string;
  previous?: (word: Word) => boolean;
  /** The character as it was written, where the scripts share an entry. */
  spelled?: string;
  lang?: ChineseLang;
}

/** By character. The first rule that fits wins; with none, the dictionary does. */
export type RuleTable = Record<string, Rule[]>;
