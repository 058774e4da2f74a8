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

/** The few facts that we hold on to, so that hundreds of photos take little memory. */
export interface PickedPhoto {
  uri: string;
  name: string;
  date: PhotoDate | null;
  fingerprint: string;
}

const NAME_IN_FINGERPRINT = 60;

export function pickedPhoto(file: PickedFile): PickedPhoto {
  const { uri, width, height, fileSize = 0, exif } = file;
  const name = file.fileName ?? 'Photo';
  // Unlike the library's own id, these are the same on both parents' phones.
  const identity = (exif?.DateTimeOriginal || name).slice(-NAME_IN_FINGERPRINT);
  return {
    uri,
    name,
    date: photoDate(exif ?? {}, name),
    fingerprint: `${fileSize}/${width * height}/${identity}`,
  };
}
