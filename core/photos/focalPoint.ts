import type { Point, Size } from '../book/geometry';

/** Most faces are in the upper third, so a photo needs no detector to start well. */
export const UPPER_THIRD: Point = { x: 0.5, y: 0.33 };

export interface Framing extends Size {
  /** In fractions of the upright photo, from its top left corner. */
  focalPoint?: Point;
}

/** The fractions of a photo's width and height that are left when it fills `frame`. */
export function partKept(photo: Size, frame: Size): Size {
  const ratio = frame.width / frame.height / (photo.width / photo.height);
  return { width: Math.min(1, ratio), height: Math.min(1, 1 / ratio) };
}

const clampFraction = (value: number) => Math.max(0, Math.min(1, value));

function positionAround(point: number, kept: number): number {
  const position = kept < 1 ? clampFraction((point - kept / 2) / (1 - kept)) : point;
  return Math.round(position * 1000) / 1000;
}

/**
 * Where a crop sits in the room that it has to move, from 0 to 1 like CSS's `object-position`.
 * It is centred on the focal point as far as the photo's edges allow.
 */
export function cropPosition(photo: Framing, frame: Size): Point {
  const { x, y } = photo.focalPoint ?? UPPER_THIRD;
  const { width, height } = partKept(photo, frame);
  return { x: positionAround(x, width), y: positionAround(y, height) };
}

/** A fraction as CSS and expo-image take it. */
export const percentage = (fraction: number) => `${Math.round(fraction * 1000) / 10}%` as const;

/** The point as it is stored: inside the photo, to a hundredth of its size. */
export const focalPointAt = ({ x, y }: Point): Point => ({
  x: Math.round(clampFraction(x) * 100) / 100,
  y: Math.round(clampFraction(y) * 100) / 100,
});
