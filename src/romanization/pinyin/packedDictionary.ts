/**
 * The shape of assets/pinyin/dictionary.json. It is a few long strings because
 * they load several times faster than objects with the same content.
 */
export interface PackedDictionary {
  /** Each traditional character, then the form it is filed under: `們,们個,个`. */
  simplifiedForms: string;
  /**
   * Sorted lines, one for each first character: the character, then the rest of
   * each word that it begins. After each come its details: a rarity digit, the
   * letters of its classes, and its syllables. A word spells out only those that
   * differ from its characters' own, so `银5n,yín 牌7n 行4n,,háng` holds 银 yín,
   * 银牌 yín pái and 银行 yín háng.
   *
   * Other readings follow with their cues, as in `还1d,hái;before/钱/书,huán`,
   * and then Taiwan's details where they differ, as in `期4n,qī|4n,qí`.
   */
  words: string[];
  /** Characters that begin no headword, after their reading: ` qiū,㐀 tiàn,㐁`. */
  otherCharacters: string;
}

export const MARK = {
  field: ' ',
  part: ',',
  choice: ';',
  cue: '/',
  taiwan: '|',
} as const;

export const HIGHEST_RARITY = 9;
