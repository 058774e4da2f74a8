import {
  art,
  box,
  FRAME,
  inMiddleOfPage,
  MEASURE,
  MEASURE_INSET,
  motif,
  shape,
  stack,
  wash,
} from '../layout/blocks';
import { textBlock } from '../layout/textBlocks';
import { resized, TYPE } from '../text/styles';
import type { Theme } from '../themes';
import { leafOf, type Leaf } from './leaf';

const INVITATIONS = [
  'In our own hand',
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

const RULES = { count: 15, step: 28, top: FRAME.top + 84 };

const COLOPHON = [
  'Made with Plumlet. Set in Literata, Montserrat and Noto.',
  'Emoji adapted from Twemoji, © Twitter, Inc. and other contributors, under CC BY 4.0.',
].join('\n');

/** Pages to write on, with a heading for every two. */
export const ruledLeaves = (count: number, theme: Theme): Leaf[] =>
  Array.from({ length: count }, (_, index) =>
    leafOf('ruled', (left) => {
      const x = left + MEASURE_INSET;
      const heading = INVITATIONS[index / 2] ?? '';
      return [
        ...textBlock(heading, TYPE.title, { width: MEASURE - 50 }).draw(x, FRAME.top + 16),
        art(heading ? 'sprig' : 'posy', box(x + MEASURE - 34, FRAME.top + 12, 34, 34)),
        ...Array.from({ length: RULES.count }, (_, line) =>
          shape(box(x, RULES.top + line * RULES.step, MEASURE, 0.6), theme.rule),
        ),
      ];
    }),
  );

export function closingLeaf(isLastVolume: boolean, theme: Theme): Leaf {
  const centred = { width: FRAME.size, align: 'center' } as const;
  const words = isLastVolume ? 'Kept with love.' : 'The story goes on in the next volume.';
  const farewell = stack(
    motif('plumlet', 56, FRAME.size),
    16,
    textBlock(words, resized(TYPE.lead, 19), centred),
  );
  const colophon = textBlock(COLOPHON, resized(TYPE.caption, 8), centred);
  return leafOf('closing', (left) => [
    wash(theme.sky),
    ...inMiddleOfPage(farewell, left),
    ...colophon.draw(left, FRAME.top + FRAME.size - colophon.height),
  ]);
}
