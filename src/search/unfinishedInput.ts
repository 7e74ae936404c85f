import { joinSyllables } from './joinSyllables';
import type { KeyTest } from './searchKey';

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
const PENDING_ROMAJI = /^(.*[ぁ-ゖー一-鿿])([a-z])[hsy]?$/;
const PENDING_PINYIN = /^(.*[一-鿿])([a-z][a-z' ]*)$/;

function textContinues(
  stem: string,
  isNext: (next: string) => boolean,
): KeyTest {
  return ({ text }) => {
    let at = text.indexOf(stem);
    while (at !== -1 && !isNext(text.charAt(at + stem.length))) {
      at = text.indexOf(stem, at + 1);
    }
    return at !== -1;
  };
}

/** A flick keyboard types つ first and shrinks it to っ with the next tap. */
function beforeShrinking(query: string): KeyTest | null {
  const small = SMALL_KANA[LARGE_KANA.indexOf(query.slice(-1))];
  if (small === undefined || !ENDS_IN_TWO_KANA.test(query)) return null;
  const shrunk = query.slice(0, -1) + small;
  return ({ text }) => text.includes(shrunk);
}

/** ありg, on the way to ありが. A doubled consonant becomes っ. */
function beforeNextKana(query: string): KeyTest | null {
  const [, stem, letter = ''] = PENDING_ROMAJI.exec(query) ?? [];
  const kana = KANA_BY_LETTER[letter];
  if (stem === undefined || kana === undefined) return null;
  const candidates = new Set(`${kana}っ`);
  return textContinues(stem, next => candidates.has(next));
}

/** 你hao, on the way to 你好. */
function beforeNextHanzi(query: string): KeyTest | null {
  const [, stem, letters] = PENDING_PINYIN.exec(query) ?? [];
  if (stem === undefined || letters === undefined) return null;
  const pinyin = joinSyllables(letters);
  const hasNextHanzi = textContinues(
    stem,
    next => next >= '一' && next <= '鿿',
  );
  return key => hasNextHanzi(key) && key.sounds.includes(pinyin);
}

/**
 * Japanese and Chinese keyboards leave their unfinished work at the end of the
 * field. These tests keep a row listed until the character is complete.
 */
export function unfinishedInputTests(query: string): KeyTest[] {
  return [beforeShrinking, beforeNextKana, beforeNextHanzi].flatMap(
    testFor => testFor(query) ?? [],
  );
}
