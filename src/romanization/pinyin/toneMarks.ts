const COMBINING_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300', ''];

// The mark goes on a or e, on the o of ou, else on the last vowel. A syllable
// without a vowel (m2, ng3) carries it on its nasal.
const MARKED_LETTER = /[aeê]|o(?=u)|[iouü](?![aeiou])|^[mn](?=g?$)/;

/** Turns CC-CEDICT's `Lu:4` into `lǜ`. */
export function withToneMark(numbered: string): string {
  const mark = COMBINING_MARKS[Number(numbered.slice(-1)) - 1];
  if (mark === undefined) throw new Error(`No tone in "${numbered}"`);
  return numbered
    .slice(0, -1)
    .toLowerCase()
    .replace('u:', 'ü')
    .replace(MARKED_LETTER, letter => letter + mark)
    .normalize('NFC');
}
