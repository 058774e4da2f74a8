import { shelfLines } from './shelfLines';

const shelfOf = (ids) => [...ids].map((id) => ({ chapter: { id, part: 'firstYear' } }));

it.each([
  ['abcd', ['ab', 'cd']],
  ['abcde', ['a', 'bc', 'de']],
])('shelves the chapters %s as %j, with no gap', (ids, expected) => {
  const [, ...rows] = shelfLines(shelfOf(ids), false);

  expect(rows.map(({ chapters }) => chapters.map(({ chapter }) => chapter.id).join(''))).toEqual(
    expected,
  );
});
