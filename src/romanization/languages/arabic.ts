import { respell, type Respelling } from '../respell';
import type { ScriptRule } from '../ScriptRule';

// Letters are escaped, since an editor would lay these lines out right to left.

/** Letters that ICU leaves or marks, as the plain ones that are said. */
const AS_SAID: Respelling[] = [
  // Tatweel, and the signs of Quranic recitation.
  [/[\u0640\u0610-\u061a\u06d6-\u06ed]/g, ''],
  // The Persian and Urdu kaf, yeh and heh.
  [/\u06a9/g, '\u0643'],
  [/[\u06cc\u06d2]/g, '\u064a'],
  [/[\u06be\u06c0\u06c1\u06d5]/g, '\u0647'],
  // Teh marbuta is t before a case ending.
  [/\u0629(?=[\u064b-\u0650])/g, '\u062a'],
  // Otherwise it is an alef, as are alef maksura, dagger alef and alef wasla.
  [/[\u0629\u0649\u0670\u0671]/g, '\u0627'],
  // The alef of Allah is not written, and that of a plural verb is not said.
  [/\u0644\u0644\u0647/g, '\u0644\u0644\u0627\u0647'],
  [/(?<=\u064f\u0648)\u0627(?![\u0621-\u0652])/g, ''],
  // A hamza leaves its seat. Where it has no vowel mark, the seat tells the vowel.
  [/\u0622/g, '\u0621\u0627'],
  [/[\u0625\u0626](?![\u064b-\u0652])/g, '\u0621\u0650'],
  [/\u0624(?![\u064b-\u0652])/g, '\u0621\u064f'],
  [/[\u0623-\u0626]/g, '\u0621'],
];

/** For ICU's letters, decomposed. A is an alef, until its sound is known. */
const PLAIN_LETTERS: Respelling[] = [
  [/a\u0323/g, 'A'],
  [/[ʾʿ]/g, "'"],
  // ICU takes every iy and uw for a long vowel, even in hiya and huwa.
  [/i\u0304/g, 'iy'],
  [/u\u0304/g, 'uw'],
  // A shadda doubles its consonant, which takes in the l of the article.
  [/[\u0304-\u036f]/g, ''],
  [/([tkdsgcz]h|[^aiuⁿ])([aiu]ⁿ?)?\u0303/g, '$1$1$2'],
  [/(?<=^(?:[wfbk][ai]?)?(?:Aa?|a))l(?=(.h?)\1)/, ''],
  // The alef of the ending -an is silent.
  [/A?aⁿA?/g, 'an'],
  [/ⁿ/g, 'n'],
  [/A+(?=[aiu])|(?<=[aiu])A+/g, ''],
  [/A+/g, 'a'],
  // Where no vowel follows, w and y are vowels. So is a hamza or an ain between consonants.
  [/(?:u|(?<=[^aiuw]))w(?![aiuw])/g, 'u'],
  [/(?:i|(?<=[^aiuy]))y(?![aiuy])/g, 'i'],
  [/(?<![aiu])'(?![aiu])/g, 'a'],
  [/^'|'$|\u0303/g, ''],
];

export const ARABIC: ScriptRule = {
  word: /([\u0621-\u065f\u0671-\u06d3]+)/,
  prepare: text => respell(text, AS_SAID),
  transformId: 'Arabic-Latin',
  tidy: spelled => respell(spelled.normalize('NFD'), PLAIN_LETTERS),
};
