import { CustomSource, Input, MP4, QTFF, type MetadataTags } from 'mediabunny';

import { toInstant, type Instant } from '../calendar/days';
import { pastInstantAt } from '../photos/photoDate';

/** A file that is read in parts. `end` is not included. */
export interface ClipBytes {
  size: number;
  read: (start: number, end: number) => Uint8Array | Promise<Uint8Array>;
}

/** As an iPhone writes it: `2026-03-23T14:05:09+0100`. */
const LOCAL_DATE = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d:\d\d)([+-]\d\d):?(\d\d)$/;

/** When a clip was filmed, or null if it doesn't say or can't be read. Only its index is read. */
export async function readClipDate({ size, read }: ClipBytes): Promise<Instant | null> {
  const source = new CustomSource({ getSize: () => size, read });
  const input = new Input({ source, formats: [MP4, QTFF] });
  const tags = await input.getMetadataTags().catch(() => null);
  input.dispose();
  return tags && (dateWhereFilmed(tags) ?? dateInThisZone(tags));
}

function dateWhereFilmed({ raw }: MetadataTags): Instant | null {
  const text = raw?.['com.apple.quicktime.creationdate'];
  const [, day, time, hours, minutes] = (typeof text === 'string' && LOCAL_DATE.exec(text)) || [];
  return day && time ? pastInstantAt(day, time, `${hours}:${minutes}`) : null;
}

/** Android writes only UTC, and 1970 or earlier when it doesn't know. */
function dateInThisZone({ creationTime }: MetadataTags): Instant | null {
  if (!creationTime) return null;
  const time = creationTime.getTime();
  return time > 0 && time <= Date.now() ? toInstant(creationTime) : null;
}
