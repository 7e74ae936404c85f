import type { LangCode } from '@/phrasebook/languages';

/** Conversion to Latin script, for every non-Latin language but Chinese. */
export interface Transliterator {
  /** Resolves to an empty string when it cannot convert the text. */
  transliterate(text: string, lang: LangCode): Promise<string>;
}
