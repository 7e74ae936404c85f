/**
 * A character, or the two of a flag, and all that is drawn as one with it:
 * 1. marks, skin tones, joiners, following Thai vowels and the rest of a
 *    Hangul syllable;
 * 2. a letter after a virama, a leading Thai vowel or a Hangul initial;
 * 3. the next emoji of a sequence;
 * 4. the rest of an Arabic word, since letters join and ligatures span them.
 */
const CLUSTER =
  /(?:\r\n|\p{Regional_Indicator}{2}|[^])(?:[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}\u200d\u309b\u309c\u0e30\u0e32\u0e33\u0e45\u1160-\u11ff]|(?<=[\u094d\u09cd][\p{Mn}\u200d]*|[\u0e40-\u0e44\u1100-\u115f])[\u0904-\u0939\u0958-\u095f\u0978-\u097f\u0995-\u09df\u0e01-\u0e2e\u0e40-\u0e44\u1100-\u115f\uac00-\ud7a3]|(?<=\u200d)\p{Extended_Pictographic}|(?<=[\u0620-\u065f\u066e-\u06d3\u06d5-\u06ef\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc][\u0300-\u036f\u0610-\u061a\u00ad\u061c\u200b-\u200f\u2060]*)[\u0620-\u064a\u066e-\u06d3\u06d5\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc])*/gu;

/** The pieces of a text that a change of style must not cut. */
export function clustersOf(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}
