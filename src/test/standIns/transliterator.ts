import { createTransliterator } from '@/romanization/createTransliterator';
import type { Transliterator } from '@/romanization/Transliterator';

import icuOutput from './icuOutput.json';

/** By transform, then by text: what `uconv -x <transform>` prints (ICU 72.1). */
const ICU_OUTPUT: Record<string, Record<string, string>> = icuOutput;

/** Reads as Android does, but only the texts in the table. */
export function createTransliteratorStandIn(): Transliterator {
  return createTransliterator({
    transliterate: async (text, transformId) =>
      ICU_OUTPUT[transformId]?.[text] ?? '',
  });
}
