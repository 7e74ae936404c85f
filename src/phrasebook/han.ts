/** For use inside `[…]`: the ideographs that keyboards offer unasked. */
export const COMMON_HAN = '\u3400-\u4dbf\u4e00-\u9fff';

/**
 * Those, 〇 and the rarer blocks, which need the `u` flag. Ranges compile much
 * faster than \p{…} does.
 */
const HAN_RANGES = `〇${COMMON_HAN}\\uf900-\\ufad9\\u{20000}-\\u{3ffff}`;

/** Matches one Han character, anywhere in a text. */
export const HAN = new RegExp(`[${HAN_RANGES}]`, 'u');
