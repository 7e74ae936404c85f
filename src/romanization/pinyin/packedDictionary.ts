/** The shape of assets/pinyin/dictionary.json. */
export interface PackedDictionary {
  /** Traditional characters, and the simplified ones they are filed under. */
  sharedForms: Record<string, string>;
  /**
   * One string for each first character: its rarity from 0 to 9, its marks and
   * its reading, then the rest of each word it begins, in sorted order. A word
   * spells out only the syllables that differ from its characters' own.
   * `"银": "5yín 子,,zi 行,,háng"` holds 银 yín, 银子 yín zi and 银行 yín háng.
   */
  words: Record<string, string>;
  /** Characters that begin no headword, by reading. */
  otherCharacters: Record<string, string>;
}

/** In the order in which they follow a word's characters. */
export const MARK = { rare: '?', verb: '!', syllable: ',', word: ' ' } as const;
