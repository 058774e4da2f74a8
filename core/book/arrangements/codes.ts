import type { BookPhoto } from '../contents/entries';
import type { Design } from '../design';
import { box, expanded, shape, type Block } from '../layout/blocks';
import { labelBlock } from '../layout/textBlocks';
import { resized, STYLES } from '../text/styles';
import { PAPER } from '../themes';
import type { CodeItem, Item } from '../types';

/** What a code says until the server makes the press files. */
export const CODE_IN_PREVIEW = 'In the finished book, this code plays the recording.';

/** The code is 21 mm wide, with the clear margin that a camera needs around it. */
export const CODE_TILE = { width: 76, height: 84, margin: 8 };
const INSET_ON_STILL = 6;

/** A QR code on a white tile, above what it does. */
export function codeBlock(
  plays: Pick<CodeItem, 'memoryId' | 'fileId'>,
  words: string,
  { theme }: Design,
): Block {
  const { width, height, margin } = CODE_TILE;
  const style = resized(STYLES.smallLabel, 5.5);
  const label = labelBlock([words], theme, { width, align: 'center' }, style);
  return {
    height,
    draw: (x, y) => [
      shape(box(x, y, width, height), PAPER, 5),
      {
        kind: 'code',
        box: expanded(box(x, y, width, width), -margin),
        url: CODE_IN_PREVIEW,
        ...plays,
      },
      ...label.draw(x, y + height - label.height - 2),
    ],
  };
}

/** Puts each clip's code in the corner of its still, within the content that begins at `left`. */
export function withClipCodes(items: Item[], stills: BookPhoto[], left: number, design: Design) {
  const { contentSize, contentTop } = design;
  return items.flatMap((item): Item[] => {
    const still = item.kind === 'photo' && stills.find(({ id }) => id === item.photoId);
    if (!still || !still.clipId) return [item];
    const { x, y, width, height } = item.box;
    const right = Math.min(x + width - INSET_ON_STILL, left + contentSize);
    const bottom = Math.min(y + height - INSET_ON_STILL, contentTop + contentSize);
    const plays = { memoryId: still.memoryId, fileId: still.clipId };
    const code = codeBlock(plays, 'Scan to watch', design);
    return [item, ...code.draw(right - CODE_TILE.width, bottom - CODE_TILE.height)];
  });
}
