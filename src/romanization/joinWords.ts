// Ranges compile much faster than \p{…} does: Latin with its marks, and kana.
const WORD_CHARACTER = '0-9A-Za-zÀ-ÖØ-öø-ɏ\\u0300-\\u036fḀ-ỿ\\u3041-\\u30ff';
const WANTS_SPACE_AFTER = new RegExp(`[${WORD_CHARACTER},!?]`);
const STARTS_WORD = new RegExp(`^[${WORD_CHARACTER}]`);

/** Joins pieces of text, with a space where two words would run together. */
export function joinWords(pieces: string[]): string {
  return pieces.reduce(
    (before, after) =>
      WANTS_SPACE_AFTER.test(before.slice(-1)) && STARTS_WORD.test(after)
        ? `${before} ${after}`
        : before + after,
    '',
  );
}
