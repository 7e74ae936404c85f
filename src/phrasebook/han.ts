/**
 * 〇 and the blocks of ideographs, for use inside `[…]` with the `u` flag.
 * Ranges compile much faster than \p{…} does.
 */
export const HAN_RANGES =
  '〇\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufad9\\u{20000}-\\u{3ffff}';

/** Matches one Han character, anywhere in a text. */
export const HAN = new RegExp(`[${HAN_RANGES}]`, 'u');
