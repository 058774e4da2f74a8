import { instantAt, isDay, isInstant, now, today, type Day, type Instant } from '../calendar/days';

/** The tags that say when a photo was taken. Cameras leave any of them out, or blank. */
export interface ExifDates {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
  DateTimeDigitized?: string;
  OffsetTimeDigitized?: string;
  OffsetTime?: string;
}

export interface PhotoDate {
  takenAt: Instant;
  source: 'photo' | 'fileName';
}

const EXIF_DATE = /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/;

// IMG-20260103-WA0007, IMG_20260103_181502, "Screenshot 2026-01-03 at 6.15.02 PM" and the like.
const DAY_IN_NAME = /(?:^|\D)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(\D.*|\d{6}(?:\d{3})?(?:\D.*)?)?$/;
const TIME_AFTER_DAY =
  /^(?:[-_T ]| at )?(\d\d?)([-_.:]?)([0-5]\d)\2([0-5]\d)(?:\d{3})?(?!\d)\s?([AP]M)?/i;
// Its digits can pass for a date.
const RANDOM_NAME = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|[0-9a-f]{24}/i;
const MIDDAY = '12:00:00';

/** When a photo was taken, by the clock where it was taken. Null without a plausible date. */
export function photoDate(exif: ExifDates, fileName: string): PhotoDate | null {
  const tagged =
    fromTags(exif.DateTimeOriginal, exif.OffsetTimeOriginal ?? exif.OffsetTime) ??
    fromTags(exif.DateTimeDigitized, exif.OffsetTimeDigitized ?? exif.OffsetTime);
  if (tagged) return { takenAt: tagged, source: 'photo' };

  const named = fromFileName(fileName);
  return named ? { takenAt: named, source: 'fileName' } : null;
}

/** For a photo of which only the day is known. Today's midday may not have come yet. */
export const defaultTimeOn = (day: Day): Instant =>
  day === today() ? now() : instantAt(day, MIDDAY);

function fromTags(dateTime = '', offset = ''): Instant | null {
  const [, year, month, day, time] = EXIF_DATE.exec(dateTime) ?? [];
  return time ? plausibleInstant(`${year}-${month}-${day}`, time, offset) : null;
}

function fromFileName(fileName: string): Instant | null {
  const [, year, , month, day, rest = ''] = DAY_IN_NAME.exec(fileName) ?? [];
  if (!year || RANDOM_NAME.test(fileName)) return null;
  const date = `${year}-${month}-${day}`;
  return (
    plausibleInstant(date, timeIn(rest)) ??
    (isDay(date) && date <= today() ? defaultTimeOn(date) : null)
  );
}

function timeIn(restOfName: string): string {
  const [, hours, , minutes, seconds, half] = TIME_AFTER_DAY.exec(restOfName) ?? [];
  if (!hours) return MIDDAY;
  const hour = half ? (Number(hours) % 12) + (half.toUpperCase() === 'PM' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}:${seconds}`;
}

/** With no offset, the clock is read as this phone's, which keeps the day and the time as written. */
function plausibleInstant(day: string, time: string, offset = ''): Instant | null {
  if (!isInstant(`${day}T${time}Z`)) return null;
  const withOffset = `${day}T${time}${offset}`;
  const instant = isInstant(withOffset) ? withOffset : instantAt(day, time);
  const isClockUnset = day <= '1970-01-01';
  return isClockUnset || Date.parse(instant) > Date.now() ? null : instant;
}
