import { breathAfter } from './breathing';

it.each([
  [0, 'in', 4000],
  [3999, 'in', 1],
  [4000, 'out', 6000],
  [10_000, 'in', 4000],
  [-500, 'in', 4000],
])('after %i ms breathes %s for another %i ms', (elapsed, direction, remainingMs) => {
  expect(breathAfter(elapsed)).toEqual({ direction, remainingMs });
});
