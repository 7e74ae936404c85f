import { storable } from '@/phrasebook/phraseText';

import { foldCharacter, JOINING_MARK } from './foldCharacter';

/** Anything but printable ASCII; the backtick, an apostrophe; a run of spaces. */
const NEEDS_FULL_FOLD = /[^ -_a-~]| {2}/;

/**
 * The fold of each UTF-16 unit that has been met. Looking it up costs Hermes
 * far less than the regular expressions that worked it out.
 */
const knownFolds = new Array<string | undefined>(0x10000);

/** Folded text, and after it the fold of some more. */
export function extendFold(start: string, text: string): string {
  let folded = start;
  let isAfterSpace = start.endsWith(' ');
  for (let at = 0, end = text.length; at < end; at++) {
    const unit = text.charCodeAt(at);
    let piece = knownFolds[unit];
    if (piece === undefined) {
      const character = String.fromCodePoint(text.codePointAt(at) ?? unit);
      at += character.length - 1;
      if (JOINING_MARK.test(character)) {
        // Two units, since a space may lie between a kana and its voicing mark.
        folded =
          folded.slice(0, -2) + foldCharacter(folded.slice(-2) + character);
        isAfterSpace = folded.endsWith(' ');
        continue;
      }
      piece = foldCharacter(storable(character));
      const isSurrogate = unit >= 0xd800 && unit <= 0xdfff;
      if (!isSurrogate) knownFolds[unit] = piece;
    }
    if (piece === ' ') {
      if (!isAfterSpace) folded += piece;
      isAfterSpace = true;
    } else if (piece) {
      folded += piece;
      isAfterSpace = false;
    }
  }
  return folded;
}

/**
 * The form in which queries and phrases are compared: one line, with single
 * spaces. No letter's fold depends on its neighbours, so the fold of a piece is
 * always a piece of the fold. Rules that need context belong in `respellText`.
 */
export function foldText(text: string): string {
  return NEEDS_FULL_FOLD.test(text) ? extendFold('', text) : text.toLowerCase();
}
