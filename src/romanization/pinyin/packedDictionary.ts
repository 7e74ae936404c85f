/**
 * The shape of assets/pinyin/dictionary.json. It is a few long strings because
 * they load several times faster than objects with the same content.
 */
export interface PackedDictionary {
  /** Each traditional character, then the form it is filed under: ` 們,们 個,个`. */
  sharedForms: string;
  /**
   * Sorted lines, one for each first character: the character, then the rest of
   * each word that it begins. After each come its details: a rarity digit unless
   * 0, a mark for a verb or a noun, and its syllables. A word spells out only
   * those that differ from its characters' own, so `银5,yín 牌 行1#,,háng` holds
   * 银 yín, 银牌 yín pái and the noun 银行 yín háng.
   */
  words: string[];
  /** Characters that begin no headword, after their reading: ` qiū,㐀 tiàn,㐁`. */
  otherCharacters: string;
}

export const MARK = { field: ' ', verb: '!', noun: '#', part: ',' } as const;

export const HIGHEST_RARITY = 9;
