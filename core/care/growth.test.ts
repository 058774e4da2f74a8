import { growthLine, growthTitle } from './growth';

it('spaces a line’s points by their dates and values, oldest first', () => {
  const entries = [
    { date: '2026-04-11', weightG: 5000 },
    { date: '2026-04-01', weightG: 4000 },
    { date: '2026-04-02', weightG: 4500 },
  ];

  expect(growthLine(entries, 'weightG')).toMatchObject([
    { across: 0, up: 0 },
    { across: 0.1, up: 0.5 },
    { across: 1, up: 1 },
  ]);
});

it('leaves a day off the line of a measure that wasn’t taken', () => {
  expect(growthLine([{ date: '2026-04-01', weightG: 4000, headCm: null }], 'headCm')).toEqual([]);
});

it('puts a lone value in the middle', () => {
  expect(growthLine([{ date: '2026-04-01', lengthCm: 54 }], 'lengthCm')).toMatchObject([
    { across: 0.5, up: 0.5 },
  ]);
});

it.each([
  [{ weightG: 7200, lengthCm: 66, headCm: 43 }, '7.2 kg, 66 cm, head 43 cm'],
  [{ weightG: null, lengthCm: null, headCm: 43 }, 'Head 43 cm'],
])('titles %j as "%s"', (entry, title) => {
  expect(growthTitle(entry, 'metric')).toBe(title);
});
