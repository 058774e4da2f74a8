import { PRINT } from './printProfile';
import { unprintableIn } from './text/characters';
import type { Canvas, PhotoItem, Volume } from './types';

/** A page's number, or the cover. */
export type Place = number | 'cover';

export interface PlacedPhoto extends Pick<PhotoItem, 'photoId' | 'memoryId' | 'pixelsPerInch'> {
  page: Place;
}

export interface VolumeCheck {
  softPhotos: PlacedPhoto[];
  /** Characters that none of the book's fonts has. The press refuses pages that hold any. */
  unprintable: { page: Place; characters: string[] }[];
  /** Added to reach a count that can be bound. */
  ruledPages: number;
}

export const photosOn = ({ items }: Canvas) => items.filter((item) => item.kind === 'photo');

const canvasesOf = ({ cover, pages }: Volume): { page: Place; canvas: Canvas }[] => [
  { page: 'cover', canvas: cover },
  ...pages.map((canvas) => ({ page: canvas.number, canvas })),
];

/** Every photo with its page, for finding those whose files aren't on the server yet. */
export const placedPhotos = (volume: Volume): PlacedPhoto[] =>
  canvasesOf(volume).flatMap(({ page, canvas }) =>
    photosOn(canvas).map(({ photoId, memoryId, pixelsPerInch }) => ({
      page,
      photoId,
      memoryId,
      pixelsPerInch,
    })),
  );

export const cannotPrint = (character: string, place: Place) =>
  `We can’t print ${character} on ${place === 'cover' ? 'the cover' : `page ${place}`}. Change it or leave it out, then try again.`;

/** What a parent is told before ordering. */
export function checkVolume(volume: Volume): VolumeCheck {
  const unprintable = canvasesOf(volume).flatMap(({ page, canvas }) => {
    const found = canvas.items.flatMap((item) =>
      item.kind === 'text' ? unprintableIn(item.text, item.face) : [],
    );
    return found.length > 0 ? [{ page, characters: [...new Set(found)] }] : [];
  });
  return {
    softPhotos: placedPhotos(volume).filter(
      ({ pixelsPerInch }) => pixelsPerInch < PRINT.softBelowPixelsPerInch,
    ),
    unprintable,
    ruledPages: volume.pages.filter(({ kind }) => kind === 'ruled').length,
  };
}
