import { instantAt, plusMonths, toDay, toInstant } from '@plumlet/core/calendar/days';
import { engineOffset, setLocalOffset } from '@plumlet/core/calendar/localClock';
import { getCalendars } from 'expo-localization';

import { travellingOffset } from './timeZone';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  useCalendars: jest.fn(),
  useLocales: jest.fn(),
}));

const { DateTimeFormat } = Intl;

/** As on Hermes, the system and `Intl` move, and `Date` stays behind. */
function flyTo(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  Intl.DateTimeFormat = function (locale, options) {
    return new DateTimeFormat(locale, { ...options, timeZone });
  };
}

beforeEach(() => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  setLocalOffset(travellingOffset());
});

afterEach(() => {
  Intl.DateTimeFormat = DateTimeFormat;
  setLocalOffset(engineOffset);
});

it.each([
  ['Asia/Kathmandu', '2026-07-01T00:15:42+05:45'],
  ['America/St_Johns', '2026-06-30T16:00:42-02:30'],
])('stamps an entry with the clock of %s after flying there', (zone, instant) => {
  flyTo(zone);

  expect(toInstant(new Date('2026-06-30T18:30:42Z'))).toBe(instant);
});

it('follows a second flight', () => {
  const evening = new Date('2026-06-30T18:30:00Z');
  flyTo('Asia/Tokyo');
  const inTokyo = toDay(evening);

  flyTo('America/Denver');

  expect([inTokyo, toDay(evening)]).toEqual(['2026-07-01', '2026-06-30']);
});

it.each([
  ['an ordinary time', '2026-01-15', '09:00', '2026-01-15T09:00:00-05:00'],
  ['a time that comes twice', '2026-11-01', '01:30', '2026-11-01T01:30:00-04:00'],
  ['a time just after the change', '2026-11-01', '02:30', '2026-11-01T02:30:00-05:00'],
  ['a time that is skipped', '2026-03-08', '02:30', '2026-03-08T03:30:00-04:00'],
])('reads %s on the new clock', (_, day, time, instant) => {
  flyTo('America/New_York');

  expect(instantAt(day, time)).toBe(instant);
});

it('counts months as before', () => {
  flyTo('Pacific/Honolulu');

  expect(plusMonths('2026-01-31', 1)).toBe('2026-02-28');
});
