import { CONTENT, sum } from './layout/blocks';
import { textBlock } from './layout/textBlocks';
import { closingPage, ruledPages } from './pages/backMatter';
import { contentsPageCount, contentsPages } from './pages/contents';
import {
  dedicationPage,
  frontispiecePage,
  titlePage,
  type TitleDetails,
} from './pages/frontMatter';
import type { UnboundPage } from './pages/unboundPage';
import { gutterFor, PRINT } from './printProfile';
import { STYLES, type TextStyle } from './text/styles';
import type { Theme } from './themes';
import type { Item, Page, PageKind } from './types';
import type { Section } from './volumes';

const NUMBERED: PageKind[] = ['memories', 'ruled'];
const FOOTER_TOP = PRINT.pageSize - PRINT.safeMargin - STYLES.folio.leading;
const MARGINS = PRINT.pageSize - CONTENT.size;

function frontPages(sections: Section[], details: TitleDetails, theme: Theme): UnboundPage[] {
  // Where the first chapter opens without a frontispiece: after the title, dedication and contents.
  const usualStart = 3 + contentsPageCount(sections.length);
  const needsFrontispiece = sections[0]?.startsOnRight !== (usualStart % 2 === 1);
  let nextStart = usualStart + (needsFrontispiece ? 1 : 0);
  const lines = sections.map(({ chapter: { label, title }, pages }) => {
    const line = { label, title, page: nextStart };
    nextStart += pages.length;
    return line;
  });
  return [
    titlePage(details, theme),
    ...(needsFrontispiece ? [frontispiecePage(details, theme)] : []),
    dedicationPage(details),
    ...contentsPages(lines, theme),
  ];
}

function itemsOf(page: UnboundPage, number: number, gutter: number): Item[] {
  const isOnRight = number % 2 === 1;
  const inner = MARGINS / 2 + gutter / 3;
  const left = isOnRight ? inner : MARGINS - inner;
  const items = page.draw(left, isOnRight);

  const coversFooter = items.some(({ box }) => box.y + box.height > FOOTER_TOP);
  if (coversFooter || !NUMBERED.includes(page.kind)) return items;
  const inFooter = (text: string, style: TextStyle, onRight: boolean) =>
    textBlock(text, style, { width: CONTENT.size, align: onRight ? 'right' : 'left' }).draw(
      left,
      FOOTER_TOP,
    );
  return [
    ...items,
    ...inFooter(page.footnote ?? '', { ...STYLES.folio, face: 'italic' }, !isOnRight),
    ...inFooter(String(number), STYLES.folio, isOnRight),
  ];
}

interface ChapterPage {
  page: UnboundPage;
  chapterId: string | null;
}

const inChapter = (chapterId: string | null, pages: UnboundPage[]): ChapterPage[] =>
  pages.map((page) => ({ page, chapterId }));

const numbered = (pages: ChapterPage[], gutter: number): Page[] =>
  pages.map(({ page, chapterId }, index) => ({
    number: index + 1,
    kind: page.kind,
    chapterId,
    memories: page.memories,
    width: PRINT.pageSize,
    height: PRINT.pageSize,
    bleed: PRINT.bleed,
    items: itemsOf(page, index + 1, gutter),
  }));

/** A chapter's pages to read one at a time, so with no gutter and no note about a facing page. */
export function loosePages(chapterId: string, pages: UnboundPage[]): Page[] {
  const single = pages.map((page) => ({ ...page, footnote: undefined }));
  return numbered(inChapter(chapterId, single), 0);
}

/** A volume's pages: its sections between front and back matter, made up to a printable count. */
export function bindPages(
  sections: Section[],
  details: TitleDetails,
  { isLast, holdsLoss }: { isLast: boolean; holdsLoss: boolean },
  theme: Theme,
): Page[] {
  const front = frontPages(sections, details, theme);
  const usedCount = front.length + sum(sections.map(({ pages }) => pages.length)) + 1;
  const pageCount = Math.max(PRINT.minPages, usedCount + (usedCount % 2));
  const back = [...ruledPages(pageCount - usedCount, holdsLoss, theme), closingPage(isLast, theme)];

  const inOrder = [
    ...inChapter(null, front),
    ...sections.flatMap(({ chapter, pages }) => inChapter(chapter.id, pages)),
    ...inChapter(null, back),
  ];
  return numbered(inOrder, gutterFor(pageCount));
}
