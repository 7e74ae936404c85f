// Contents of regular-expression classes, for folded text. They are plain
// ranges because a query's pattern repeats them between all its letters.

/** Fills the place of a character that a respelling drops. No fold holds it. */
export const PADDING = '\0';

/** Not % _ * or \, which people type to find those very signs. */
export const PUNCTUATION =
  PADDING +
  '!-#&-),-/:;?@[\\]{}~¡§¶·¿' +
  '\u060c\u061b\u061f\u06d4\u0964\u0965\u0970\u0e4f\u0e5a\u0e5b' +
  '\u2010-\u2027\u2039-\u205e\u3001-\u3003\u3008-\u301f\u30a0\u30fb';

/** What may lie between two letters of a match. */
export const GAP = ` ${PUNCTUATION}`;

/**
 * Digits, and the letters of scripts that put spaces between their words. The
 * rest (Han, kana, Hangul, Thai, signs) can start or end a word anywhere.
 */
export const SPACED =
  '0-9A-Za-z\u0100-\u05ff\u0620-\u06d3\u0900-\u0963\u0971-\u0dff';
