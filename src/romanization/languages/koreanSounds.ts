import { respell, type Respelling } from '../respell';
import { toLetters, toSyllables } from './hangul';

// Every pattern here reads a word as `toLetters` spells it: in ㄱ-ㅇ, ㄱ closes
// one syllable and ㅇ opens the next. Tensing is left out, as the Revised
// Romanization leaves it out.

/** A pattern in which whole syllables may stand for their letters. */
const spelledOut = (pattern: string) => new RegExp(toLetters(pattern), 'g');

/** The passive suffix 히, and the forms of 하다 that no name ends in. */
const VERB_IN_H =
  'ㅎㅣ|혀|혔|했|합니|한다|할(?:까|게|래)|해(?:요|서|도|야)|하(?:다|게|고|기|지|는|니|세|시)';

/** Changes that depend on where the parts of a word meet. */
const AT_JOINTS: Respelling[] = [
  // A second part that starts with i or y gains an n: 깻잎, 한여름, 물약.
  [spelledOut('(?<=[ㄱ-ㅎ]-)(?=잎|여름|여울)ㅇ|(?<=알|물)(?=약)ㅇ'), 'ㄴ'],
  // After two syllables these are suffixes: 서울역 and 신문로, unlike 번역 and 신라.
  [spelledOut('(?<=-.+[ㄱ-ㅎ]-)(?=역|약)ㅇ'), 'ㄴ'],
  [spelledOut('(?<=-.+ㄴ-)(?=로|란|량|력|료|론|류)ㄹ'), 'ㄴ'],
  // In a verb a stop takes in the h after it: 잡혀, 못한. A noun keeps it: 묵호.
  [spelledOut(`(?<=[ㄱㄷㅂㅅㅈㅊㅌ]-)(?=${VERB_IN_H})ㅎ`), 'h'],
  [/(?<=ㅅ-)ㅎ(?=[ㅏㅐ])/g, 'h'],
  // A verb's ㄺ is l before an ending in ㄱ: 읽고, unlike 닭고기.
  [spelledOut('(?<=ㄹ)ㄱ-(?<!닭|흙)(?=ㄱ)'), '-'],
];

/** A Latin h is one that `AT_JOINTS` found in a verb. */
const WITH_H: Respelling[] = [
  [/[ㄷㅅㅈㅊㅌ]-h(?=[ㅣㅕ])|ㅈ-h|ㅎ-ㅈ/g, '-ㅊ'],
  [/ㄱ-h|ㅎ-ㄱ/g, '-ㅋ'],
  [/[ㄷㅅㅊㅌ]-h|ㅎ-ㄷ/g, '-ㅌ'],
  [/ㅂ-h/g, '-ㅍ'],
  [/(?<=[ㄴㄹ])ㅎ-|ㅎ-(?=[ㅅㅇ])/g, '-'],
];

/** Before a particle or an ending, a final opens the next syllable as written. */
const BEFORE_ENDING: Respelling[] = [
  [/ㄷ-ㅇ(?=[ㅣㅕ])/g, '-ㅈ'],
  [/ㅌ-ㅇ(?=[ㅣㅕ])/g, '-ㅊ'],
  [/([ㄱ-ㅆㅈ-ㅎ])-ㅇ(?=[ㅡㅣㅔㅢㅕㅖㅛ]|[ㅏㅓ]ㅆ?-)/g, '-$1'],
];

/** Anywhere else it is one of seven sounds. */
const CLOSING: Respelling[] = [
  [/(?<=ㅂㅏ)ㄹㅂ-/g, 'ㅂ-'],
  [/ㄹ([ㄱㅁㅍ])-/g, '$1-'],
  [/([ㄱㄴㄹㅂ])[ㅂㅅㅈㅌ]-/g, '$1-'],
  [/[ㄲㅋ]-/g, 'ㄱ-'],
  [/[ㅅㅆㅈㅊㅌㅎ]-/g, 'ㄷ-'],
  [/ㅍ-/g, 'ㅂ-'],
  [/([ㄱ-ㅂ])-ㅇ/g, '-$1'],
];

const ASSIMILATION: Respelling[] = [
  [/ㄴ-ㄹ|ㄹ-ㄴ/g, 'ㄹ-ㄹ'],
  [/([ㄱㄷㅁㅂㅇ])-ㄹ/g, '$1-ㄴ'],
  [/ㄱ-(?=[ㄴㅁ])/g, 'ㅇ-'],
  [/ㄷ-(?=[ㄴㅁ])/g, 'ㄴ-'],
  [/ㅂ-(?=[ㄴㅁ])/g, 'ㅁ-'],
];

const SOUND_CHANGES = [
  ...AT_JOINTS,
  ...WITH_H,
  ...BEFORE_ENDING,
  ...CLOSING,
  ...ASSIMILATION,
];

/** Respells each word in Hangul as it is said: 종로 becomes 종노. */
export function spellKoreanAsSaid(text: string): string {
  return text.replace(/[가-힣]+/g, word =>
    toSyllables(respell(toLetters(word), SOUND_CHANGES)),
  );
}
