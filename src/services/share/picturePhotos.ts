import type { Photo } from '@plumlet/core/records/memory';
import { photoRows } from '@plumlet/core/share/memoryPicture';

import type { MediaLibrary } from '../media/MediaLibrary';
import { findMissingPhotos, sharpestUri } from './photoFiles';

export type PhotoFile = Photo & { uri: string };

/** The files for a memory's picture. A thumbnail is sharp enough in a row of three or more. */
export async function readPicturePhotos(media: MediaLibrary, wanted: Photo[]) {
  const ids = wanted.map(({ id }) => id);
  const missing = await findMissingPhotos(media, ids);
  const rows = photoRows(wanted.filter(({ id }) => !missing.ids.includes(id)));
  const files = rows.flatMap(({ tiles }) =>
    tiles.map(async ({ photo }): Promise<PhotoFile> => {
      const isSmall = tiles.length >= 3;
      const uri = await (isSmall ? media.uriOf(photo.id, 'thumb') : sharpestUri(media, photo.id));
      return { ...photo, uri };
    }),
  );
  return { photos: await Promise.all(files), missing };
}
