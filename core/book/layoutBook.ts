import { bindPages, firstChapterPage } from './binding';
import { chapterLeaves } from './pages/chapterPages';
import { coverOf } from './pages/cover';
import type { Titling } from './pages/frontMatter';
import { selectContents } from './selection';
import { oneLine, tidied } from './text/lines';
import { THEMES } from './themes';
import type { Book, BookInput } from './types';
import { splitIntoVolumes, type Section } from './volumes';

export const DEFAULT_TITLE = 'The story of you';
export const DEFAULT_DEDICATION = 'For you: these days, the way we saw them.';

function yearsOf(sections: Section[]): string {
  const days = sections.flatMap(({ chapter }) => chapter.entries.map(({ day }) => day));
  const years = [...new Set(days.map((day) => day.slice(0, 4)))].sort();
  return (years.length > 1 ? [years[0], years.at(-1)] : years).join(' – ');
}

function titlingOf({ draft, babyName }: BookInput, sections: Section[], volume: string): Titling {
  const title = oneLine(draft.title ?? '') || DEFAULT_TITLE;
  const name = oneLine(babyName);
  return {
    title,
    babyName: title.includes(name) ? '' : name,
    dedication: tidied(draft.dedication ?? '') || DEFAULT_DEDICATION,
    volume,
    years: yearsOf(sections),
    garden: sections.at(-1)?.chapter.garden ?? 'shoots',
  };
}

/**
 * Makes every decision about the book. The phone and the server get the same pages from the same
 * journal, since nothing here reads a clock, a locale or a font, and the arithmetic keeps to the
 * operations that every JavaScript engine must round alike.
 */
export function layoutBook(input: BookInput, leavesOf = chapterLeaves): Book {
  const theme = THEMES[input.draft.theme ?? 'garden'];
  const { chapters, coverPhoto } = selectContents(input);

  let page = firstChapterPage(chapters.length);
  const sections = chapters.map((chapter): Section => {
    const leaves = leavesOf(chapter, page, theme);
    const startsOnRight = page % 2 === 1;
    page += leaves.length;
    return { chapter, leaves, startsOnRight };
  });

  const volumes = splitIntoVolumes(sections).map((contents, index, all) => {
    const number = index + 1;
    const titling = titlingOf(input, contents, all.length > 1 ? `Volume ${number}` : '');
    const pages = bindPages(contents, titling, number === all.length, theme);
    const cover = coverOf(titling, coverPhoto, pages.length, theme);
    return { number, title: titling.title, cover, pages };
  });
  return { volumes };
}
