/** The top of each row, and then the end of the last. */
export type Offsets = Float64Array;

export function heightAt(offsets: Offsets, index: number): number {
  return offsets[index + 1]! - offsets[index]!;
}

export function topAfterMove(offsets: Offsets, from: number, to: number) {
  return to > from ? offsets[to + 1]! - heightAt(offsets, from) : offsets[to]!;
}

/** Where a row lands whose top is at `top`: the place that it is nearest to. */
export function landingIndex(offsets: Offsets, from: number, top: number) {
  const topAt = (index: number) => topAfterMove(offsets, from, index);
  let [low, high] = [0, offsets.length - 2];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (top > (topAt(middle) + topAt(middle + 1)) / 2) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** How far a row moves from its place when the row at `from` lands at `to`. */
export function shiftOf(
  index: number,
  from: number,
  to: number,
  liftedHeight: number,
) {
  'worklet';
  if (index > from && index <= to) return -liftedHeight;
  return index < from && index >= to ? liftedHeight : 0;
}

const EDGE_WIDTH = 72;
// More than a held finger trembles.
const INTENT = 14;
// In points a second, at the very edge.
const SPEED = { first: 600, top: 6000, doublingMs: 900 };

/**
 * Scrolls once the finger has moved towards an edge and is near it, ever faster
 * while it stays. The returned function gives the distance for one frame.
 */
export function createEdgeScroll(viewportHeight: number, liftedAt: number) {
  const edge = Math.min(EDGE_WIDTH, viewportHeight / 4);
  let [highest, lowest] = [liftedAt, liftedAt];
  let heldMs = 0;

  return (fingerY: number, frameMs: number): number => {
    highest = Math.min(highest, fingerY);
    lowest = Math.max(lowest, fingerY);
    const intoTop = lowest - fingerY > INTENT ? edge - fingerY : 0;
    const intoBottom =
      fingerY - highest > INTENT ? fingerY - (viewportHeight - edge) : 0;
    const depth = Math.min(1, Math.max(intoTop, intoBottom) / edge);
    heldMs = depth > 0 ? heldMs + frameMs : 0;
    if (depth <= 0) return 0;

    const gathered = SPEED.first * 2 ** (heldMs / SPEED.doublingMs);
    const distance = (depth * Math.min(gathered, SPEED.top) * frameMs) / 1000;
    return intoTop > 0 ? -distance : distance;
  };
}
