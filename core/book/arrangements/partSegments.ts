import { groupBy } from '../../groupBy';
import { MAX_IN_COLLAGE } from '../collage/grids';
import { photosIn, type Entry } from '../contents/entries';
import type { Part } from '../contents/parts';
import type { Design } from '../design';
import { sum } from '../layout/blocks';
import { GAP_UNDER_HEADING } from '../layout/pageContents';
import { MIN_SHORT_SIDE } from '../layout/photos';
import { fixedHeight, MEMORY_GAP, wholePhotoPage, type Segment } from '../layout/segments';
import { drawOpening, hasShortOpening, headingBlock } from '../pages/chapterStart';
import { albumCandidates, albumRowOf } from './albums';
import type { Place } from './entryStart';
import { photosInRow } from './photoGroups';
import { openingSegments } from './prose';

const ABOVE_HEADING = 1.4 * MEMORY_GAP;
const ROWS_ON_SPREAD = 4;

/** What comes before a part's memories, and the room that it leaves the first of them. */
export function leadOf({ start }: Part, design: Design) {
  const { contentSize } = design;
  if (!start) return { segments: [], room: contentSize };
  const flowing = hasShortOpening(start) ? [] : openingSegments(start.opening, design);
  const drawPage = drawOpening(start, design);
  if (drawPage) {
    const candidates = [wholePhotoPage(drawPage, contentSize)];
    const opening: Segment = { kind: 'opening', entry: null, gapAbove: 0, candidates };
    return { segments: [opening, ...flowing], room: contentSize };
  }

  const block = headingBlock(start, design);
  const candidates = [fixedHeight('prose', block)];
  const heading: Segment = { kind: 'heading', entry: null, gapAbove: ABOVE_HEADING, candidates };
  const taken = flowing.length > 0 ? 0 : block.height + GAP_UNDER_HEADING;
  return { segments: [heading, ...flowing], room: contentSize - taken };
}

/** Whether these could share a spread, going by their running text and their photos at two inches. */
function mayFitSpread(segments: Segment[], design: Design): boolean {
  const photos = photosIn([...new Set(segments.flatMap(({ entry }) => entry ?? []))]);
  const rows = Math.ceil(photos.length / photosInRow(design));
  const text = segments
    .filter(({ kind }) => kind === 'text')
    .map(({ candidates }) => candidates[0]?.height ?? 0);
  return rows <= ROWS_ON_SPREAD && rows * MIN_SHORT_SIDE + sum(text) <= 2 * design.contentSize;
}

/** Marks each day's segments, from the second with its photos to the last. */
function markDays(segments: Segment[], design: Design) {
  const showsPhotos = ({ kind, entry }: Segment) =>
    kind !== 'text' && Boolean(entry?.photos.length);
  for (const ofDay of groupBy(segments, ({ entry }) => entry?.day).values()) {
    const together = ofDay.slice(
      ofDay.findIndex(showsPhotos),
      ofDay.findLastIndex(showsPhotos) + 1,
    );
    if (together.length < 2) continue;
    const length = mayFitSpread(together, design) ? 'ofOneSpread' : 'ofMore';
    for (const segment of together.slice(1)) segment.continuesDay = length;
  }
}

/** A part cut into segments for `paginate`. Those that `segmentsOf` gives are left unchanged. */
export function partSegments(
  part: Part,
  design: Design,
  segmentsOf: (entry: Entry, place: Place) => Segment[],
): Segment[] {
  const lead = leadOf(part, design);
  const roomAt = (index: number) => (index === 0 ? lead.room : design.contentSize);
  const own = part.entries.flatMap((entry, index) =>
    segmentsOf(entry, { room: roomAt(index), design }),
  );

  const rows = own.map((segment) => albumRowOf(segment, design));
  const segments = own.map((segment, index) => {
    const [row, ...next] = rows.slice(index, index + MAX_IN_COLLAGE);
    const albums = row ? albumCandidates(row, next, roomAt(index), design) : [];
    return { ...segment, candidates: [...segment.candidates, ...albums] };
  });
  markDays(segments, design);
  const all = [...lead.segments, ...segments];
  if (all[0] && (part.start || part.entries[0]?.birth)) all[0].chapterId = part.chapterId;
  return all;
}
