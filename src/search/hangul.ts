/** The keys of a two-set keyboard for finals U+11A8 to U+11C2, in order. */
const FINAL_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';
const FIRST_FINAL = 0x11a8;

/**
 * Compound vowels, and the two clusters that decompose to an initial instead
 * of a final when they stand alone.
 */
const COMPOUNDS =
  'ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ ㅀㄹㅎ ㅄㅂㅅ';

const jamoGroups = (list: string) => list.normalize('NFKD').split(' ');

/**
 * Decomposed jamo, and the keys that type them. Spelled as keys, a half-built
 * syllable is a prefix of what it becomes, even when its final moves on to
 * start the next one: 감샇 leads to 감사합니다.
 */
export const HANGUL_KEYSTROKES: [jamo: string, keys: string][] = [
  ...jamoGroups(FINAL_KEYS).map((keys, index): [string, string] => [
    String.fromCharCode(FIRST_FINAL + index),
    keys,
  ]),
  ...jamoGroups(COMPOUNDS).map((group): [string, string] => [
    group.charAt(0),
    group.slice(1),
  ]),
];
