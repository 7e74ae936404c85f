import type { LangCode } from '@/phrasebook/languages';

/** The system's conversion to Latin script. */
export interface Transliterator {
  /** Resolves to an empty string when it cannot convert the text. */
  transliterate(text: string, lang: LangCode): Promise<string>;
}
