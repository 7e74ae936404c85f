import type { ListedPhrase } from '@/stores/listedPhrase';

import type { Offsets } from './dragging/dragRules';

type Rows = readonly ListedPhrase[];

export type RowLayout = ReturnType<typeof createRowLayout>;

/**
 * Row positions, from measured heights where a row has been drawn and guesses
 * elsewhere. Without them, a list can't scroll to a row it has never drawn.
 */
export function createRowLayout(guessHeight: (row: ListedPhrase) => number) {
  const measured = new WeakMap<ListedPhrase, number>();
  let laidOut: { rows: Rows; offsets: Offsets } | null = null;

  const heightOf = (row: ListedPhrase) => measured.get(row) ?? guessHeight(row);

  return {
    heightOf,

    offsetsOf(rows: Rows): Offsets {
      if (laidOut?.rows !== rows) {
        const offsets = new Float64Array(rows.length + 1);
        for (let index = 0; index < rows.length; index++) {
          offsets[index + 1] = offsets[index]! + heightOf(rows[index]!);
        }
        laidOut = { rows, offsets };
      }
      return laidOut.offsets;
    },

    /** Returns whether that moved anything. */
    recordHeight(row: ListedPhrase, height: number): boolean {
      // A browser measures zero while another screen covers the list.
      if (height === 0 || Math.abs(height - heightOf(row)) < 0.1) return false;
      measured.set(row, height);
      laidOut = null;
      return true;
    },
  };
}
