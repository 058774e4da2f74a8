import { ENDED_PREGNANCY } from '../family/chapterOutlines';
import { isResting, restingPregnancy } from '../family/stage';
import { bindPages } from './binding';
import { chapterPages } from './pages/chapterPages';
import { coverOf } from './pages/cover';
import type { TitleDetails } from './pages/frontMatter';
import { selectContents, type BookChapter } from './selection';
import { oneLine, tidyText } from './text/lines';
import { THEMES } from './themes';
import type { Book, BookInput, Canvas, Volume } from './types';
import { splitIntoVolumes, type Section } from './volumes';

export const DEFAULT_TITLE = 'The story of you';
export const DEFAULT_DEDICATION = 'For you: these days, the way we saw them.';

/** On the left, facing its first memory. Binding may move it, but never to the other side. */
const FIRST_OPENING_PAGE = 4;

function yearsOf(sections: Section[]): string {
  const days = sections.flatMap(({ chapter }) => chapter.entries.map(({ day }) => day));
  const years = [...new Set(days.map((day) => day.slice(0, 4)))].sort();
  return (years.length > 1 ? [years[0], years.at(-1)] : years).join(' – ');
}

const isEndedPregnancy = ({ topic }: BookChapter) => topic === ENDED_PREGNANCY.topic;

function titleDetailsOf(
  { draft, babyName, dates, isFormat1 }: BookInput,
  sections: Section[],
  volume: string,
): TitleDetails {
  const title = oneLine(draft.title ?? '') || DEFAULT_TITLE;
  // The name from a pregnancy that ended comes into the book with its chapter.
  const isNamed =
    isFormat1 ||
    !restingPregnancy(dates) ||
    sections.some(({ chapter }) => isEndedPregnancy(chapter));
  const name = isNamed ? oneLine(babyName) : '';
  return {
    title,
    babyName: title.includes(name) ? '' : name,
    dedication: tidyText(draft.dedication ?? '') || DEFAULT_DEDICATION,
    volume,
    years: yearsOf(sections),
    garden: sections.at(-1)?.chapter.garden ?? 'shoots',
  };
}

/** Wherever a drawing has a plumlet, twins each get their own. */
function withPlumlets<C extends Canvas>(canvas: C, { plumlets }: BookInput): C {
  if (plumlets === 1) return canvas;
  const items = canvas.items.map((item) => (item.kind === 'art' ? { ...item, plumlets } : item));
  return { ...canvas, items };
}

/** `layoutBook` a chapter or a volume at a time. Before each, it yields its progress from 0 to 1. */
export function* layoutSteps(input: BookInput, pagesOf = chapterPages): Generator<number, Book> {
  const theme = THEMES[input.draft.theme ?? 'garden'];
  const { chapters, coverPhoto } = selectContents(input);

  const sections: Section[] = [];
  let pageNumber = FIRST_OPENING_PAGE;
  for (const chapter of chapters) {
    yield sections.length / chapters.length;
    const pages = pagesOf(chapter, pageNumber, theme);
    sections.push({ chapter, pages, startsOnRight: pageNumber % 2 === 1 });
    pageNumber += pages.length;
  }

  const holdsLoss = !input.isFormat1 && (isResting(input.dates) || chapters.some(isEndedPregnancy));
  const volumes: Volume[] = [];
  const split = splitIntoVolumes(sections);
  for (const contents of split) {
    yield 1;
    const number = volumes.length + 1;
    const details = titleDetailsOf(input, contents, split.length > 1 ? `Volume ${number}` : '');
    const ending = { isLast: number === split.length, holdsLoss };
    const pages = bindPages(contents, details, ending, theme);
    const cover = coverOf(details, coverPhoto, pages.length, theme);
    volumes.push({
      number,
      title: details.title,
      cover: withPlumlets(cover, input),
      pages: pages.map((page) => withPlumlets(page, input)),
    });
  }
  return { volumes };
}

/**
 * Turns a journal into pages:
 *
 * 1. `selection.ts` picks the chapters and the entries to print.
 * 2. `arrangements/` cuts each chapter into segments, and lists the candidates for each.
 * 3. `layout/paginate.ts` chooses the candidates and page breaks that cost least.
 * 4. `volumes.ts` and `binding.ts` share the pages among volumes, and number and draw them.
 *
 * The phone and the server get the same pages from the same journal, since nothing here reads a
 * clock, a locale or a font, and every JavaScript engine must round its arithmetic alike.
 */
export function layoutBook(input: BookInput): Book {
  const steps = layoutSteps(input);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
