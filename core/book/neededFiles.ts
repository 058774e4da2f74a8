import { placedPhotos, type Place } from './checkVolume';
import type { Volume } from './types';

export interface NeededFile {
  fileId: string;
  memoryId: string;
  page: Place;
}

/** The recordings and clips that have a code in print. */
export const codedFiles = ({ pages }: Volume): NeededFile[] =>
  pages.flatMap(({ number: page, items }) =>
    items.flatMap((item) =>
      item.kind === 'code' ? { fileId: item.fileId, memoryId: item.memoryId, page } : [],
    ),
  );

/** What the server must have before it can make a volume's press files. */
export const neededFiles = (volume: Volume): NeededFile[] => [
  ...placedPhotos(volume).map(({ photoId, memoryId, page }) => ({
    fileId: photoId,
    memoryId,
    page,
  })),
  ...codedFiles(volume),
];
