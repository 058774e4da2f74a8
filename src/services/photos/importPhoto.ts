import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import type { Photo } from '@plumlet/core/records/memory';

import type { PhotoSource } from '../device/photoSource';
import type { MediaLibrary } from '../media/MediaLibrary';
import { Problem } from '../problemText';

/** Brings a picked photo or clip into the journal's own folder. Null if it can't be decoded. */
export async function importPhoto(
  source: Pick<PhotoSource, 'prepare'>,
  media: MediaLibrary,
  picked: PickedPhoto,
  upload?: { isBulk: boolean },
): Promise<Photo | null> {
  const prepared = await source.prepare(picked);
  return (
    prepared && { ...(await media.addPhoto(prepared, upload)), fingerprint: picked.fingerprint }
  );
}

/** Keeps one frame of a clip as a picture. Rejects if the clip is out of reach. */
export async function importStill(
  source: PhotoSource,
  media: MediaLibrary,
  clipId: string,
  atMs: number,
): Promise<Photo> {
  const still = await source.stillOf(await media.sourceOfClip(clipId), atMs);
  if (!still) throw new Problem('We couldn’t make a still just there. Please try another moment.');
  return media.addPhoto(still);
}
