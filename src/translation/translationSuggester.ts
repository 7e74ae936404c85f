import type { Answer } from '@/phrasebook/draft/field';
import type { LanguagePair } from '@/phrasebook/languages';
import {
  ANSWER_TIME_LIMIT_MS,
  createLatestRequest,
} from '@/phrasebook/latestRequest';
import { cleanText, fitsField } from '@/phrasebook/phraseText';
import { withinTime } from '@/phrasebook/withinTime';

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
    const translation = await withinTime(ANSWER_TIME_LIMIT_MS, () =>
      translator.translate(text, firstLang, secondLang),
    ).then(cleanText, () => '');
    // The pack may have been removed since it was last seen.
    if (translation === '') pack.forget();
    return translation;
  }

  return createLatestRequest(TYPING_PAUSE_MS, translate, onAnswer);
}
