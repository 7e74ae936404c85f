import {
  ANSWER_TIME_LIMIT_MS,
  createDebouncedRequest,
} from '@/phrasebook/debouncedRequest';
import type { Answer } from '@/phrasebook/draft/field';
import type { LanguagePair } from '@/phrasebook/languages';
import { cleanText, fitsField } from '@/phrasebook/phraseText';
import { withTimeout } from '@/phrasebook/withTimeout';

import type { PackWatcher } from './packWatcher';
import type { Translator } from './Translator';

const TYPING_PAUSE_MS = 600;

/** Translates from the pair's first language, if its pack is installed. */
export function createTranslationSuggester(
  translator: Translator,
  { firstLang, secondLang }: LanguagePair,
  pack: PackWatcher,
  onAnswer: (answer: Answer) => void,
) {
  async function translate(text: string): Promise<string> {
    if (!fitsField(text) || !(await pack.isInstalled())) return '';
    const translation = await withTimeout(ANSWER_TIME_LIMIT_MS, () =>
      translator.translate(text, firstLang, secondLang),
    ).then(cleanText, () => '');
    // The pack may have been removed since it was last seen.
    if (translation === '') pack.forget();
    return translation;
  }

  return createDebouncedRequest(TYPING_PAUSE_MS, translate, onAnswer);
}
