import { FRAME, sum } from './layout/blocks';
import { textBlock } from './layout/textBlocks';
import { closingLeaf, ruledLeaves } from './pages/backMatter';
import { contentsLeaves, contentsPageCount } from './pages/contents';
import { dedicationLeaf, frontispieceLeaf, titleLeaf, type Titling } from './pages/frontMatter';
import type { Leaf } from './pages/leaf';
import { gutterFor, PRINT } from './printProfile';
import { TYPE, type TextStyle } from './text/styles';
import type { Theme } from './themes';
import type { Item, Page, PageKind } from './types';
import type { Section } from './volumes';

const NUMBERED: PageKind[] = ['memories', 'ruled'];
const FOLIO_TOP = PRINT.pageSize - PRINT.safeMargin - TYPE.folio.leading;
const MARGINS = PRINT.pageSize - FRAME.size;

function frontLeaves(sections: Section[], titling: Titling, theme: Theme): Leaf[] {
  // The first chapter's, after the title, the dedication and the contents.
  const usualPage = 3 + contentsPageCount(sections.length);
  const needsFrontispiece = sections[0]?.startsOnRight !== (usualPage % 2 === 1);
  let page = usualPage + (needsFrontispiece ? 1 : 0);
  const lines = sections.map(({ chapter: { label, title }, leaves }) => {
    const line = { label, title, page };
    page += leaves.length;
    return line;
  });
  return [
    titleLeaf(titling, theme),
    ...(needsFrontispiece ? [frontispieceLeaf(titling, theme)] : []),
    dedicationLeaf(titling),
    ...contentsLeaves(lines, theme),
  ];
}

function itemsOf(leaf: Leaf, number: number, pageCount: number): Item[] {
  const isOnRight = number % 2 === 1;
  const inner = MARGINS / 2 + gutterFor(pageCount) / 3;
  const left = isOnRight ? inner : MARGINS - inner;
  const items = leaf.draw(left, isOnRight);

  const footIsTaken = items.some(({ box }) => box.y + box.height > FOLIO_TOP);
  if (footIsTaken || !NUMBERED.includes(leaf.kind)) return items;
  const atFoot = (text: string, style: TextStyle, onRight: boolean) =>
    textBlock(text, style, { width: FRAME.size, align: onRight ? 'right' : 'left' }).draw(
      left,
      FOLIO_TOP,
    );
  return [
    ...items,
    ...atFoot(leaf.footnote ?? '', { ...TYPE.folio, face: 'italic' }, !isOnRight),
    ...atFoot(String(number), TYPE.folio, isOnRight),
  ];
}

/** A volume's pages: its sections between front and back matter, made up to a printable count. */
export function bindPages(
  sections: Section[],
  titling: Titling,
  isLast: boolean,
  theme: Theme,
): Page[] {
  const front = frontLeaves(sections, titling, theme);
  const written = front.length + sum(sections.map(({ leaves }) => leaves.length)) + 1;
  const pageCount = Math.max(PRINT.minPages, written + (written % 2));
  const back = [...ruledLeaves(pageCount - written, theme), closingLeaf(isLast, theme)];

  const inChapter = (chapterId: string | null, leaves: Leaf[]) =>
    leaves.map((leaf) => ({ leaf, chapterId }));
  return [
    ...inChapter(null, front),
    ...sections.flatMap(({ chapter, leaves }) => inChapter(chapter.id, leaves)),
    ...inChapter(null, back),
  ].map(({ leaf, chapterId }, index) => ({
    number: index + 1,
    kind: leaf.kind,
    chapterId,
    memories: leaf.memories,
    width: PRINT.pageSize,
    height: PRINT.pageSize,
    bleed: PRINT.bleed,
    items: itemsOf(leaf, index + 1, pageCount),
  }));
}
