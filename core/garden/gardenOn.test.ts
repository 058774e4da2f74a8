import { plusDays } from '../calendar/days';
import { aPregnancy, bornOn, dueOn, familyDates } from '../test/builders';
import { gardenOn } from './gardenOn';

const TODAY = '2026-06-01';

it('is soil while trying', () => {
  expect(gardenOn(familyDates(), TODAY).stage).toBe('soil');
});

it.each([
  [300, 'shoots', 'Week 1, first shoots'],
  [190, 'shoots', 'Week 13, first shoots'],
  [189, 'leaves', 'Week 14, in full leaf'],
  [100, 'leaves', 'Week 26, in full leaf'],
  [92, 'leaves', 'Week 27, in full leaf'],
  [91, 'bloom', 'Week 28, in bloom'],
  [-13, 'bloom', 'Week 42, in bloom'],
  [-14, 'bloom', 'Any day now'],
])('with %i days to the due date shows %s and "%s"', (days, stage, caption) => {
  expect(gardenOn(dueOn(plusDays(TODAY, days)), TODAY)).toMatchObject({ stage, caption });
});

it('bears fruit after the birth', () => {
  expect(gardenOn(bornOn('2026-05-23'), TODAY)).toMatchObject({
    stage: 'fruit',
    caption: '9 days old',
  });
});

it('gives a born child who rests the evening sky, and no age', () => {
  const dates = familyDates({ birthDate: '2026-01-10', restingSince: '2026-05-01' });

  expect(gardenOn(dates, TODAY)).toEqual({ stage: 'fruit', resting: true, caption: 'Resting' });
});

describe('after a pregnancy has ended', () => {
  const ended = (fields) =>
    familyDates({ pregnancies: [aPregnancy('2026-10-08', { endedOn: '2026-04-20', ...fields })] });

  it('rests as it was on that day', () => {
    expect(gardenOn(ended(), '2026-12-01')).toMatchObject({ stage: 'leaves', resting: true });
  });

  it('is fresh soil once a parent chooses to try again', () => {
    const garden = gardenOn(ended({ tryingAgain: true }), TODAY);

    expect(garden).toMatchObject({ stage: 'soil', resting: false });
  });
});
