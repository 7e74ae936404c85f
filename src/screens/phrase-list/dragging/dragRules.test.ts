import * as fc from 'fast-check';

import {
  createEdgeScroll,
  landingIndex,
  shiftOf,
  topAfterMove,
} from './dragRules';

const offsetsOf = heights => {
  let offset = 0;
  return Float64Array.from([0, ...heights.map(height => (offset += height))]);
};
const drag = fc
  .array(fc.integer({ min: 60, max: 700 }), { minLength: 1 })
  .chain(heights => fc.tuple(fc.constant(heights), fc.nat(heights.length - 1)));

test('a row lands in the place nearest to where it is held, whatever the heights', () => {
  fc.assert(
    fc.property(
      drag,
      fc.integer({ min: -500, max: 8000 }),
      ([heights, from], top) => {
        const offsets = offsetsOf(heights);
        const distanceTo = to =>
          Math.abs(topAfterMove(offsets, from, to) - top);
        expect(distanceTo(landingIndex(offsets, from, top))).toBe(
          Math.min(...heights.map((_, to) => distanceTo(to))),
        );
      },
    ),
    { seed: 1 },
  );
});

test('the rows make room exactly where the new order puts them', () => {
  fc.assert(
    fc.property(drag, fc.nat(), ([heights, from], place) => {
      const to = place % heights.length;
      const offsets = offsetsOf(heights);
      const order = [...heights.keys()]
        .toSpliced(from, 1)
        .toSpliced(to, 0, from);
      const shown = order.map(index =>
        index === from
          ? topAfterMove(offsets, from, to)
          : offsets[index] + shiftOf(index, from, to, heights[from]),
      );
      expect(shown).toEqual(
        [...offsetsOf(order.map(index => heights[index]))].slice(0, -1),
      );
    }),
    { seed: 1 },
  );
});

describe('scrolling, in a list 600 tall', () => {
  const frames = (liftedAt, places) => {
    const step = createEdgeScroll(600, liftedAt);
    return places.map(y => step(y, 100));
  };

  test.each([
    ['held still at the bottom', 590, [590, 593, 588, 595]],
    ['held still at the top', 10, [10, 6, 12, 4]],
    ['moving away from the edge that it is in', 595, [580, 560, 540]],
    ['in the middle', 300, [200, 400]],
  ])('does not start for a finger %s', (_, liftedAt, places) => {
    expect(frames(liftedAt, places)).toEqual(places.map(() => 0));
  });

  test('goes the way of the finger, gathers speed, and starts slowly again', () => {
    const [first, ...held] = frames(300, [...Array(30).fill(600), 300, 0]);
    expect(held.at(-3)).toBeGreaterThan(8 * first);
    expect(held.slice(-2)).toEqual([0, -first]);
  });
});
