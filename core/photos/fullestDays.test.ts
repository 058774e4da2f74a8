import { aPregnancy, journalBornOn } from '../test/builders';
import { fullestDays } from './fullestDays';

const added = (id, day, count) => ({ id, occurredAt: `${day}T10:00:00Z`, photos: Array(count) });

it('offers the three days with the most photos, counting all of a day’s memories', () => {
  const memories = [
    added('thin', '2026-04-01', 1),
    added('third', '2026-04-02', 2),
    added('morning', '2026-04-03', 6),
    added('evening', '2026-04-03', 5),
    added('second', '2026-04-04', 9),
  ];

  const days = fullestDays(memories, journalBornOn('2026-03-14'));

  expect(days.map(({ memoryId }) => memoryId)).toEqual(['morning', 'second', 'third']);
});

it('offers no day of a pregnancy that ended', () => {
  const pregnancies = [aPregnancy('2025-06-01', { endedOn: '2024-12-01' })];
  const journal = journalBornOn('2026-03-14', { pregnancies });

  expect(fullestDays([added('scan', '2024-11-10', 4)], journal)).toEqual([]);
});

it('offers none while the tree rests', () => {
  const journal = journalBornOn('2026-03-14', { restingSince: '2026-05-01' });

  expect(fullestDays([added('home', '2026-04-01', 4)], journal)).toEqual([]);
});
