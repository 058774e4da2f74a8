import { cropPosition, partKept } from '../../photos/focalPoint';
import type { BookPhoto } from '../entries';
import type { Box, Size } from '../geometry';
import { POINTS_PER_INCH } from '../printProfile';
import type { PhotoItem } from '../types';
import { rounded } from './blocks';

// A frame is the box that a photo is cropped to fill.

/** The layout keeps near this or above, well clear of what prints soft. */
const SHARP_PIXELS_PER_INCH = 200;
/** However few its pixels, a photo is drawn large enough to be seen. */
const MIN_LONG_SIDE = 96;
/** A side that rounded to zero would give the frame no aspect ratio. */
const MIN_SIDE = 0.01;

export const aspectOf = ({ width, height }: Size) => width / height;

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

/** The size of the whole photo in `space`. */
export function sizeToFit(photo: Size, space: Size): Size {
  const width = Math.min(space.width, space.height * aspectOf(photo));
  return { width, height: width / aspectOf(photo) };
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
