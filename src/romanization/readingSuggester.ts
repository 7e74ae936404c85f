import type { Suggestion } from '@/phrasebook/draft/field';
import { isChinese, type LangCode } from '@/phrasebook/languages';
import {
  ANSWER_TIME_LIMIT_MS,
  createLatestRequest,
} from '@/phrasebook/latestRequest';
import { cleanText, fitsField } from '@/phrasebook/phraseText';
import { withinTime } from '@/phrasebook/withinTime';

import { toPinyin } from './pinyin/toPinyin';
import type { Transliterator } from './Transliterator';

// The device answers a moment late, so asking at each key would blink the chip.
const DEVICE_PAUSE_MS = 250;

/** Answers every latest text, with an empty suggestion where there is none. */
export function createReadingSuggester(
  transliterator: Transliterator,
  lang: LangCode,
  onSuggestion: (suggestion: Suggestion) => void,
) {
  async function convert(text: string): Promise<string> {
    if (!fitsField(text)) return '';
    if (isChinese(lang)) return toPinyin(text, lang);
    return withinTime(ANSWER_TIME_LIMIT_MS, () =>
      transliterator.transliterate(text, lang),
    );
  }

  return createLatestRequest(
    isChinese(lang) ? 0 : DEVICE_PAUSE_MS,
    async (text, isLatest) => {
      const reading = cleanText(await convert(text).catch(() => ''));
      const isUsable = fitsField(reading) && reading !== text;
      if (isLatest()) {
        onSuggestion({ madeFor: text, text: isUsable ? reading : '' });
      }
    },
  );
}
