import { dateInName } from './dateInName';
import { dateInTags, type ExifDates } from './dateInTags';
import type { PhotoDate } from './photoDate';

/** A photo as the system's picker hands it over. */
export interface PickedFile {
  uri: string;
  width: number;
  height: number;
  fileName?: string | null;
  fileSize?: number;
  exif?: ExifDates | null;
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
    dates: datesOf(exif ?? {}, name),
    fingerprint: `${fileSize}/${width * height}/${identity}`,
  };
}

/** When the camera took a photo, in milliseconds by its own clock, if its fingerprint says. */
export function shotTimeIn(fingerprint = ''): number | null {
  const [, year, month, day, time] = /\/(\d{4}):(\d\d):(\d\d) ([\d:]{8})$/.exec(fingerprint) ?? [];
  return time ? Date.parse(`${year}-${month}-${day}T${time}Z`) : null;
}

/** Of a photo that was picked twice, the later copy takes the earlier one's place. */
export const distinctPhotos = (photos: PickedPhoto[]) => [
  ...new Map(photos.map((photo) => [photo.fingerprint, photo])).values(),
];

function datesOf(exif: ExifDates, name: string): PhotoDate[] {
  const [tagged, named] = [dateInTags(exif), dateInName(name)];
  const dates: PhotoDate[] = [];
  if (tagged) dates.push({ takenAt: tagged, source: 'photo' });
  if (named) dates.push({ takenAt: named, source: 'fileName' });
  return dates;
}
