import type { Entry } from '../contents/entries';
import type { Design } from '../design';
import type { ArtName } from '../draw/art';
import {
  box,
  centredArt,
  EMPTY_BLOCK,
  indented,
  inMiddleOf,
  shape,
  stack,
  type Block,
} from '../layout/blocks';
import { fixedHeight, withExtraCost, type Candidate } from '../layout/segments';
import { labelBlock } from '../layout/textBlocks';
import { hashOf } from './hash';
import { inMeadow, SKY_SHARE } from './meadow';
import { labelOf, noteWords, withLabel } from './notes';
import type { Layout } from './photoLayouts';

// A note with no photo. Its date, a rule or a tint sets it apart from any photo on its page.

interface Space {
  /** The height that the note may take, which is less under a chapter's heading. */
  room: number;
  design: Design;
}

const ORNAMENTS: ArtName[] = ['plumlet', 'posy', 'sun', 'sprig'];
const MARGIN = { width: 112, gap: 16 };
const PANEL = { padding: 22, stretch: 110, minProminentHeight: 170 };

/** As in a diary: the date in the margin, then a thin rule and the words. */
function diary({ design }: Space, entry: Entry): Candidate[] {
  const { contentSize, theme } = design;
  const margin = { width: MARGIN.width, align: 'right' } as const;
  const date = stack(...labelOf(entry).map((part) => labelBlock([part], theme, margin)));
  const width = contentSize - MARGIN.width - 2 * MARGIN.gap;
  const words = noteWords(entry, design)({ width });
  const height = Math.max(date.height + 4, words.height);
  const draw: Block['draw'] = (x, y) => [
    ...date.draw(x, y + 4),
    shape(box(x + MARGIN.width + MARGIN.gap, y, 0.75, height), theme.rule),
    ...words.draw(x + contentSize - width, y),
  ];
  return height > contentSize ? [] : [fixedHeight('words', { height, draw })];
}

/** Centred, and under a small drawing in the illustrated style. */
function centred(entry: Entry, titleSize: number, design: Design): Block {
  const width = design.contentSize - 4 * PANEL.padding;
  const drawing = ORNAMENTS[Number(entry.day.slice(-2)) % ORNAMENTS.length] ?? 'plumlet';
  const hasOrnament = design.hasDrawings && !entry.recording;
  const words = withLabel(labelOf(entry), noteWords(entry, design, titleSize), design);
  return indented(
    2 * PANEL.padding,
    stack(
      hasOrnament ? centredArt(drawing, 1.5 * titleSize, width) : EMPTY_BLOCK,
      8,
      words({ width, align: entry.recording ? 'left' : 'center' }),
    ),
  );
}

function panel({ room, design }: Space, entry: Entry): Candidate[] {
  const { contentSize, theme, hasDrawings } = design;
  const words = centred(entry, entry.isProminent && room === contentSize ? 28 : 20, design);
  const least = entry.isProminent ? PANEL.minProminentHeight : 0;
  const height = Math.max(least, words.height + 2 * PANEL.padding);
  const color = hasDrawings && hashOf(entry.id) < 0.5 ? theme.sky : theme.card;
  const draw: Candidate['draw'] = (x, y, drawnHeight) => [
    shape(box(x, y, contentSize, drawnHeight), color, hasDrawings ? 14 : 0),
    ...inMiddleOf(drawnHeight, words).draw(x, y),
  ];
  return height > contentSize
    ? []
    : [{ look: 'panel', height, stretch: PANEL.stretch, cost: 0, draw }];
}

function ownPage({ room, design }: Space, entry: Entry): Candidate[] {
  const words = centred(entry, 34, design);
  if (words.height > SKY_SHARE * room) return [];
  const isInMeadow = design.hasDrawings && room === design.contentSize;
  const page = isInMeadow
    ? { height: room, draw: (x: number) => inMeadow(words, x, design) }
    : inMiddleOf(room, words);
  return [fixedHeight('words', page)];
}

/** A draft stores a place in this list, so add to its end. */
export const WORD_LAYOUTS: Layout<Space>[] = [
  { name: 'As in a diary', candidates: diary },
  { name: 'On a panel', candidates: panel },
  { name: 'Its own page', candidates: ownPage },
];

export function automaticWordCandidates(space: Space, entry: Entry): Candidate[] {
  const prefersPanel = entry.isProminent || entry.recording !== null || hashOf(entry.id) < 0.2;
  const onPanel = withExtraCost(prefersPanel ? 0 : 6, panel(space, entry));
  const needsPanel = entry.isProminent && onPanel.length > 0;
  // Only the meadow makes a page of a few words worth its price.
  const mayHavePage = space.design.hasDrawings;
  return [
    ...(needsPanel ? [] : withExtraCost(prefersPanel ? 12 : 0, diary(space, entry))),
    ...onPanel,
    ...(mayHavePage ? withExtraCost(entry.isProminent ? 20 : 40, ownPage(space, entry)) : []),
  ];
}
