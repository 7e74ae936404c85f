import { createTransliterator } from '@/romanization/createTransliterator';
import type { Transliterator } from '@/romanization/Transliterator';

import icuOutput from './icuOutput.json';

/** By transform, then by word: what `uconv -x <transform>` prints (ICU 72.1). */
const ICU_OUTPUT: Record<string, Record<string, string>> = icuOutput;

/** Answers as Android does, but only for the words in the table. */
export async function recordedIcu(word: string, transformId: string) {
  return ICU_OUTPUT[transformId]?.[word] ?? '';
}

export function createTransliteratorStandIn(): Transliterator {
  return createTransliterator({ transliterate: recordedIcu });
}
