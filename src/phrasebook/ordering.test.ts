import { applyMove, moveBetweenPositions, sortIndexBetween } from './ordering';

const rows = [...'ABC'].map(id => ({ id }));

test.each([
  [null, null, 1],
  [null, -3, -4],
  [2.5, null, 3.5],
  [1, 2, 1.5],
  [0, 2e-6, 1e-6],
  [0, 1.9e-6, null],
  [4, 4, null],
])('between %s and %s lies %s', (above, below, sortIndex) => {
  expect(sortIndexBetween(above, below)).toBe(sortIndex);
});

test.each([
  [2, 0, { id: 'C', afterId: null }],
  [2, 1, { id: 'C', afterId: 'A' }],
  [0, 2, { id: 'A', afterId: 'C' }],
  [1, 1, null],
  [0, -1, null],
  [2, 3, null],
  [-1, 0, null],
])('from position %i to %i is the move %j', (from, to, move) => {
  expect(moveBetweenPositions(rows, from, to)).toEqual(move);
});

test.each([
  { id: 'gone', afterId: 'A' },
  { id: 'C', afterId: 'gone' },
  { id: 'C', afterId: 'C' },
])('the move %j changes nothing', move => {
  expect(applyMove(rows, move)).toEqual(rows);
});
