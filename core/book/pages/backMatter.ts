import type { BookPhoto } from '../contents/entries';
import type { Design } from '../design';
import {
  art,
  background,
  box,
  centredArt,
  EMPTY_BLOCK,
  inMiddleOfPage,
  rule,
  stack,
} from '../layout/blocks';
import { centredPhoto, smallFrame } from '../layout/photos';
import { textBlock } from '../layout/textBlocks';
import { resized, STYLES } from '../text/styles';
import { unboundPage, type UnboundPage } from './unboundPage';

const FIRST_HEADING = 'In our own hand';
const RULED_HEADINGS = [
  FIRST_HEADING,
  'Wishes for you',
  'The people who love you',
  'Songs and stories',
  'Places we went',
  'What made us laugh',
  'The world this year',
  'Little things to keep',
  'Notes from visitors',
  'One more thing to say',
];

const LAST_PHOTO_SIDE = 180;
const RULES = { step: 28, top: 78 };

const CREDITS =
  'Made with Plumlet. Set in Literata, Montserrat and Noto. ' +
  'Emoji adapted from Twemoji, © Twitter, Inc. and other contributors, under CC BY 4.0.';

/** Pages to write on, with a heading for each spread. After a loss, none suggests what to write. */
export function ruledPages(count: number, holdsLoss: boolean, design: Design): UnboundPage[] {
  const { contentSize: size, contentTop: top, hasDrawings, theme } = design;
  const headings = holdsLoss ? [FIRST_HEADING] : RULED_HEADINGS;
  const lineCount = Math.floor((size - RULES.top) / RULES.step) + 1;
  return Array.from({ length: count }, (_, index) =>
    unboundPage('ruled', (left, isOnRight) => {
      const beginsSpread = index === 0 || !isOnRight;
      const heading = beginsSpread ? (headings[Math.ceil(index / 2)] ?? '') : '';
      const drawing = art(heading ? 'sprig' : 'posy', box(left + size - 34, top, 34, 34));
      return [
        ...textBlock(heading, STYLES.title, { width: size - 50 }).draw(left, top),
        ...(hasDrawings ? [drawing] : []),
        ...Array.from({ length: lineCount }).flatMap((_, line) =>
          rule(size, theme.rule).draw(left, top + RULES.top + line * RULES.step),
        ),
      ];
    }),
  );
}

/** Below the content, so that any closing page can be the last and carry them. */
export function withCredits(page: UnboundPage, design: Design): UnboundPage {
  const { contentSize, contentTop, format } = design;
  const bottom = format.pageSize - format.safeMargin;
  const bounds = {
    width: contentSize,
    align: 'center',
    maxHeight: bottom - contentTop - contentSize - 8,
  } as const;
  const draw: UnboundPage['draw'] = (left, isOnRight) => {
    const credits = textBlock(CREDITS, resized(STYLES.caption, 6.5), bounds);
    return [...page.draw(left, isOnRight), ...credits.draw(left, bottom - credits.height)];
  };
  return { ...page, draw };
}

export const lastPage = (isLastVolume: boolean, photo: BookPhoto | null, design: Design) =>
  unboundPage(
    'last',
    (left) => {
      const { contentSize, hasDrawings } = design;
      const words = isLastVolume ? 'Kept with love.' : 'The story goes on in the next volume.';
      const drawing = hasDrawings ? centredArt('plumlet', 56, contentSize) : EMPTY_BLOCK;
      const message = stack(
        photo ? centredPhoto(photo, smallFrame(photo, LAST_PHOTO_SIDE), contentSize) : drawing,
        20,
        textBlock(words, resized(STYLES.lead, 19), { width: contentSize, align: 'center' }),
      );
      return [background(design), ...inMiddleOfPage(message, left, design)];
    },
    photo !== null,
  );
