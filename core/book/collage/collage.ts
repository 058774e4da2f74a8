import type { BookPhoto } from '../contents/entries';
import type { Size } from '../geometry';
import { box, tagWithMemory, type Block } from '../layout/blocks';
import { aspectOf, largestFrame, maxFrameWidth, MIN_SHORT_SIDE, photoItem } from '../layout/photos';
import type { TextBounds } from '../layout/textBlocks';
import type { Item } from '../types';
import { fitTilings, frameOf, type Fit, type FitRequest } from './fitTilings';

const CAPTION_GAP = { above: 4, below: 3 };
/** Wider than any content. Photos that are sharp at this width are all alike to a collage. */
const SHARP_EVERYWHERE = 700;

export interface CollagePhoto {
  photo: BookPhoto;
  shape: FitRequest['shapes'][number];
  /** Printed under its frame. */
  caption?: (bounds: TextBounds) => Block;
  /** Enough for the caption in the narrowest frame. */
  captionHeight: number;
}

export function forCollage(photo: BookPhoto, caption?: CollagePhoto['caption']): CollagePhoto {
  const height = caption?.({ width: MIN_SHORT_SIDE }).height ?? 0;
  return {
    photo,
    shape: [aspectOf(photo), Math.min(SHARP_EVERYWHERE, maxFrameWidth(photo))],
    caption,
    captionHeight: height > 0 ? CAPTION_GAP.above + height + CAPTION_GAP.below : 0,
  };
}

/** Photos in a grid, at a size. It changes height by cropping them. */
export interface Collage extends Size {
  /** How much taller it can be drawn. */
  stretch: number;
  smallness: number;
  draw: (x: number, y: number, height: number) => Item[];
}

function collageOf(fit: Fit, photos: CollagePhoto[], captionHeight: number): Collage {
  const { tiling, width, minHeight, maxHeight, smallness } = fit;
  return {
    width,
    height: minHeight,
    stretch: maxHeight - minHeight,
    smallness,
    draw: (x, y, height) =>
      photos.flatMap(({ photo, caption }, index) => {
        const cell = tiling.cells[index];
        if (!cell) return [];
        const frame = frameOf(cell, { width, height }, captionHeight);
        const at = box(x + frame.x, y + frame.y, frame.width, frame.height);
        const lines = caption?.({ width: at.width, maxHeight: captionHeight - CAPTION_GAP.above });
        const under = lines?.draw(at.x, at.y + at.height + CAPTION_GAP.above) ?? [];
        return [photoItem(photo, at), ...tagWithMemory(photo.memoryId, under)];
      }),
  };
}

/** The shorter side that a photo can have with a page's content to itself. */
export function shortSideOf(photo: BookPhoto, contentSize: number): number {
  const { width, height } = largestFrame(photo, { width: contentSize, height: contentSize });
  return Math.min(width, height);
}

/** The best collage in `space`, or the one of that `rank`. Null if the photos would be too small. */
export function collageIn(
  photos: CollagePhoto[],
  space: Size,
  { rank = 0, minSide = MIN_SHORT_SIDE } = {},
): Collage | null {
  const captionHeight = Math.max(...photos.map((photo) => photo.captionHeight));
  const shapes = photos.map(({ shape }) => shape);
  const fit = fitTilings({ shapes, space, captionHeight }, minSide)[rank];
  return fit ? collageOf(fit, photos, captionHeight) : null;
}
