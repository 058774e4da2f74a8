import { photoDate, type ExifDates, type PhotoDate } from './photoDate';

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
  date: PhotoDate | null;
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
    date: photoDate(exif ?? {}, name),
    fingerprint: `${fileSize}/${width * height}/${identity}`,
  };
}
