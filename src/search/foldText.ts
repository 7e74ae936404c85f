import { storable } from '@/phrasebook/phraseText';

import { CHARACTER_FOLDS } from './characterFolds';
import { HANGUL_KEYSTROKES } from './hangul';
import { foldKana } from './kana';

/** Anything but printable ASCII, and the backtick, which is an apostrophe. */
const NEEDS_FULL_FOLD = /[^ -_a-~]/;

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

/**
 * Accents and stress marks, Arabic vowel marks and tatweel, and the nukta.
 * Not `\p{M}`: that also holds the vowels of Hindi and Thai.
 */
const IGNORED_MARKS =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\ufe20-\ufe2f\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u093c]/g;

const FOLDS = new Map([...CHARACTER_FOLDS, ...HANGUL_KEYSTROKES]);
const FOLDABLE = new RegExp(`[${[...FOLDS.keys()].join('')}]`, 'g');

/** Every run of spaces but a single plain one, which needs no replacing. */
const ODD_SPACING = /[\s\x85]{2,}|[^\S ]|\x85/g;

function foldCharacters(text: string): string {
  const letters = storable(text)
    .replace(UNSEEN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKED_PAIR, pair => MARKED_PAIRS.get(pair) ?? pair)
    .replace(IGNORED_MARKS, '')
    .replace(FOLDABLE, character => FOLDS.get(character) ?? character);
  return foldKana(letters);
}

/**
 * The form in which queries and phrases are compared: one line, trimmed.
 * No character's fold depends on its neighbours, so the fold of a piece is
 * always a piece of the fold. Rules that need context belong in `respellText`.
 */
export function foldText(text: string): string {
  const folded = NEEDS_FULL_FOLD.test(text)
    ? foldCharacters(text)
    : text.toLowerCase();
  return folded.replace(ODD_SPACING, ' ').trim();
}
