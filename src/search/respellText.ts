import { PADDING } from './characterClasses';

/** 1,500 and 1.500.000,25 and 1 500, and India's 1,50,000. Not 0.500. */
const GROUPED_NUMBER =
  /[1-9](?<!\d[.,]?.)\d{0,2}(?:(?:,\d\d)+(?=,))?([,.' ])\d{3}(?:\1\d{3})*(?!\d)/g;

const respellNumbers = (text: string) =>
  text.replace(GROUPED_NUMBER, number => number.replace(/\D/g, PADDING));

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
    .replaceAll('\u0945\u0902', `\u0902${PADDING}`)
    .replaceAll('\u0949\u0902', '\u093e\u0902');

/** Folding has split sara am into nikhahit and sara aa. */
const THAI_SARA_AM_THEN_TONE = /(\u0e4d\u0e32)([\u0e48-\u0e4b]+)/g;
const THAI_STACK = /[\u0e31\u0e34-\u0e3a\u0e47-\u0e4d]{2,}/g;

const inStackOrder = (marks: string) =>
  [...new Set(marks)].sort().join('').padEnd(marks.length, PADDING);

/** Stacked marks look the same in any order, and so do เ twice and แ. */
const respellThai = (text: string) =>
  text
    .replace(THAI_SARA_AM_THEN_TONE, '$2$1')
    .replace(THAI_STACK, inStackOrder)
    .replaceAll('\u0e40\u0e40', `\u0e41${PADDING}`);

const MAY_BE_RESPELLED = /[\d\u0400-\u04ff\u0900-\u097f\u0e00-\u0e7f]/;

/**
 * Folded text with sequences that only look right put right, and without
 * thousands separators. Every character keeps its place, for the marks.
 */
export function respellText(folded: string): string {
  return MAY_BE_RESPELLED.test(folded)
    ? respellThai(respellDevanagari(respellCyrillic(respellNumbers(folded))))
    : folded;
}
