import type { Instant } from '../calendar/days';
import { pastInstantAt } from './photoDate';

/** The tags that say when a photo was taken. Cameras leave any of them out, or blank. */
export interface ExifDates {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
  DateTimeDigitized?: string;
  OffsetTimeDigitized?: string;
  OffsetTime?: string;
}

const EXIF_DATE = /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/;

/** When a photo was taken, by the clock where it was taken. */
export const dateInTags = (exif: ExifDates): Instant | null =>
  readTag(exif.DateTimeOriginal, exif.OffsetTimeOriginal ?? exif.OffsetTime) ??
  readTag(exif.DateTimeDigitized, exif.OffsetTimeDigitized ?? exif.OffsetTime);

function readTag(dateTime = '', offset = ''): Instant | null {
  const [, year, month, day, time] = EXIF_DATE.exec(dateTime) ?? [];
  return time ? pastInstantAt(`${year}-${month}-${day}`, time, offset) : null;
}
