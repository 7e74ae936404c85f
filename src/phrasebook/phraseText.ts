export const MAX_CHARACTERS = 500;

// With the u flag, the surrogate range matches only halves that lack a partner.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
const FOREIGN_LINE_END = /\r\n?|\u0085/g;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Typed or pasted text as it is stored. Text with nothing to see is empty. */
export function cleanText(typed: string): string {
  const text = typed
    .replace(UNSTORABLE, '')
    .replace(FOREIGN_LINE_END, '\n')
    .trim();
  return VISIBLE.test(text) ? text : '';
}

/** Counts code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}

export function isTooLong(text: string): boolean {
  return countCharacters(text) > MAX_CHARACTERS;
}

/** Whether clean text could stand in a required field. */
export function fitsField(text: string): boolean {
  return text !== '' && !isTooLong(text);
}
