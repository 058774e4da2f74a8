import { cropPosition, partKept } from '../../photos/focalPoint';
import type { BookPhoto } from '../contents/entries';
import type { Box, Size } from '../geometry';
import { POINTS_PER_INCH } from '../printProfile';
import type { PhotoItem } from '../types';
import { box, rounded, type Block } from './blocks';

// A frame is the box that a photo is cropped to fill.

/** The layout keeps near this or above, clear of what prints soft. */
const SHARP_PIXELS_PER_INCH = 170;
/** However few its pixels, a photo is drawn large enough to be seen. */
const MIN_LONG_SIDE = 96;
/** Two inches. Only a photo's pixels or its shape can make a side shorter. */
export const MIN_SHORT_SIDE = 2 * POINTS_PER_INCH + 0.5;
/** The least that a crop leaves of its photo. */
export const MIN_KEPT = { inFrame: 0.74, offTheEdge: 0.65 };
/** A side that rounded to zero would give the frame no aspect ratio. */
const MIN_SIDE = 0.01;

export const aspectOf = ({ width, height }: Size) => width / height;

export const isPanorama = (photo: Size) => aspectOf(photo) >= 2;

/** The fraction of a photo that is left when it is cropped to fill `frame`. */
export function fractionKept(photo: Size, frame: Size): number {
  const ratio = aspectOf(photo) / aspectOf(frame);
  return Math.min(ratio, 1 / ratio);
}

const pixelsPerInch = (photo: Size, frame: Size) =>
  POINTS_PER_INCH * Math.min(photo.width / frame.width, photo.height / frame.height);

export const isSharpIn = (photo: Size, frame: Size) =>
  pixelsPerInch(photo, frame) >= SHARP_PIXELS_PER_INCH;

/** The widest that the layout draws a whole photo, unless the parent gives it a page. */
export const maxFrameWidth = (photo: Size) =>
  Math.max(
    (photo.width * POINTS_PER_INCH) / SHARP_PIXELS_PER_INCH,
    MIN_LONG_SIDE * Math.min(1, aspectOf(photo)),
  );

/** Whether a photo has the pixels and the shape to run off a page, above or beside some words. */
export const suitsEdgeToEdge = (photo: Size) =>
  Math.min(photo.width, photo.height) >= 1200 &&
  Math.max(photo.width, photo.height) >= 1500 &&
  aspectOf(photo) > 0.5 &&
  !isPanorama(photo);

/** The size of the whole photo in `space`. */
export function sizeToFit(photo: Size, space: Size): Size {
  const width = Math.min(space.width, space.height * aspectOf(photo));
  return { width, height: width / aspectOf(photo) };
}

/** The largest sharp frame in `space` that keeps at least `kept` of a photo. */
export function largestFrame(photo: Size, space: Size, kept: number = MIN_KEPT.inFrame): Size {
  const aspect = aspectOf(photo);
  const width = Math.min(space.width, maxFrameWidth(photo));
  const height = Math.min(space.height, maxFrameWidth(photo) / aspect);
  return {
    width: Math.min(width, (height * aspect) / kept),
    height: Math.min(height, width / aspect / kept),
  };
}

/** A square of that side, or wider or taller for a photo that a square would crop too much. */
export function smallFrame(photo: Size, side: number): Size {
  const aspect = aspectOf(photo);
  return largestFrame(photo, {
    width: aspect * MIN_KEPT.inFrame > 1 ? 1.8 * side : side,
    height: aspect < MIN_KEPT.inFrame ? Math.max(side, 200) : side,
  });
}

const fraction = (value: number) => rounded(value, 100_000);

export function photoItem(photo: BookPhoto, at: Box): PhotoItem {
  const frame = {
    ...at,
    width: Math.max(at.width, MIN_SIDE),
    height: Math.max(at.height, MIN_SIDE),
  };
  const kept = partKept(photo, frame);
  const [width, height] = [fraction(kept.width), fraction(kept.height)];
  const focus = photo.chosenCrop ?? cropPosition(photo, frame);
  return {
    kind: 'photo',
    box: frame,
    memoryId: photo.memoryId,
    photoId: photo.id,
    crop: {
      x: fraction((1 - width) * focus.x),
      y: fraction((1 - height) * focus.y),
      width,
      height,
    },
    focus,
    pixelsPerInch: Math.round(pixelsPerInch(photo, frame)),
  };
}

/** A photo in a frame of that size, centred in `width`. */
export const centredPhoto = (photo: BookPhoto, frame: Size, width: number): Block => ({
  height: frame.height,
  draw: (x, y) => [
    photoItem(photo, box(x + (width - frame.width) / 2, y, frame.width, frame.height)),
  ],
});
