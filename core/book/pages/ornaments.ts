import type { ArtName } from '../draw/art';
import type { BookPhoto } from '../entries';
import { art, box, FRAME, grown, shape, type Block } from '../layout/blocks';
import { photoItem, uncropped, widestFrame } from '../layout/photos';
import { PAPER } from '../themes';
import type { Size } from '../types';

const MOUNT = 9;

/** A round view into the garden, centred in the frame. */
export const medallion = (name: ArtName, size: number, sky: string): Block => ({
  height: size,
  draw(x, y) {
    const at = box(x + (FRAME.size - size) / 2, y, size, size);
    return [shape(at, sky, size / 2), art(name, at, true)];
  },
});

/** A whole photo on a white mount, centred in the frame. */
export function mountedPhoto(photo: BookPhoto, room: Size): Block {
  const width = Math.min(room.width - 2 * MOUNT, widestFrame(photo));
  const size = uncropped(photo, { width, height: room.height - 2 * MOUNT });
  return {
    height: size.height + 2 * MOUNT,
    draw(x, y) {
      const at = box(x + (FRAME.size - size.width) / 2, y + MOUNT, size.width, size.height);
      return [shape(grown(at, MOUNT), PAPER), photoItem(photo, at)];
    },
  };
}
