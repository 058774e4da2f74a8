import { FIRST_JOURNAL, journalBornOn } from '../test/builders';
import { pickedPhoto } from './pickedPhoto';
import { trustedDate } from './trustedDate';

const BORN_IN_2026 = journalBornOn('2026-03-14');

function trustedDay(DateTimeOriginal, { fileName, journal = BORN_IN_2026 } = {}) {
  const { dates } = pickedPhoto({ exif: { DateTimeOriginal }, fileName });
  return trustedDate(dates, journal)?.takenAt.slice(0, 10) ?? null;
}

describe.each([
  '1969:12:31 19:00:07',
  '1970:01:02 08:00:00',
  '1980:01:01 00:00:00',
  '2000:01:01 00:00:12',
  '2000:06:17 14:20:00',
  '2002:12:08 12:00:00',
  '2008:10:22 16:28:39',
  '2014:12:31 16:00:30',
  '2015:01:01 12:00:00',
  '2018:02:11 09:41:00',
  '2026:01:01 00:00:12',
])('a camera whose clock was reset, and says %s', (taken) => {
  it('gives no date', () => {
    expect(trustedDay(taken)).toBeNull();
  });

  it('gives way to the file’s name', () => {
    expect(trustedDay(taken, { fileName: 'IMG-20260403-WA0007.jpg' })).toBe('2026-04-03');
  });
});

it('takes no date from a name that the reset clock wrote too', () => {
  expect(trustedDay('2000:01:01 00:00:12', { fileName: 'IMG_20000101_000012.jpg' })).toBeNull();
});

it('doubts a reset clock in a journal that has no dates yet', () => {
  expect(trustedDay('2015:01:03 10:00:00', { journal: FIRST_JOURNAL })).toBeNull();
});

it('believes a baby’s first New Year', () => {
  const journal = journalBornOn('2025-11-02');

  expect(trustedDay('2026:01:01 00:00:12', { journal })).toBe('2026-01-01');
});
