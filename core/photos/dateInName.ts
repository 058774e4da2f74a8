import { isDay, today, toInstant, type Instant } from '../calendar/days';
import { defaultTimeOn, pastInstantAt } from './photoDate';

// IMG-20260103-WA0007, IMG_20260103_181502, "Screenshot 2026-01-03 at 6.15.02 PM" and the like.
const DAY = /(?:^|\D)(20\d\d)([-_.]?)(\d\d)\2(\d\d)(\D.*|\d{6}(?:\d{3})?(?:\D.*)?)?$/;
const TIME_AFTER_DAY =
  /^(?:[-_T ]| \D{1,6} )?(\d\d?)([-_.:]?)([0-5]\d)\2([0-5]\d)(?:\d{3})?(?!\d)\s?(?:([AP])\.?\s?M)?/i;

// Only after a prefix that is known to mean a time, since an id can be as long.
const MILLISECONDS =
  /^(?:FB_IMG|IMG|image|photo|Screenshot|mmexport|wx_camera|line)?[-_]?(1[2-9]\d{11})(?:[-_ (]+\d{1,3}\)?)?(?:\.|$)/i;

// The digits of these can pass for a date: Messenger's, Snapchat's and Facebook's ids, and hashes.
const NAMED_BY_ID = /^(?:received_|Snapchat-)\d+|^\d+_\d+_\d+_[no]\b/i;
const RANDOM_PART = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|[0-9a-f]{24,}/gi;

// A Pixel's camera.
const NAMED_IN_UTC = /^PXL_/;

/** The date that a camera, a messenger or a screenshot put in a file's name. */
export function dateInName(fileName: string): Instant | null {
  if (NAMED_BY_ID.test(fileName)) return null;
  const [, milliseconds] = MILLISECONDS.exec(fileName) ?? [];
  if (milliseconds) return onThisClock(Number(milliseconds));

  const [, year, , month, date, rest = ''] = DAY.exec(fileName.replace(RANDOM_PART, '')) ?? [];
  const day = `${year}-${month}-${date}`;
  if (!isDay(day)) return null;

  const time = timeIn(rest);
  if (time && NAMED_IN_UTC.test(fileName)) return onThisClock(Date.parse(`${day}T${time}Z`));
  if (day > today()) return null;
  return (time && pastInstantAt(day, time)) ?? defaultTimeOn(day);
}

const onThisClock = (milliseconds: number) =>
  milliseconds <= Date.now() ? toInstant(new Date(milliseconds)) : null;

function timeIn(restOfName: string): string | null {
  const [, hours, , minutes, seconds, half] = TIME_AFTER_DAY.exec(restOfName) ?? [];
  if (!hours) return null;
  const hour = half ? (Number(hours) % 12) + (half.toUpperCase() === 'P' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}:${seconds}`;
}
