import type { ArtName } from '../draw/art';
import type { BookPhoto } from '../entries';
import type { Size } from '../geometry';
import { art, box, CONTENT, expanded, shape, type Block } from '../layout/blocks';
import { maxFrameWidth, photoItem, sizeToFit } from '../layout/photos';
import { PAPER } from '../themes';

const BORDER = 9;

/** A drawing cut to a circle, centred across the page. */
export const roundArt = (name: ArtName, size: number, sky: string): Block => ({
  height: size,
  draw(x, y) {
    const at = box(x + (CONTENT.size - size) / 2, y, size, size);
    return [shape(at, sky, size / 2), art(name, at, true)];
  },
});

/** An uncropped photo with a white border, centred across the page. */
export function borderedPhoto(photo: BookPhoto, space: Size): Block {
  const width = Math.min(space.width - 2 * BORDER, maxFrameWidth(photo));
  const size = sizeToFit(photo, { width, height: space.height - 2 * BORDER });
  return {
    height: size.height + 2 * BORDER,
    draw(x, y) {
      const at = box(x + (CONTENT.size - size.width) / 2, y + BORDER, size.width, size.height);
      return [shape(expanded(at, BORDER), PAPER), photoItem(photo, at)];
    },
  };
}
