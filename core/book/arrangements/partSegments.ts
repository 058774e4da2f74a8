import { MAX_IN_COLLAGE } from '../collage/grids';
import type { Part } from '../contents/parts';
import type { Design } from '../design';
import { GAP_UNDER_HEADING } from '../layout/pageContents';
import { fixedHeight, MEMORY_GAP, type Segment } from '../layout/segments';
import { hasShortOpening, headingBlock } from '../pages/chapterStart';
import { albumCandidates, albumRowOf } from './albums';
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
  const lead = leadOf(part, design);
  const roomAt = (index: number) => (index === 0 ? lead.room : design.contentSize);
  const segments = part.entries.flatMap((entry, index) =>
    entrySegments(entry, roomAt(index), design),
  );

  const rows = segments.map((segment) => albumRowOf(segment, design));
  segments.forEach(({ candidates }, index) => {
    const [row, ...next] = rows.slice(index, index + MAX_IN_COLLAGE);
    if (row) candidates.push(...albumCandidates(row, next, roomAt(index), design));
  });
  markDays(segments);
  return [...lead.segments, ...segments];
}
