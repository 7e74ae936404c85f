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

export function createReadingSuggester(
  transliterator: Transliterator,
  { lang, isPinyin }: ReadingSide,
  onAnswer: (answer: Answer) => void,
) {
  async function read(text: string): Promise<string> {
    if (isTooLong(text)) return '';
    const reading = cleanText(
      isPinyin
        ? toPinyin(text, lang)
        : await withTimeout(ANSWER_TIME_LIMIT_MS, () =>
            transliterator.transliterate(text, lang),
          ),
    );
    return reading === text ? '' : reading;
  }

  return createDebouncedRequest(isPinyin ? 0 : DEVICE_PAUSE_MS, read, onAnswer);
}
