import {
  ANSWER_TIME_LIMIT_MS,
  createDebouncedRequest,
} from '@/phrasebook/debouncedRequest';
import type { Answer } from '@/phrasebook/draft/field';
import { cleanText, isTooLong } from '@/phrasebook/phraseText';
import type { ReadingSide } from '@/phrasebook/readingSide';
import { withTimeout } from '@/phrasebook/withTimeout';

import { toPinyin } from './pinyin/toPinyin';
import type { Transliterator } from './Transliterator';

// The device answers a moment late, so asking at each key would blink the chip.
const DEVICE_PAUSE_MS = 250;

/** The reading of clean text; empty where there is none. */
export async function readingOf(
  text: string,
  { lang, isPinyin }: ReadingSide,
  transliterator: Transliterator,
): Promise<string> {
  const reading = cleanText(
    isPinyin
      ? toPinyin(text, lang)
      : await withTimeout(ANSWER_TIME_LIMIT_MS, () =>
          transliterator.transliterate(text, lang),
        ),
  );
  return reading === text ? '' : reading;
}

export function createReadingSuggester(
  transliterator: Transliterator,
  side: ReadingSide,
  onAnswer: (answer: Answer) => void,
) {
  return createDebouncedRequest(
    side.isPinyin ? 0 : DEVICE_PAUSE_MS,
    async text =>
      isTooLong(text) ? '' : readingOf(text, side, transliterator),
    onAnswer,
  );
}
