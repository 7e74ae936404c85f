import type { ListedPhrase } from '@/stores/listedPhrase';

type Rows = ArrayLike<ListedPhrase>;

/**
 * Row positions, from measured heights where a row has been drawn and guesses
 * elsewhere. Without them, a list can't scroll to a row it has never drawn.
 */
export function createRowLayout(guessHeight: (row: ListedPhrase) => number) {
  const measured = new Map<ListedPhrase, number>();
  let laidOut: Rows | null = null;
  let offsets = new Float64Array(0);

  function layOut(rows: Rows) {
    laidOut = rows;
    offsets = new Float64Array(rows.length + 1);
    for (let index = 0, offset = 0; index < rows.length; index++) {
      const row = rows[index]!;
      offset += measured.get(row) ?? guessHeight(row);
      offsets[index + 1] = offset;
    }
  }

  return {
    getItemLayout(rows: Rows | null | undefined, index: number) {
      if (rows && rows !== laidOut) layOut(rows);
      const offset = offsets[index] ?? 0;
      return { index, offset, length: (offsets[index + 1] ?? offset) - offset };
    },

    recordHeight(row: ListedPhrase, height: number) {
      // A browser measures zero while another screen covers the list.
      if (height === 0 || height === measured.get(row)) return;
      measured.set(row, height);
      laidOut = null;
    },
  };
}
