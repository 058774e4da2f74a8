import {
  art,
  background,
  box,
  centredArt,
  CONTENT,
  inMiddleOfPage,
  shape,
  stack,
  TEXT_INSET,
  TEXT_WIDTH,
} from '../layout/blocks';
import { textBlock } from '../layout/textBlocks';
import { resized, STYLES } from '../text/styles';
import type { Theme } from '../themes';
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

const RULES = { count: 15, step: 28, top: CONTENT.top + 84 };

const CREDITS = [
  'Made with Plumlet. Set in Literata, Montserrat and Noto.',
  'Emoji adapted from Twemoji, © Twitter, Inc. and other contributors, under CC BY 4.0.',
].join('\n');

/** Pages to write on, with a heading for every two. After a loss, none suggests what to write. */
export const ruledPages = (count: number, holdsLoss: boolean, theme: Theme): UnboundPage[] =>
  Array.from({ length: count }, (_, index) =>
    unboundPage('ruled', (left) => {
      const x = left + TEXT_INSET;
      const heading = (holdsLoss ? [FIRST_HEADING] : RULED_HEADINGS)[index / 2] ?? '';
      return [
        ...textBlock(heading, STYLES.title, { width: TEXT_WIDTH - 50 }).draw(x, CONTENT.top + 16),
        art(heading ? 'sprig' : 'posy', box(x + TEXT_WIDTH - 34, CONTENT.top + 12, 34, 34)),
        ...Array.from({ length: RULES.count }, (_, line) =>
          shape(box(x, RULES.top + line * RULES.step, TEXT_WIDTH, 0.6), theme.rule),
        ),
      ];
    }),
  );

export function closingPage(isLastVolume: boolean, theme: Theme): UnboundPage {
  const centred = { width: CONTENT.size, align: 'center' } as const;
  const words = isLastVolume ? 'Kept with love.' : 'The story goes on in the next volume.';
  const message = stack(
    centredArt('plumlet', 56, CONTENT.size),
    16,
    textBlock(words, resized(STYLES.lead, 19), centred),
  );
  const credits = textBlock(CREDITS, resized(STYLES.caption, 8), centred);
  return unboundPage('closing', (left) => [
    background(theme.sky),
    ...inMiddleOfPage(message, left),
    ...credits.draw(left, CONTENT.top + CONTENT.size - credits.height),
  ]);
}
