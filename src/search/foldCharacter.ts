import { COMMON_HAN } from '@/phrasebook/han';

import { CHARACTER_FOLDS } from './characterFolds';
import { foldHan } from './hanForms';
import { HANGUL_KEYSTROKES } from './hangul';
import { foldKana } from './kana';

/**
 * Invisible characters, controls that are not spaces, and the Arabic
 * vowel forms that would decompose to a space and a mark.
 */
const UNSEEN =
  /[\p{Default_Ignorable_Code_Point}\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\ufc5e-\ufc63\ufe70-\ufe7f]/gu;

/** Decomposed pairs whose mark is no accent. A spacing mark gains a space. */
const MARKED_PAIRS = new Map([
  ['и\u0306', 'й'],
  ['і\u0308', 'ї'],
  [' \u0301', "'"],
  [' \u3099', '\u3099'],
  [' \u309a', '\u309a'],
]);
const MARKED_PAIR = new RegExp([...MARKED_PAIRS.keys()].join('|'), 'g');

/** The marks of those pairs, in all their forms. They change what they follow. */
export const JOINING_MARK = /[\u0301\u0306\u0308\u3099-\u309c\uff9e\uff9f]/;

/**
 * Accents and stress marks, Arabic vowel marks and tatweel, and the nukta.
 * Not `\p{M}`: that also holds the vowels of Hindi and Thai.
 */
const IGNORED_MARKS =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\ufe20-\ufe2f\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u093c]/g;

const FOLDS = new Map([...CHARACTER_FOLDS, ...HANGUL_KEYSTROKES]);
const SPACE = /[\s\x85]/g;
const ONE_COMMON_HAN = new RegExp(`^[${COMMON_HAN}]$`);
/** Radicals and compatibility forms decompose to one of these. */
const ANY_HAN = new RegExp(
  `[${COMMON_HAN}]|[\ud840-\ud8bf][\udc00-\udfff]`,
  'g',
);

/** What a character, with any joining mark after it, is searched as. */
export function foldCharacter(character: string): string {
  // A Chinese collection has thousands, and nothing below would change them.
  if (ONE_COMMON_HAN.test(character)) return foldHan(character);

  const parts = character
    .replace(UNSEEN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKED_PAIR, pair => MARKED_PAIRS.get(pair) ?? pair)
    .replace(IGNORED_MARKS, '')
    .replace(SPACE, ' ')
    .replace(ANY_HAN, foldHan);
  return foldKana([...parts].map(part => FOLDS.get(part) ?? part).join(''));
}
