export const MAX_CHARACTERS = 500;

// Not the u flag: compiled down, it takes the letter before a lone half too.
const PAIR_OR_UNSTORABLE =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
const FOREIGN_LINE_END = /\r\n?|\u0085/g;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Drops NUL and halves of surrogate pairs, which don't survive SQLite. */
export function storable(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE, '$1');
}

/** Typed or pasted text as it is stored. Text with nothing to see is empty. */
export function cleanText(typed: string): string {
  const text = storable(typed).replace(FOREIGN_LINE_END, '\n').trim();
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
