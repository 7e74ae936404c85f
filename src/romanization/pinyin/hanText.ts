import { HAN } from '@/phrasebook/han';

// Second codes for ordinary characters: Kangxi radicals, which come from PDFs,
// and compatibility ideographs.
const LOOKALIKE = '[\\u2f00-\\u2fd5\\uf900-\\ufad9\\u{2f800}-\\u{2fa1d}]';
const ZERO_WIDTH =
  '[\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff]';
const VARIATION_SELECTOR = '[\\ufe00-\\ufe0f\\u{e0100}-\\u{e01ef}]';

const UNTIDY = new RegExp(
  `${LOOKALIKE}|${ZERO_WIDTH}|${VARIATION_SELECTOR}`,
  'u',
);
const LOOKALIKES = new RegExp(LOOKALIKE, 'gu');
// A selector after anything else belongs to an emoji, and stays.
const HIDDEN_BESIDE_HAN = new RegExp(
  `(?<=${HAN.source})(?:${ZERO_WIDTH}|${VARIATION_SELECTOR})+|${ZERO_WIDTH}+(?=${HAN.source})`,
  'gu',
);

/** Removes what pasted text hides in a word, and leaves other scripts alone. */
export function tidyHan(text: string): string {
  if (!UNTIDY.test(text)) return text;
  return text
    .replace(LOOKALIKES, character => character.normalize('NFKC'))
    .replace(HIDDEN_BESIDE_HAN, '');
}
