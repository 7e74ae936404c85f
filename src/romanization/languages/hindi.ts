import { respell, swapLetters, type Respelling } from '../respell';
import type { ScriptRule } from '../ScriptRule';
import { spellHindiAsSaid } from './hindiSounds';

// As ICU writes them, less the marks that tidying drops.
// prettier-ignore
const LETTERS = {
  क: 'ka', ख: 'kha', ग: 'ga', घ: 'gha', ङ: 'na',
  च: 'ca', छ: 'cha', ज: 'ja', झ: 'jha', ञ: 'na',
  ट: 'ta', ठ: 'tha', ड: 'da', ढ: 'dha', ण: 'na',
  त: 'ta', थ: 'tha', द: 'da', ध: 'dha', न: 'na',
  प: 'pa', फ: 'pha', ब: 'ba', भ: 'bha', म: 'ma',
  य: 'ya', र: 'ra', ल: 'la', ळ: 'la', व: 'va',
  श: 'sha', ष: 'sha', स: 'sa', ह: 'ha',
  अ: 'a', आ: 'ā', इ: 'i', ई: 'ī', उ: 'u', ऊ: 'ū', ऋ: 'ri', ऌ: 'l',
  ऍ: 'e', ऎ: 'e', ए: 'e', ऐ: 'ai', ऑ: 'o', ऒ: 'o', ओ: 'o', औ: 'au',
  // A vowel sign or a virama, which replaces the a before it.
  'ा': '<ā', 'ि': '<i', 'ी': '<ī', 'ु': '<u', 'ू': '<ū', 'ृ': '<ri', 'ॅ': '<e',
  'ॆ': '<e', 'े': '<e', 'ै': '<ai', 'ॉ': '<o', 'ॊ': '<o', 'ो': '<o', 'ौ': '<au',
  'ॄ': '<rī', '्': '<',
};

/** The letters that a nukta changes. */
const WITH_NUKTA: Respelling[] = [
  [/क\u093c/g, 'qa'],
  [/ग\u093c/g, 'gha'],
  [/ज\u093c/g, 'za'],
  [/ड\u093c/g, 'ra'],
  [/ढ\u093c/g, 'rha'],
  [/फ\u093c/g, 'fa'],
  [/\u093c/g, ''],
];

/** For decomposed letters. Only ā, ī and ū keep a mark: e and o are always long. */
const PLAIN_LETTERS: Respelling[] = [
  [/c/g, 'ch'],
  [/s[\u0301\u0323]/g, 'sh'],
  [/r\u0325/g, 'ri'],
  [/g\u0307/g, 'gh'],
  // A letter left in Devanagari stays, so that the reading is dropped.
  [/(?<![aiu])\u0304|[^a-z\u0304ऄ-हॠॡ]/g, ''],
];

const WORD = /([\u0900-\u0963]+)/g;

export const HINDI: ScriptRule = {
  word: WORD,
  prepare: text => text.replace(WORD, spellHindiAsSaid),
  transformId: 'Devanagari-Latin',
  builtIn: word =>
    swapLetters(respell(word, WITH_NUKTA), LETTERS).replace(/a?</g, ''),
  tidy: spelled => respell(spelled.normalize('NFD'), PLAIN_LETTERS).normalize(),
};
