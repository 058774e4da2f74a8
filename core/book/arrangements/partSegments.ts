import { MAX_IN_COLLAGE } from '../collage/grids';
import type { Part } from '../contents/parts';
import type { Design } from '../design';
import { GAP_UNDER_HEADING } from '../layout/pageContents';
import { fixedHeight, MEMORY_GAP, type Segment } from '../layout/segments';
import { hasShortOpening, headingBlock } from '../pages/chapterStart';
import { albumCandidates, albumPhotosOf } from './albums';
import { entrySegments } from './entrySegments';
import { openingSegments } from './prose';

const ABOVE_HEADING = 1.4 * MEMORY_GAP;

/** What comes before a part's memories, and the room that it leaves the first of them. */
export function leadOf({ chapterId, start }: Part, design: Design) {
  const flowing = start && !hasShortOpening(start) ? openingSegments(start.opening, design) : [];
  if (!start || start.photo) return { segments: flowing, room: design.contentSize };

  const block = headingBlock(start, design);
  const candidates = [fixedHeight('prose', block)];
  const heading: Segment = {
    kind: 'heading',
    entry: null,
    chapterId,
    gapAbove: ABOVE_HEADING,
    candidates,
  };
  const taken = flowing.length > 0 ? 0 : block.height + GAP_UNDER_HEADING;
  return { segments: [heading, ...flowing], room: design.contentSize - taken };
}

/** Marks the segments from the second with a day's photos to the last. */
function markDays(segments: Segment[]) {
  let previous = -1;
  segments.forEach(({ kind, entry }, index) => {
    if (kind === 'text' || !entry?.photos.length) return;
    if (segments[previous]?.entry?.day === entry.day) {
      for (const between of segments.slice(previous + 1, index + 1)) between.continuesDay = true;
    }
    previous = index;
  });
}

/** A part cut into segments for `paginate`. */
export function partSegments(part: Part, design: Design): Segment[] {
  const { segments, room: firstRoom } = leadOf(part, design);
  const roomFor = (index: number) => (index === 0 ? firstRoom : design.contentSize);
  const cut = part.entries.map((entry, index) => {
    const own = entrySegments(entry, roomFor(index), design);
    // An album stands in for one segment of each of its entries.
    return { entry, own, photos: own.length === 1 ? albumPhotosOf(entry, design) : null };
  });
  cut.forEach(({ own }, index) => {
    const next = cut.slice(index, index + MAX_IN_COLLAGE);
    own[0]?.candidates.push(...albumCandidates(next, roomFor(index), design));
    segments.push(...own);
  });
  markDays(segments);
  return segments;
}
