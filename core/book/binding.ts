import { isResting } from '../family/stage';
import type { BookPlan } from './bookPlan';
import type { BookChapter } from './contents/BookChapter';
import { formatNameOf } from './design';
import { numbered, withPlumlets } from './numbering';
import { lastPage, ruledPages, withCredits } from './pages/backMatter';
import { closingPageId, contentsPages, firstsPages, growthPages } from './pages/closingPages';
import { coverOf } from './pages/cover';
import { dedicationPage, titlePage } from './pages/frontMatter';
import { monthsPages } from './pages/monthsPage';
import { dedicationOf, isEndedPregnancy, titlesOf, volumeName } from './pages/titles';
import type { UnboundPage } from './pages/unboundPage';
import { gutterFor } from './printProfile';
import { CLOSING_PAGES, type ClosingPage, type Volume } from './types';
import { splitIntoVolumes, type Section } from './volumes';

type Place = Pick<Volume, 'number' | 'volumeCount'>;

/** Where the first chapter begins on the right, the dedication takes the page before it. */
export const pagesAfterTitle = (
  sections: Pick<Section, 'pages' | 'startsOnRight'>[],
  { input, design }: BookPlan,
) => [
  ...(sections[0]?.startsOnRight ? [dedicationPage(dedicationOf(input.draft), design)] : []),
  ...sections.flatMap(({ pages }) => pages),
];

/** Puts pages between their covers. `chapters` are the volume's own. */
export function volumeOf(
  { input, photos, design }: BookPlan,
  chapters: BookChapter[],
  place: Place,
  afterTitle: UnboundPage[],
): Volume {
  const titles = titlesOf(input, chapters, volumeName(place));
  const dedication = afterTitle[0]?.kind === 'dedication' ? '' : dedicationOf(input.draft);
  const pages = [titlePage(titles, dedication, photos.titlePage, design), ...afterTitle];
  const cover = coverOf(titles, photos, pages.length, design);
  const { plumlets } = input;
  return {
    ...place,
    title: titles.title,
    format: formatNameOf(input.draft),
    cover: { ...cover, items: withPlumlets(cover.items, plumlets) },
    pages: numbered(pages, { design, gutter: gutterFor(design.format, pages.length), plumlets }),
  };
}

/** Ruled pages make a volume up to a count that can be bound. Its last page has the credits. */
function withEnding(pages: UnboundPage[], isLast: boolean, plan: BookPlan) {
  const { input, chapters, photos, design } = plan;
  const count = 1 + pages.length;
  const ending = pages.at(-1);
  const endsWithClosingPage = ending && CLOSING_PAGES.some((kind) => kind === ending.kind);
  if (endsWithClosingPage && count % 2 === 0 && count >= design.format.minPages) {
    return [...pages.slice(0, -1), withCredits(ending, design)];
  }
  const total = Math.max(design.format.minPages, count + 2 - (count % 2));
  const holdsLoss = isResting(input.dates) || chapters.some(isEndedPregnancy);
  const ruled = ruledPages(total - count - 1, holdsLoss, design);
  return [...pages, ...ruled, withCredits(lastPage(isLast, photos.back, design), design)];
}

/** Shares a book's sections among volumes, and gives each its first and last pages. */
export function bind(sections: Section[], plan: BookPlan) {
  const { input, chapters, design } = plan;
  const available = new Set<ClosingPage>();
  function ifTicked(kind: ClosingPage, pages: UnboundPage[]) {
    if (pages.length > 0) available.add(kind);
    return input.draft.leftOutIds?.includes(closingPageId(kind)) ? [] : pages;
  }
  const months = ifTicked('months', monthsPages(chapters, design));
  const growth = ifTicked('growth', growthPages(input, design));

  const split = splitIntoVolumes(sections, months.length + growth.length, design.format);
  const volumes = split.map((own, index) => {
    const isLast = index === split.length - 1;
    const ownChapters = [...new Set(own.flatMap((section) => section.chapters))];
    const body = pagesAfterTitle(own, plan);
    const pages = [
      ...body,
      ...(isLast ? months : []),
      ...ifTicked('firsts', firstsPages(ownChapters, body, design)),
      ...(isLast ? growth : []),
      ...ifTicked('contents', contentsPages(ownChapters, body, design)),
    ];
    const place = { number: index + 1, volumeCount: split.length };
    return volumeOf(plan, ownChapters, place, withEnding(pages, isLast, plan));
  });
  return { volumes, closingPages: CLOSING_PAGES.filter((kind) => available.has(kind)) };
}
