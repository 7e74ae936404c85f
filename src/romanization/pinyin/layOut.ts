import { ERHUA, type Word } from './Word';

const REPEAT_MARK = '々';

// Unicode counts # @ & as punctuation, but they begin a word.
const TAKES_NO_SPACE_BEFORE = /(?![#@&])[\s\p{P}~～]/u;
// Opening marks, joining marks, and full-width ones, which hold their own space.
const TAKES_NO_SPACE_AFTER =
  /[\s([{“‘«"'\-‐–—/\\_·・#@\u3001-\u3003\u3008-\u301f\ufe10-\ufe6b！（），－．／：；？［］｛｝～]/;

/** Writes syllables one space apart, and everything else as it came. */
export function layOut(words: Word[]): string {
  let line = '';
  let last: Word | undefined;
  for (const word of words) {
    const { text, reading } = word;
    if (!last) {
      line = reading || text;
    } else if (!last.reading) {
      const isSpaced = reading && !TAKES_NO_SPACE_AFTER.test(last.text);
      line += isSpaced ? ` ${reading}` : reading || text;
    } else if (reading) {
      line += reading === ERHUA ? reading : ` ${reading}`;
    } else if (text === REPEAT_MARK) {
      line += ` ${last.reading.split(' ').pop()}`;
      continue;
    } else {
      line += TAKES_NO_SPACE_BEFORE.test(text) ? text : ` ${text}`;
    }
    last = word;
  }
  return line;
}
