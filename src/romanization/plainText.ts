/** Zero-width characters, direction marks, fillers and the soft hyphen. */
const INVISIBLE =
  /[\u00ad\u034f\u061c\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff]/g;
/** After a symbol, a joiner belongs to an emoji. */
const STRAY_JOINER = /(?<![\u2190-\u2bff\udc00-\udfff\ufe0f])\u200d/g;
/** After kana or a kanji, a selector only picks a shape. */
const SHAPE_SELECTOR =
  /(?<=[\u3041-\u30ff\u3400-\u9fff])(?:[\ufe00-\ufe0f]|\udb40[\udd00-\uddef])/g;
/** Odd spaces, Arabic's joined shapes, and other widths. Not all of NFKC: ™ stays. */
const OTHER_SHAPES =
  /[\u00a0\u2000-\u200a\u202f\u3000\ufb50-\ufdff\ufe70-\ufefc\uff01-\uffef]+/g;

/** Arabic, Persian, Devanagari and Thai digits. */
const DIGITS = /[٠-٩۰-۹०-९๐-๙]/g;
const DIGIT_SETS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९๐๑๒๓๔๕๖๗๘๙';

/** Text in one form, however it was typed or pasted. */
export function plainText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(STRAY_JOINER, '')
    .replace(SHAPE_SELECTOR, '')
    .replace(OTHER_SHAPES, shapes => shapes.normalize('NFKC'))
    .replace(/゛/g, '\u3099')
    .replace(/゜/g, '\u309a')
    .replace(DIGITS, digit => String(DIGIT_SETS.indexOf(digit) % 10))
    .normalize();
}
