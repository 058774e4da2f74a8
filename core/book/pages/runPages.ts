import { withClipCodes } from '../arrangements/codes';
import { partSegments } from '../arrangements/partSegments';
import { photosIn } from '../contents/entries';
import type { Part } from '../contents/parts';
import type { Design } from '../design';
import { tagWithMemory } from '../layout/blocks';
import {
  endsOnRight,
  needsBlankBefore,
  segmentsOn,
  type PageContents,
} from '../layout/pageContents';
import { paginate, type Sides } from '../layout/paginate';
import type { DrawPage, PlacedSegment } from '../layout/segments';
import { drawOpening } from './chapterStart';
import { drawSegments } from './drawSegments';
import { blankPage } from './frontMatter';
import type { UnboundPage } from './unboundPage';

/** Parts that are paginated together: one, or several thin chapters that may share pages. */
export type Run = [Part, ...Part[]];

function memoryIdsIn({ segment: { kind, entry }, candidate }: PlacedSegment): string[] {
  if (!entry) return [];
  // The birth can begin with another memory's photo.
  const lenderId = kind === 'start' ? entry.photos[0]?.memoryId : undefined;
  return [...(candidate.albumEntries ?? [entry]).map(({ id }) => id), lenderId ?? entry.id];
}

function openingPage({ chapterId, start }: Part, design: Design): UnboundPage[] {
  const draw = start && drawOpening(start, design);
  if (!draw || !start.photo) return [];
  return [{ kind: 'opening', chapterIds: [chapterId], memoryIds: [start.photo.memoryId], draw }];
}

export function runPages(run: Run, design: Design, sides: Sides): UnboundPage[] {
  const stills = photosIn(run.flatMap(({ entries }) => entries)).filter(({ hasCode }) => hasCode);
  const withCodes =
    (draw: DrawPage): DrawPage =>
    (left, isOnRight) =>
      withClipCodes(draw(left, isOnRight), stills, left, design);

  let chapterId = run[0].chapterId;
  function pagesOf(contents: PageContents): UnboundPage[] {
    const placed = segmentsOn(contents);
    const chapterIds = new Set<string>();
    for (const { segment } of placed) {
      chapterId = segment.chapterId ?? chapterId;
      chapterIds.add(chapterId);
    }
    const { entry } = contents.segment;
    const { opposite, isBare } = contents.candidate;
    const page: UnboundPage = {
      kind: 'memories',
      chapterIds: [...chapterIds],
      memoryIds: [...new Set(placed.flatMap(memoryIdsIn))],
      dateOfPhoto: isBare ? entry?.date : undefined,
      draw: withCodes((left, isOnRight) => drawSegments(contents, left, isOnRight, design)),
    };
    if (!opposite || !entry) return [page];
    const drawOpposite: DrawPage = (...place) => tagWithMemory(entry.id, opposite(...place));
    return [page, { ...page, memoryIds: [entry.id], draw: withCodes(drawOpposite) }];
  }

  const pages = openingPage(run[0], design);
  let isOnRight = pages.length > 0 ? !sides.startsOnRight : sides.startsOnRight;
  const segments = run.flatMap((part) => partSegments(part, design));
  const paginated = paginate(segments, design, { ...sides, startsOnRight: isOnRight });
  for (const contents of paginated) {
    if (needsBlankBefore(contents, isOnRight)) pages.push(blankPage(design));
    pages.push(...pagesOf(contents));
    isOnRight = !endsOnRight(contents, isOnRight);
  }
  return pages;
}
