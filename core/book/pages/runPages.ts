import { withClipCodes } from '../arrangements/codes';
import { photosIn } from '../contents/entries';
import type { Design } from '../design';
import { tagWithMemory } from '../layout/blocks';
import { needsFillerBefore, segmentsOn, type PageContents } from '../layout/pageContents';
import type { DrawPage, PlacedSegment } from '../layout/segments';
import { ruledPages } from './backMatter';
import { drawSegments } from './drawSegments';
import { paginateRun, type Run } from './paginateRun';
import type { UnboundPage } from './unboundPage';

function memoryIdsIn({ segment: { kind, entry }, candidate }: PlacedSegment): string[] {
  if (!entry) return [];
  // The birth can begin with another memory's photo.
  const lenderId = kind === 'start' ? entry.photos[0]?.memoryId : undefined;
  return [...(candidate.albumEntries ?? [entry]).map(({ id }) => id), lenderId ?? entry.id];
}

/** The page that moves a spread on is ruled, so that it is of some use. */
const fillerPages = (design: Design) =>
  ruledPages(1, true, design).map((page): UnboundPage => ({ ...page, kind: 'filler' }));

export function runPages(run: Run, design: Design, startsOnRight: boolean): UnboundPage[] {
  const { parts, pages } = paginateRun(run, design, startsOnRight);
  const stills = photosIn(parts.flatMap(({ entries }) => entries)).filter(({ hasCode }) => hasCode);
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
    const { kind, entry } = contents.segment;
    const { opposite, isBare, pageOfWords } = contents.candidate;
    const draw: DrawPage = (left, isOnRight) => drawSegments(contents, left, isOnRight, design);
    const photo =
      kind === 'opening' && parts.find((part) => part.chapterId === chapterId)?.start?.photo;
    if (photo) {
      return [
        {
          kind: 'opening',
          chapterIds: [chapterId],
          memoryIds: [photo.memoryId],
          hasPhoto: true,
          draw,
        },
      ];
    }
    const page: UnboundPage = {
      kind: 'memories',
      chapterIds: [...chapterIds],
      memoryIds: [...new Set(placed.flatMap(memoryIdsIn))],
      hasPhoto: contents.hasPhoto && pageOfWords !== 'left',
      dateOfPhoto: isBare ? entry?.date : undefined,
      draw: withCodes(draw),
    };
    if (!opposite || !entry) return [page];
    const drawOpposite: DrawPage = (...place) => tagWithMemory(entry.id, opposite(...place));
    return [
      page,
      {
        ...page,
        memoryIds: [entry.id],
        hasPhoto: pageOfWords !== 'right',
        draw: withCodes(drawOpposite),
      },
    ];
  }

  return pages.flatMap(({ contents, isOnRight }) => [
    ...(needsFillerBefore(contents, isOnRight) ? fillerPages(design) : []),
    ...pagesOf(contents),
  ]);
}
