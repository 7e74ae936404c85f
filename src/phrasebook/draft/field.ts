import { cleanText } from '../phraseText';

export interface Field {
  /** Exactly what is on screen. Rewriting it would break CJK keyboards. */
  typed: string;
  /** What would be stored. */
  clean: string;
}

export function fieldOf(typed: string): Field {
  return { typed, clean: cleanText(typed) };
}

export interface Suggestion {
  /** The clean text that it translates or reads. */
  madeFor: string;
  text: string;
}
