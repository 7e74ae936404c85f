import * as fc from 'fast-check';

import { createRowLayout } from './rowLayout';

test('rows touch, each as tall as it was last measured or else as guessed', () => {
  const height = fc.integer({ min: 1, max: 400 });
  const measurement = fc.tuple(fc.nat(), fc.oneof(height, fc.constant(0)));
  fc.assert(
    fc.property(
      fc.array(height, { minLength: 1 }),
      fc.array(measurement),
      (guesses, measurements) => {
        const rows = guesses.map(guess => ({ guess, expected: guess }));
        const layout = createRowLayout(row => row.guess);
        for (const [place, measured] of measurements) {
          const row = rows[place % rows.length];
          layout.offsetsOf(rows);
          layout.recordHeight(row, measured);
          // Zero is what a hidden list reports.
          row.expected = measured || row.expected;
        }

        for (const order of [rows, rows.toReversed()]) {
          let offset = 0;
          const ends = order.map(({ expected }) => (offset += expected));
          expect([...layout.offsetsOf(order)]).toEqual([0, ...ends]);
        }
      },
    ),
    { seed: 1 },
  );
});
