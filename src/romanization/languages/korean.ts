import { respell, swapLetters, type Respelling } from '../respell';
import type { ScriptRule } from '../ScriptRule';
import { toLetters } from './hangul';
import { spellKoreanAsSaid } from './koreanSounds';

// prettier-ignore
const LETTERS = {
  ㄱ: 'g', ㄲ: 'kk', ㄴ: 'n', ㄷ: 'd', ㄸ: 'tt', ㄹ: 'l', ㅁ: 'm', ㅂ: 'b',
  ㅃ: 'pp', ㅅ: 's', ㅆ: 'ss', ㅇ: '', ㅈ: 'j', ㅉ: 'jj', ㅊ: 'ch', ㅋ: 'k',
  ㅌ: 't', ㅍ: 'p', ㅎ: 'h',
  ㅏ: 'a', ㅐ: 'ae', ㅑ: 'ya', ㅒ: 'yae', ㅓ: 'eo', ㅔ: 'e', ㅕ: 'yeo',
  ㅖ: 'ye', ㅗ: 'o', ㅘ: 'wa', ㅙ: 'wae', ㅚ: 'oe', ㅛ: 'yo', ㅜ: 'u',
  ㅝ: 'wo', ㅞ: 'we', ㅟ: 'wi', ㅠ: 'yu', ㅡ: 'eu', ㅢ: 'ui', ㅣ: 'i',
};

/** ICU spells a letter one way. The Revised Romanization asks if a vowel follows. */
const BY_POSITION: Respelling[] = [
  [/-/g, ''],
  [/(?<!n)g(?![aeiouwy])/g, 'k'],
  [/d(?![aeiouwy])/g, 't'],
  [/b(?![aeiouwy])/g, 'p'],
  [/(?<!l)l(?=[aeiouwy])/g, 'r'],
];

export const KOREAN: ScriptRule = {
  // With the lone letters of ㅋㅋ, and of a syllable that is half typed.
  word: /([가-힣ㄱ-ㅣ]+)/,
  prepare: spellKoreanAsSaid,
  transformId: 'Hangul-Latin',
  builtIn: word => swapLetters(toLetters(word).replace(/ㅇ-/g, 'ng'), LETTERS),
  tidy: spelled => respell(spelled, BY_POSITION),
};
