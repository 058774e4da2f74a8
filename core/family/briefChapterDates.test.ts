import { dateWordsFor } from '../calendar/wording';
import { briefChapterDates } from './briefChapterDates';
import { EARLIEST_DAY, LATEST_DAY } from './chapters';

it.each([
  ['2026-03-15', '2026-04-13', 'Mar – Apr 2026'],
  ['2026-12-14', '2027-01-13', 'Dec 2026 – Jan 2027'],
  ['2026-04-01', '2026-04-30', 'Apr 2026'],
  ['2026-03-14', '2026-03-14', '14 Mar 2026'],
  [EARLIEST_DAY, '2025-06-06', 'Until Jun 2025'],
  ['2029-03-14', LATEST_DAY, 'From Mar 2029'],
  [EARLIEST_DAY, LATEST_DAY, ''],
])('words %s to %s as “%s”', (from, to, expected) => {
  expect(briefChapterDates({ from, to }, dateWordsFor({}))).toBe(expected);
});
