import { bornOn, dueOn, familyDates } from '../test/builders';
import { withOwnDetails } from './chapterDetails';
import { chaptersOf } from './chapters';

it.each([
  [
    'a very early birth',
    'weeks-28',
    { ...dueOn('2026-07-01'), birthDate: '2026-03-14' },
    'weeks-14-27',
  ],
  ['a birth that is taken back', 'month-1', dueOn('2026-03-14'), 'weeks-28'],
  ['a due date that is taken back', 'weeks-1-13', familyDates(), 'trying'],
  ['a rest that is taken back', 'resting', bornOn('2026-03-14'), 'later'],
])('after %s, shows the words for %s in the chapter before', (_change, goneId, dates, shownIn) => {
  const details = new Map([[goneId, { title: 'The blur', opening: 'Cold tea.' }]]);

  const chapters = withOwnDetails(chaptersOf(dates), details);

  expect(chapters.filter(({ strayWords }) => strayWords)).toMatchObject([
    { id: shownIn, strayWords: [{ text: 'The blur\n\nCold tea.' }] },
  ]);
});
