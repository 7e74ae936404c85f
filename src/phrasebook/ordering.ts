const SMALLEST_GAP = 1e-6;

/** Places a phrase straight after another, or first when `afterId` is null. */
export interface Move {
  id: string;
  afterId: string | null;
}

/**
 * The sort index for a row between two neighbours (null at an end of the list),
 * or null when they are so close that the collection needs renumbering.
 */
export function sortIndexBetween(
  above: number | null,
  below: number | null,
): number | null {
  if (above === null) return below === null ? 1 : below - 1;
  if (below === null) return above + 1;
  const midpoint = (above + below) / 2;
  const gap = Math.min(midpoint - above, below - midpoint);
  return gap < SMALLEST_GAP ? null : midpoint;
}

/** The move that takes a row to position `to`; null if it would go nowhere. */
export function moveBetweenPositions(
  rows: readonly { id: string }[],
  from: number,
  to: number,
): Move | null {
  const moved = rows[from];
  if (!moved || !rows[to] || from === to) return null;
  const above = rows[to > from ? to : to - 1];
  return { id: moved.id, afterId: above?.id ?? null };
}

/** A move that names a row no longer there changes nothing. */
export function applyMove<Row extends { id: string }>(
  rows: readonly Row[],
  { id, afterId }: Move,
): readonly Row[] {
  const moved = rows.find(row => row.id === id);
  const others = rows.filter(row => row !== moved);
  const above = others.findIndex(row => row.id === afterId);
  if (!moved || (afterId !== null && above === -1)) return rows;
  others.splice(above + 1, 0, moved);
  return others;
}
