const COMBINING_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300', ''];

// The mark goes on a or e, on the o of ou, else on the last vowel. A syllable
// without a vowel (m2, ng3) carries it on its nasal.
const MARKED_LETTER = /[aeê]|o(?=u)|[iouü](?![aeiou])|^[mn](?=g?$)/i;

const markLetter = (syllable: string, mark: string) =>
  syllable.replace(MARKED_LETTER, letter => letter + mark).normalize('NFC');

/** Turns CC-CEDICT's `Lu:4` into `lǜ`. */
export function withToneMark(numbered: string): string {
  const mark = COMBINING_MARKS[Number(numbered.slice(-1)) - 1];
  if (mark === undefined) throw new Error(`No tone in "${numbered}"`);
  const syllable = numbered.slice(0, -1).toLowerCase().replace('u:', 'ü');
  return markLetter(syllable, mark);
}

/** Letters and a lone digit: not 302 or 2.5. */
const NUMBERED = /((?:u:|[a-zü])+)([0-5０-５])(?![.,:]?\p{Nd})/giu;

const INITIAL = '(?:[zcs]h|[b-df-hj-np-tw-z])';
const RIME =
  '(?:[iu]?ang|[iuü]?an|i?ong|i?ao|u?ai|[iu]?a|[ei]ng?|[uü]n|[eu]i|[iuü]?e|ou|iu|u?o|[iuü])r?';
/** A few syllables at most, which keeps the match quick and English out. */
const SYLLABLES = new RegExp(
  `^(?:(?=[aeo])${RIME}|${INITIAL}${RIME})(?:${INITIAL}${RIME}){0,3}$`,
  'i',
);
const LAST_RIME = new RegExp(`${RIME}$`, 'i');

/** A4 and E2 are a size and a gate; A1yi2 is an aunt. */
const CODE = /^[A-Z]\d(?!\p{L})/u;

/** Turns `Lv4 cha2` into `Lǜ chá`, and leaves all else as it is. */
export function markToneDigits(text: string): string {
  return text.replace(NUMBERED, (whole, typed: string, digit: string, at) => {
    const letters = typed
      .replace(/([jqxy])(?:v|u:)/gi, '$1u')
      .replace(/v|u:/g, 'ü')
      .replace(/V|U:/g, 'Ü');
    if (!SYLLABLES.test(letters) || CODE.test(text.slice(at, at + 3))) {
      return whole;
    }
    // Some write the neutral tone as 0.
    const mark = COMBINING_MARKS[Number(digit.normalize('NFKC')) - 1] ?? '';
    return letters.replace(LAST_RIME, rime => markLetter(rime, mark));
  });
}
