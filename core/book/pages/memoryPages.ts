import { CONTENT, tagWithMemory } from '../layout/blocks';
import { isSparse } from '../layout/pageContents';
import { paginate } from '../layout/paginate';
import type { PlacedSegment, Segment } from '../layout/segments';
import { joinWithDots } from '../layout/textBlocks';
import type { Theme } from '../themes';
import type { PlacedMemory } from '../types';
import { drawSegments, drawSegmentsOnCard } from './drawSegments';
import type { UnboundPage } from './unboundPage';

function photoPagesOf({ segment: { entry }, candidate }: PlacedSegment): UnboundPage[] {
  if (!entry) return [];
  const { photoPages = [], nextVariant = null } = candidate;
  return photoPages.map(({ arrangement, height, draw }) => ({
    kind: 'memories',
    memories: [{ memoryId: entry.id, arrangement, nextVariant }],
    draw: (left, isOnRight) => tagWithMemory(entry.id, draw(left, CONTENT.top, height, isOnRight)),
  }));
}

/** "Opposite: 26 March", which ties a photo page to the page that has its words. */
function footnoteOf(page: PlacedSegment[], isOnRight: boolean): string {
  const [before, after] = isOnRight ? ['Opposite', 'Overleaf'] : ['Previous page', 'Opposite'];
  return joinWithDots(
    page.map(({ segment: { entry }, candidate }, index) =>
      entry && candidate.photoPages?.length
        ? `${index === 0 ? before : after}: ${entry.date}`
        : null,
    ),
  );
}

/** The pages that `segments` fill, with their photo pages among them. */
export function memoryPages(
  segments: Segment[],
  firstPageNumber: number,
  theme: Theme,
): UnboundPage[] {
  const paginated = paginate(segments, firstPageNumber);

  // A memory's arrangement is chosen where it starts, and can be changed from any of its pages.
  const starts = paginated
    .flatMap((contents) => contents.segments)
    .filter(({ segment }) => segment.kind === 'start');
  const nextVariants = new Map(
    starts.map(({ segment, candidate }) => [segment.entry, candidate.nextVariant]),
  );

  function memoriesIn({ segment: { entry }, candidate }: PlacedSegment): PlacedMemory[] {
    if (!entry) return [];
    return (candidate.albumEntries ?? [entry]).map(({ id }) => ({
      memoryId: id,
      arrangement: candidate.arrangement,
      nextVariant: nextVariants.get(entry) ?? null,
    }));
  }

  const pages: UnboundPage[] = [];
  for (const contents of paginated) {
    const page = contents.segments;
    const endsLastLetter = contents === paginated.at(-1) && page[0]?.segment.kind === 'text';
    const needsCard = isSparse(contents) && !endsLastLetter;
    const firstOfEachMemory = page.filter(
      ({ segment }, index) => index === 0 || segment.kind === 'start',
    );

    pages.push(...page.slice(0, 1).flatMap(photoPagesOf));
    pages.push({
      kind: 'memories',
      memories: firstOfEachMemory.flatMap(memoriesIn),
      footnote: footnoteOf(page, (firstPageNumber + pages.length) % 2 === 1),
      draw: (left, isOnRight) =>
        needsCard
          ? drawSegmentsOnCard(page, left, isOnRight, theme)
          : drawSegments(page, left, isOnRight),
    });
    pages.push(...page.slice(1).flatMap(photoPagesOf));
  }
  return pages;
}
