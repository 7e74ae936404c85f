import { COMMON_HAN } from '@/phrasebook/han';

// Japanese and Chinese keyboards leave their unfinished work at the end of the
// field. Reading it keeps a row listed until the character is complete.

const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎ';
const LARGE_KANA = 'あいうえおつやゆよわ';
const ENDS_IN_TWO_KANA = /[ぁ-ゖ]{2}$/;

/** The kana that a rōmaji keyboard can make from each first letter. */
const KANA_BY_LETTER: Record<string, string> = {
  b: 'ばびぶべぼ',
  c: 'ち',
  d: 'だぢづでど',
  f: 'ふ',
  g: 'がぎぐげご',
  h: 'はひふへほ',
  j: 'じ',
  k: 'かきくけこ',
  l: SMALL_KANA,
  m: 'まみむめも',
  n: 'なにぬねのん',
  p: 'ぱぴぷぺぽ',
  r: 'らりるれろ',
  s: 'さしすせそ',
  t: 'たちつてと',
  v: 'ゔ',
  w: 'わをう',
  x: SMALL_KANA,
  y: 'やゆよ',
  z: 'ざじずぜぞ',
};

/** One consonant, or the two that start kya, shi, chi and tsu. */
const PENDING_ROMAJI = new RegExp(`^(.*[ぁ-ゖー${COMMON_HAN}])([a-z])[hsy]?$`);
const PENDING_PINYIN = new RegExp(`^(.*[${COMMON_HAN}])([a-z][a-z' ]*)$`);

interface UnfinishedKana {
  /** The part of the query that will stay. */
  stem: string;
  /** The kana that the rest may turn into. */
  next: string;
}

/** A flick keyboard types つ first and shrinks it to っ with the next tap. */
function beforeShrinking(query: string): UnfinishedKana | null {
  const small = SMALL_KANA[LARGE_KANA.indexOf(query.slice(-1))];
  if (small === undefined || !ENDS_IN_TWO_KANA.test(query)) return null;
  return { stem: query.slice(0, -1), next: small };
}

/** ありg, on the way to ありが. A doubled consonant becomes っ. */
function beforeNextKana(query: string): UnfinishedKana | null {
  const [, stem, letter = ''] = PENDING_ROMAJI.exec(query) ?? [];
  const kana = KANA_BY_LETTER[letter];
  if (stem === undefined || kana === undefined) return null;
  return { stem, next: `${kana}っ` };
}

export function unfinishedKana(query: string): UnfinishedKana | null {
  return beforeShrinking(query) ?? beforeNextKana(query);
}

/** 你hao, on the way to 你好. */
export function unfinishedHanzi(
  query: string,
): { stem: string; pinyin: string } | null {
  const [, stem, pinyin] = PENDING_PINYIN.exec(query) ?? [];
  return stem === undefined || pinyin === undefined ? null : { stem, pinyin };
}
