import { onCardInMeadow } from '../arrangements/meadowPage';
import {
  centredArt,
  CONTENT,
  EMPTY_BLOCK,
  stack,
  sum,
  tagWithMemory,
  type Block,
} from '../layout/blocks';
import type { PlacedSegment } from '../layout/segments';
import type { Theme } from '../themes';
import type { Arrangement, Item } from '../types';

const MAX_EXTRA_GAP = 30;
const ORNAMENT_SIZE = { betweenLetters: 20, afterLetter: 44 };
const PROSE: Arrangement[] = ['letter', 'story'];

const isProse = (placed?: PlacedSegment) =>
  placed !== undefined && PROSE.includes(placed.candidate.arrangement);

const startsMemory = ({ segment }: PlacedSegment) => segment.kind === 'start';

/** Shares out the page's spare height: first to what can stretch, and then between memories. */
function stackSegments(page: PlacedSegment[], maxExtraGap: number, isOnRight: boolean): Block {
  const belowFirst = page.slice(1);
  const minHeight =
    sum(page.map(({ candidate }) => candidate.height)) +
    sum(belowFirst.map(({ segment }) => segment.gapAbove));
  const maxStretch = sum(page.map(({ candidate }) => candidate.stretch));
  const stretch = Math.min(maxStretch, Math.max(0, CONTENT.size - minHeight));
  const gapCount = belowFirst.filter(startsMemory).length;
  const extraGap = Math.min(
    maxExtraGap,
    (CONTENT.size - minHeight - stretch) / Math.max(1, gapCount),
  );

  return {
    height: minHeight + stretch + extraGap * gapCount,
    draw(left, top) {
      const items: Item[] = [];
      let y = top;
      // Photos beside text alternate down the page, beginning at its outer edge.
      let photoOnRight = isOnRight;
      page.forEach((placed, index) => {
        const { segment, candidate } = placed;
        const gap = index === 0 ? 0 : segment.gapAbove + (startsMemory(placed) ? extraGap : 0);
        if (startsMemory(placed) && isProse(placed) && isProse(page[index - 1])) {
          const divider = centredArt('sprig', ORNAMENT_SIZE.betweenLetters, CONTENT.size);
          items.push(...divider.draw(left, y + (gap - divider.height) / 2));
        }
        const height =
          candidate.height + (maxStretch > 0 ? (stretch * candidate.stretch) / maxStretch : 0);
        const drawn = candidate.draw(left, y + gap, height, photoOnRight);
        // An album tags its own items, since they belong to several memories.
        if (segment.entry && !candidate.albumEntries) tagWithMemory(segment.entry.id, drawn);
        items.push(...drawn);
        if (candidate.arrangement === 'photoBeside') photoOnRight = !photoOnRight;
        y += gap + height;
      });
      return items;
    },
  };
}

/** Running text begins at the top of its page. Anything else sits a little above the middle. */
export function drawSegments(page: PlacedSegment[], left: number, isOnRight: boolean): Item[] {
  const content = stackSegments(page, MAX_EXTRA_GAP, isOnRight);
  const spare = CONTENT.size - content.height;
  if (!isProse(page[0])) return content.draw(left, CONTENT.top + spare * 0.42);

  const size = ORNAMENT_SIZE.afterLetter;
  const ornament = spare > 2.5 * size ? centredArt('posy', size, CONTENT.size) : EMPTY_BLOCK;
  return stack(content, 36, ornament).draw(left, CONTENT.top);
}

export const drawSegmentsOnCard = (
  page: PlacedSegment[],
  left: number,
  isOnRight: boolean,
  theme: Theme,
) => onCardInMeadow(stackSegments(page, 0, isOnRight), left, theme);
