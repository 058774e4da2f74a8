import type { Instant } from '../calendar/days';
import { MAX_CLIP_BYTES, MAX_CLIP_MS } from '../clips/limits';
import { dateInName } from './dateInName';
import { dateInTags, type ExifDates } from './dateInTags';
import type { PhotoDate } from './photoDate';

/** A photo or a clip as the system's picker hands it over. */
export interface PickedFile {
  uri: string;
  width: number;
  height: number;
  fileName?: string | null;
  fileSize?: number;
  exif?: ExifDates | null;
  /** A clip's, in milliseconds. */
  duration?: number | null;
}

export interface PickedClip {
  durationMs: number;
  bytes: number;
  /** A small still, for looking it over. */
  previewUri?: string;
}

/** Only what catching up needs, so that hundreds of photos take little memory. */
export interface PickedPhoto {
  uri: string;
  name: string;
  width: number;
  height: number;
  /** The camera's and then the name's, where it has them. `trustedDate` chooses. */
  dates: PhotoDate[];
  fingerprint: string;
  clip?: PickedClip;
  /** It comes from the camera, so the gallery doesn't have it. */
  isOnlyCopy?: boolean;
}

const MAX_IDENTITY_LENGTH = 60;

export function pickedPhoto(file: PickedFile): PickedPhoto {
  const { uri, width, height, fileSize = 0, exif } = file;
  const name = file.fileName ?? 'Photo';
  // Unlike the library's own id, these are the same on both parents' phones.
  const identity = (exif?.DateTimeOriginal || name).slice(-MAX_IDENTITY_LENGTH);
  return {
    uri,
    name,
    width,
    height,
    dates: datesOf(dateInTags(exif ?? {}), name),
    fingerprint: `${fileSize}/${width * height}/${identity}`,
  };
}

/** When the camera took a photo, in milliseconds by its own clock, if its fingerprint says. */
export function shotTimeIn(fingerprint = ''): number | null {
  const [, year, month, day, time] = /\/(\d{4}):(\d\d):(\d\d) ([\d:]{8})$/.exec(fingerprint) ?? [];
  return time ? Date.parse(`${year}-${month}-${day}T${time}Z`) : null;
}

/** `takenAt` is the capture date in the file, which the picker doesn't give. */
export function pickedClip(file: PickedFile, takenAt: Instant | null): PickedPhoto {
  const { uri, width, height, fileSize = 0 } = file;
  const name = file.fileName ?? 'Clip';
  const durationMs = Math.round(file.duration ?? 0);
  return {
    uri,
    name,
    width,
    height,
    dates: datesOf(takenAt, name),
    // Not by name, which Android's picker replaces.
    fingerprint: `${fileSize}/${width * height}/${Math.round(durationMs / 1000)} s`,
    clip: { durationMs, bytes: fileSize },
  };
}

export const isOverLimit = ({ clip }: PickedPhoto) =>
  clip !== undefined && (clip.durationMs > MAX_CLIP_MS || clip.bytes > MAX_CLIP_BYTES);

/** Where a clip's still is taken until a parent chooses. The very first frame is often dark or shaken. */
export const firstStillAt = ({ durationMs }: PickedClip) => Math.min(1000, durationMs / 2);

/** Of a photo that was picked twice, the later copy takes the earlier one's place. */
export const distinctPhotos = (photos: PickedPhoto[]) => [
  ...new Map(photos.map((photo) => [photo.fingerprint, photo])).values(),
];

function datesOf(tagged: Instant | null, name: string): PhotoDate[] {
  const named = dateInName(name);
  const dates: PhotoDate[] = [];
  if (tagged) dates.push({ takenAt: tagged, source: 'photo' });
  if (named) dates.push({ takenAt: named, source: 'fileName' });
  return dates;
}
