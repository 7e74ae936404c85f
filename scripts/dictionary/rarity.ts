import { HIGHEST_RARITY } from '@/romanization/pinyin/packedDictionary';

import type { DictEntry } from './cedict';
import { LISTED_CLASSES } from './classify';
import { isRare } from './senses';

/** Each step of rarity stands for this many times fewer uses. */
const STEP = 3.5;
// The corpus is formal writing, so it undercounts the words of conversation.
const LEAST_COUNT = { grammar: 10_000, everyday: 50, rare: 1 };

export function rarityOf(word: string, count: number, entries: DictEntry[]) {
  const isGrammar = word.length > 1 && LISTED_CLASSES.has(word);
  const isEveryday = entries.length === 0 || !entries.every(isRare);
  const least =
    LEAST_COUNT[isGrammar ? 'grammar' : isEveryday ? 'everyday' : 'rare'];
  const steps = Math.round(Math.log(Math.max(count, least)) / Math.log(STEP));
  return Math.max(0, HIGHEST_RARITY - steps);
}
