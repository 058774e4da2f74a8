import fc from 'fast-check';

import { SEEDED } from '../test/builders';
import { mediaPath } from './names';

const id = '0b0e6a52-7c1d-4c55-9d0e-3f6a1b2c4d5e';
const pathFor = (title) => mediaPath({ id, kind: 'photo', day: '2026-03-23', title });

it.each([
  ['First bath', 'first-bath-'],
  ['../../<b>&"', 'b-'],
  ['Zoë, Таня & 宝宝 👶🏽', 'zoë-таня-宝宝-'],
  ['❤️', ''],
])('names a photo titled %s with “%s”', (title, words) => {
  expect(pathFor(title)).toBe(`media/2026-03-23-${words}${id}.jpg`);
});

describe('the name made from any title', () => {
  const anyPath = fc.string({ unit: 'binary', maxLength: 200, size: 'max' }).map(pathFor);

  it('has no character that a disk or an address gives a meaning to', () => {
    const property = fc.property(anyPath, (path) => {
      expect(path).toMatch(/^media\/[^\s./\\:*?"<>|#%]+\.jpg$/);
    });

    fc.assert(property, SEEDED);
  });

  it('is short enough for any disk', () => {
    const property = fc.property(anyPath, (path) => {
      expect(Buffer.byteLength(path)).toBeLessThan(255);
    });

    fc.assert(property, SEEDED);
  });
});
