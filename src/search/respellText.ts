const CYRILLIC_TWINS: Record<string, string> = {
  a: '\u0430',
  e: '\u0435',
  i: '\u0456',
  o: '\u043e',
  y: '\u0443',
};

/** Stress is often written with a Latin á or ó, and Ukrainian і as Latin i. */
const respellCyrillic = (text: string) =>
  text.replace(
    /[aeioy](?:(?=[а-ї])|(?<=[а-ї].))/g,
    vowel => CYRILLIC_TWINS[vowel] ?? vowel,
  );

/** A candra vowel under an anusvara is drawn like a chandrabindu. */
const respellDevanagari = (text: string) =>
  text
    .replaceAll('\u0945\u0902', '\u0902')
    .replaceAll('\u0949\u0902', '\u093e\u0902');

const THAI_REPEATED_MARK = /([\u0e31\u0e34-\u0e3a\u0e47-\u0e4d])\1+/g;
const THAI_TONE_THEN_VOWEL = /([\u0e48-\u0e4c])([\u0e31\u0e34-\u0e37])/g;
/** Folding has split sara am into nikhahit and sara aa. */
const THAI_SARA_AM_THEN_TONE = /(\u0e4d\u0e32?)([\u0e48-\u0e4b])/g;

/** Stacked marks look the same in any order, and so do เ twice and แ. */
const respellThai = (text: string) =>
  text
    .replace(THAI_REPEATED_MARK, '$1')
    .replace(THAI_TONE_THEN_VOWEL, '$2$1')
    .replace(THAI_SARA_AM_THEN_TONE, '$2$1')
    .replaceAll('\u0e40\u0e40', '\u0e41');

const RESPELLED_SCRIPT = /[\u0400-\u04ff\u0900-\u097f\u0e00-\u0e7f]/;

/** Folded text with sequences that only look right put right. */
export function respellText(folded: string): string {
  return RESPELLED_SCRIPT.test(folded)
    ? respellThai(respellDevanagari(respellCyrillic(folded)))
    : folded;
}
