import { photosOn } from '../book/checkVolume';
import { pdfParts } from './pdfParts';

const pagesWith = (photoCounts) =>
  photoCounts.map((count, number) => ({ number, items: Array(count).fill({ kind: 'photo' }) }));

it('keeps a chapter of 100 photos in one file', () => {
  expect(pdfParts(pagesWith(Array(25).fill(4)))).toHaveLength(1);
});

describe('a chapter of 420 photos that ends with a letter', () => {
  const pages = pagesWith([0, ...Array(105).fill(4), 0]);

  it('is divided evenly', () => {
    const photoCounts = pdfParts(pages).map((part) => part.flatMap(photosOn).length);

    expect(photoCounts).toEqual([84, 84, 84, 84, 84]);
  });

  it('has every page once, in order', () => {
    expect(pdfParts(pages).flat()).toEqual(pages);
  });
});
