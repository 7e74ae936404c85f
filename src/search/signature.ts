import { GAP } from './characterClasses';

/**
 * Which letters a text holds, and which follow each other, hashed into bits.
 * A field that lacks one of a query's bits cannot match, and is never scanned.
 */
export interface Signature {
  readonly letters: number;
  readonly pairs: number;
  readonly morePairs: number;
}

const IS_GAP = new RegExp(`[${GAP}]`);
const NO_LETTER = -1;

/** The hash of each UTF-16 unit that has been met. */
const knownHashes = new Array<number | undefined>(0x10000);

/**
 * From the lowest bit: five that tell a to z apart, nine mixed ones, and one
 * for other scripts, so that a query in one skips the English at once.
 */
function hashOf(unit: number): number {
  if (IS_GAP.test(String.fromCharCode(unit))) return NO_LETTER;
  const mixed = Math.imul(unit, 0x9e3779b1) >>> 23;
  return (unit & 31) | (mixed << 5) | (Number(unit > 0x7f) << 14);
}

/** Spaces and punctuation are passed over, since a match may pass over them. */
export function signatureOf(folded: string): Signature {
  let letters = 0;
  let pairs = 0;
  let morePairs = 0;
  let previous = NO_LETTER;
  for (let at = 0, end = folded.length; at < end; at++) {
    const unit = folded.charCodeAt(at);
    const hash = (knownHashes[unit] ??= hashOf(unit));
    if (hash === NO_LETTER) continue;
    // A shift reads only the low five bits of its count.
    letters |= (1 << hash) | (hash >> 14);
    if (previous !== NO_LETTER) {
      const pair = (previous >> 8) + hash;
      if (pair & 32) pairs |= 1 << pair;
      else morePairs |= 1 << pair;
    }
    previous = hash;
  }
  return { letters, pairs, morePairs };
}

function combined(
  signatures: Signature[],
  combine: (a: number, b: number) => number,
): Signature {
  return signatures.reduce((a, b) => ({
    letters: combine(a.letters, b.letters),
    pairs: combine(a.pairs, b.pairs),
    morePairs: combine(a.morePairs, b.morePairs),
  }));
}

export const bitsOfAny = (signatures: Signature[]) =>
  combined(signatures, (a, b) => a | b);

export const bitsOfAll = (signatures: Signature[]) =>
  combined(signatures, (a, b) => a & b);

export function hasPairs(field: Signature, needed: Signature): boolean {
  return (
    (needed.pairs & ~field.pairs) === 0 &&
    (needed.morePairs & ~field.morePairs) === 0
  );
}
