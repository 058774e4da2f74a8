import type { Design } from './design';
import { textBlock } from './layout/textBlocks';
import type { UnboundPage } from './pages/unboundPage';
import { STYLES, type TextStyle } from './text/styles';
import type { Item, Page } from './types';

/** What all the pages of one volume share. */
export interface PageSetup {
  design: Design;
  gutter: number;
  /** How many each drawing shows. */
  plumlets: number;
}

/** Wherever a drawing has a plumlet, twins each get their own. */
export const withPlumlets = (items: Item[], plumlets: number) =>
  plumlets === 1
    ? items
    : items.map((item) => (item.kind === 'art' ? { ...item, plumlets } : item));

function itemsOf(page: UnboundPage, number: number, footnote: string, setup: PageSetup): Item[] {
  const { contentSize: width, format } = setup.design;
  const isOnRight = number % 2 === 1;
  const margins = format.pageSize - width;
  const inner = margins / 2 + setup.gutter / 3;
  const left = isOnRight ? inner : margins - inner;
  const items = withPlumlets(page.draw(left, isOnRight), setup.plumlets);

  const footerTop = format.pageSize - format.safeMargin - STYLES.folio.leading;
  const coversFooter = items.some(({ box }) => box.y + box.height > footerTop);
  if (coversFooter || page.kind === 'title' || page.kind === 'dedication') return items;
  const inFooter = (text: string, style: TextStyle, onRight: boolean) =>
    textBlock(text, style, { width, align: onRight ? 'right' : 'left' }).draw(left, footerTop);
  return [
    ...items,
    ...inFooter(footnote, { ...STYLES.folio, face: 'italic' }, !isOnRight),
    ...inFooter(String(number), STYLES.folio, isOnRight),
  ];
}

/** Gives pages their numbers and margins. Each is drawn only when its items are asked for. */
export function numbered(pages: UnboundPage[], setup: PageSetup, firstNumber = 1): Page[] {
  const { pageSize, bleed } = setup.design.format;
  return pages.map((page, index) => {
    const number = firstNumber + index;
    let items: Item[] | undefined;
    return {
      number,
      kind: page.kind,
      chapterId: page.chapterIds[0] ?? null,
      memoryIds: page.memoryIds,
      hasPhoto: page.hasPhoto,
      width: pageSize,
      height: pageSize,
      bleed,
      get items() {
        const date = pages[number % 2 === 1 ? index - 1 : index + 1]?.dateOfPhoto;
        return (items ??= itemsOf(page, number, date ? `Opposite: ${date}` : '', setup));
      },
    };
  });
}
