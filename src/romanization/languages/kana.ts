import { joinWords } from '../joinWords';
import { swapLetters } from '../respell';
import type { ScriptRule } from '../ScriptRule';
import { resolveSmallTsu, toHepburn } from './romaji';

// prettier-ignore
const LETTERS = {
  ア: 'a', イ: 'i', ウ: 'u', エ: 'e', オ: 'o',
  カ: 'ka', キ: 'ki', ク: 'ku', ケ: 'ke', コ: 'ko',
  ガ: 'ga', ギ: 'gi', グ: 'gu', ゲ: 'ge', ゴ: 'go',
  サ: 'sa', シ: 'shi', ス: 'su', セ: 'se', ソ: 'so',
  ザ: 'za', ジ: 'ji', ズ: 'zu', ゼ: 'ze', ゾ: 'zo',
  タ: 'ta', チ: 'chi', ツ: 'tsu', テ: 'te', ト: 'to',
  ダ: 'da', ヂ: 'ji', ヅ: 'zu', デ: 'de', ド: 'do',
  ナ: 'na', ニ: 'ni', ヌ: 'nu', ネ: 'ne', ノ: 'no',
  ハ: 'ha', ヒ: 'hi', フ: 'fu', ヘ: 'he', ホ: 'ho',
  バ: 'ba', ビ: 'bi', ブ: 'bu', ベ: 'be', ボ: 'bo',
  パ: 'pa', ピ: 'pi', プ: 'pu', ペ: 'pe', ポ: 'po',
  マ: 'ma', ミ: 'mi', ム: 'mu', メ: 'me', モ: 'mo',
  ラ: 'ra', リ: 'ri', ル: 'ru', レ: 're', ロ: 'ro',
  ヤ: 'ya', ユ: 'yu', ヨ: 'yo', ワ: 'wa', ヰ: 'wi', ヱ: 'we', ヲ: 'wo',
  ヴ: 'vu', ン: "n'", ー: '\u0304',
  ァ: '~a', ィ: '~i', ゥ: '~u', ェ: '~e', ォ: '~o', ャ: '~ya', ュ: '~yu',
  ョ: '~yo', ヮ: '~wa', ヵ: '~ka', ヶ: '~ke', ッ: '~tsu',
};

/** No word starts with ん, ー or a small kana, so no particle stands before one. */
const WORD_MAY_START = '(?![んンーぁぃぅぇぉっゃゅょ])';

/** The particles that show without knowing where words end. */
const PARTICLE = new RegExp(
  `(${[
    'を',
    // After a foreign word or a pronoun.
    `(?<=[ァ-ヺA-Za-z]ー*)[はへ]${WORD_MAY_START}`,
    `(?<=[こそあ]れ|[こそ]こ|わたし|あなた)は${WORD_MAY_START}`,
    // Before a foreign word, a question word or ある.
    '(?<=[ぁ-のば-ん])は(?=[ァ-ヲ])',
    'は(?=どこ|いくら|いつ|だれ|なん[でじ]|ありま)',
  ].join('|')})`,
);
const PARTICLE_SOUNDS = { を: 'お', は: 'わ', へ: 'え' };
/** こんにちは, では. */
const CLOSING_HA = /(?<=[ぁ-のば-ん])は(?![ぁ-ヺー])/g;

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const toKatakana = (text: string) =>
  text.replace(/[ぁ-ゖゝゞ]/g, hiragana =>
    String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET),
  );

/** All in katakana, so that a change of script in a word hides no neighbour. */
function spellKanaAsSaid(text: string) {
  const pieces = text
    .split(PARTICLE)
    .map((piece, index) =>
      index % 2 === 1 ? swapLetters(piece, PARTICLE_SOUNDS) : piece,
    );
  return toKatakana(joinWords(pieces).replace(CLOSING_HA, 'わ'))
    .replace(/(.)ヽ/g, '$1$1')
    .replace(/(.)ヾ/g, '$1$1\u3099')
    .normalize();
}

export const KANA: ScriptRule = {
  word: /([ァ-ヺー]+)/,
  prepare: spellKanaAsSaid,
  transformId: 'Katakana-Latin',
  builtIn: word => swapLetters(word, LETTERS),
  tidy: spelled => resolveSmallTsu(toHepburn(spelled)),
};
