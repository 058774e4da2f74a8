import fc from 'fast-check';

import { SEEDED } from '../test/builders';
import { cropPosition, focalPointAt, partKept } from './focalPoint';

const SQUARE = { width: 100, height: 100 };

it('keeps the top of an upright photo that is cut square', () => {
  expect(cropPosition({ width: 3000, height: 4000 }, SQUARE).y).toBe(0);
});

it('centres a crop on the focal point where there is room', () => {
  const photo = { width: 4000, height: 1000, focalPoint: { x: 0.275, y: 0.5 } };

  // The crop runs from 600 to 1600, and has 3000 to move in.
  expect(cropPosition(photo, SQUARE).x).toBe(0.2);
});

it('keeps any focal point inside any frame', () => {
  const side = fc.integer({ min: 40, max: 4096 });
  const size = fc.record({ width: side, height: side });
  const fraction = fc.nat(100).map((hundredths) => hundredths / 100);

  fc.assert(
    fc.property(size, size, fraction, (photo, frame, y) => {
      const { height } = partKept(photo, frame);
      const top = (1 - height) * cropPosition({ ...photo, focalPoint: { x: 0.5, y } }, frame).y;
      expect(y).toBeGreaterThan(top - 0.001);
      expect(y).toBeLessThan(top + height + 0.001);
    }),
    SEEDED,
  );
});

it('stops a point that is dragged off the photo at its edge', () => {
  expect(focalPointAt({ x: -0.2, y: 1.4 })).toEqual({ x: 0, y: 1 });
});
