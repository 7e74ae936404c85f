/** What a person types, and the lower-case characters that it stands for. */
type StandIns = Record<string, string>;

/** Letters that stay whole when accents are split off. */
const LATIN: StandIns = {
  a: 'ɐɑⱥ',
  b: 'ƀƃɓ',
  c: 'ƈȼɕ',
  d: 'đðƌȡɖɗ',
  e: 'ǝəɇɛ',
  f: 'ƒ',
  g: 'ǥɠɡɣ',
  h: 'ħɦⱨ',
  i: 'ıɨɩɪ',
  j: 'ȷɉɟʝ',
  k: 'ĸƙⱪ',
  l: 'łƚȴɫɬɭⱡ',
  m: 'ɱ',
  n: 'ŋƞȵɲɳ',
  o: 'øɔɵ',
  p: 'ƥᵽ',
  q: 'ɋʠ',
  r: 'ɍɼɽɾ',
  s: 'ȿʂ',
  t: 'ŧƫƭȶʈⱦ',
  u: 'ʉʊ',
  v: 'ʋⱱ',
  w: 'ƿⱳ',
  y: 'ƴɏ',
  z: 'ƶȥɀʐʑʒⱬ',
  ae: 'æ',
  hv: 'ƕ',
  oe: 'œ',
  oi: 'ƣ',
  ss: 'ß',
  th: 'þ',
};

/** Keyboards swap these for each other without asking. */
const PUNCTUATION: StandIns = {
  "'": '`‘’‚‛′‵ʹʻʼʽʾʿˈꞌ',
  '"': '“”„‟«»ʺ',
  '-': '‐‒–—―−',
  '/': '⁄',
  '~': '〜',
  // Arabic's own signs for numbers.
  '%': '\u066a',
  '.': '\u066b',
  ',': '\u066c',
};

/** Arabic, Persian, Devanagari and Thai digits. */
const DIGITS: StandIns = {
  0: '٠۰०๐',
  1: '١۱१๑',
  2: '٢۲२๒',
  3: '٣۳३๓',
  4: '٤۴४๔',
  5: '٥۵५๕',
  6: '٦۶६๖',
  7: '٧۷७๗',
  8: '٨۸८๘',
  9: '٩۹९๙',
};

const ARABIC: StandIns = {
  // Alef: with wasla, and with a wavy hamza above or below.
  '\u0627': '\u0671\u0672\u0673',
  // Kaf: Persian and swash.
  '\u0643': '\u06a9\u06aa',
  // Heh: teh marbuta, and the Persian and Urdu forms.
  '\u0647': '\u0629\u06be\u06c1\u06c3\u06d5',
  // Yeh: alef maksura, Persian and barree.
  '\u064a': '\u0649\u06cc\u06d2',
};

/** Chandrabindu is commonly typed as anusvara. */
const DEVANAGARI: StandIns = { '\u0902': '\u0901' };

/** Lower-casing picks a sigma by its place in the word, which a piece loses. */
const GREEK: StandIns = { σ: 'ς' };

export const CHARACTER_FOLDS: [character: string, folded: string][] = [
  LATIN,
  PUNCTUATION,
  DIGITS,
  ARABIC,
  DEVANAGARI,
  GREEK,
]
  .flatMap(standIns => Object.entries(standIns))
  .flatMap(([typed, characters]) =>
    [...characters].map((character): [string, string] => [character, typed]),
  );
