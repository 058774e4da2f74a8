import {
  belongingTo,
  FRAME,
  motif,
  NOTHING,
  SPARSE_BELOW,
  stack,
  sum,
  type Block,
} from '../layout/blocks';
import { onCardInMeadow } from '../layout/meadowPage';
import type { Piece } from '../layout/options';
import { paginate, type Row } from '../layout/paginate';
import { joined } from '../layout/textBlocks';
import type { Theme } from '../themes';
import type { Arrangement, Item, PlacedMemory } from '../types';
import type { Leaf } from './leaf';

const MOST_ADDED_TO_GAP = 30;
const ORNAMENT = { between: 20, atEnd: 44 };
const PROSE: Arrangement[] = ['letter', 'story'];

const isProse = (row?: Row) => row !== undefined && PROSE.includes(row.choice.arrangement);

const startsMemory = ({ piece }: Row) => piece.part === 'start';

const gapsAbove = (rows: Row[]) => sum(rows.map(({ piece }) => piece.gapAbove));

function isSparse(rows: Row[]): boolean {
  const gapsInsideMemories = gapsAbove(rows.slice(1).filter((row) => !startsMemory(row)));
  const tallest = sum(rows.map(({ choice }) => choice.height + choice.stretch));
  return tallest + gapsInsideMemories < SPARSE_BELOW;
}

/** Shares out the frame's spare height: to the photos first, and then between memories. */
function columnOf(rows: Row[], mostAddedToGap: number, isOnRight: boolean): Block {
  const stretch = sum(rows.map(({ choice }) => choice.stretch));
  const used = sum(rows.map(({ choice }) => choice.height)) + gapsAbove(rows.slice(1));
  const stretched = Math.min(stretch, Math.max(0, FRAME.size - used));
  const starts = rows.slice(1).filter(startsMemory).length;
  const addedGap = Math.min(mostAddedToGap, (FRAME.size - used - stretched) / Math.max(1, starts));

  return {
    height: used + stretched + addedGap * starts,
    draw(left, top) {
      const items: Item[] = [];
      let y = top;
      let photoOnRight = isOnRight;
      rows.forEach((row, index) => {
        const { piece, choice } = row;
        const gap = index === 0 ? 0 : piece.gapAbove + (startsMemory(row) ? addedGap : 0);
        if (startsMemory(row) && isProse(row) && isProse(rows[index - 1])) {
          const sprig = motif('sprig', ORNAMENT.between, FRAME.size);
          items.push(...sprig.draw(left, y + (gap - sprig.height) / 2));
        }
        const height = choice.height + (stretch > 0 ? (stretched * choice.stretch) / stretch : 0);
        const drawn = choice.draw({ x: left, y: y + gap, height, photoOnRight });
        const [memory, another] = choice.memories;
        items.push(...(memory && !another ? belongingTo(memory.memoryId, drawn) : drawn));
        if (choice.arrangement === 'photoBeside') photoOnRight = !photoOnRight;
        y += gap + height;
      });
      return items;
    },
  };
}

function drawRows(rows: Row[], left: number, isOnRight: boolean): Item[] {
  const column = columnOf(rows, MOST_ADDED_TO_GAP, isOnRight);
  const spare = FRAME.size - column.height;
  if (!isProse(rows[0])) return column.draw(left, FRAME.top + spare * 0.42);

  const hasRoomForTailpiece = spare > 2.5 * ORNAMENT.atEnd;
  const tailpiece = hasRoomForTailpiece ? motif('posy', ORNAMENT.atEnd, FRAME.size) : NOTHING;
  return stack(column, 36, tailpiece).draw(left, FRAME.top);
}

const platesOf = (rows: Row[]): Leaf[] =>
  rows.flatMap(({ choice }) =>
    (choice.plates ?? []).flatMap(({ arrangement, draw }) =>
      choice.memories.map((memory) => ({
        kind: 'memories',
        memories: [{ ...memory, arrangement }],
        draw: (left) => belongingTo(memory.memoryId, draw(left)),
      })),
    ),
  );

/** "Opposite: 26 March", which ties a photo with no words on it to its memory. */
function plateNote(rows: Row[], isOnRight: boolean): string {
  const [before, after] = isOnRight ? ['Opposite', 'Overleaf'] : ['Previous page', 'Opposite'];
  return joined(
    rows.map(({ choice }, index) => {
      const [plate] = choice.plates ?? [];
      return plate ? `${index === 0 ? before : after}: ${plate.date}` : null;
    }),
  );
}

/** The pages that `pieces` fill, with their plates around them. */
export function memoryLeaves(pieces: Piece[], firstPage: number, theme: Theme): Leaf[] {
  // A memory's arrangement is chosen where it starts, and can be changed from any of its pages.
  const nextVariants = new Map<string, number | null>();
  function memoriesOn(rows: Row[]): PlacedMemory[] {
    const firstRows = rows.filter(({ piece }, index) => index === 0 || piece.part === 'start');
    return firstRows.flatMap(({ piece, choice }) =>
      choice.memories.map((memory) => {
        if (piece.part === 'start') nextVariants.set(memory.memoryId, memory.nextVariant);
        return { ...memory, nextVariant: nextVariants.get(memory.memoryId) ?? null };
      }),
    );
  }

  const leaves: Leaf[] = [];
  const pages = paginate(pieces, firstPage);
  for (const rows of pages) {
    const isEndOfLastLetter = rows === pages.at(-1) && rows[0]?.piece.part === 'lines';
    const needsCard = isSparse(rows) && !isEndOfLastLetter;
    leaves.push(...platesOf(rows.slice(0, 1)));
    leaves.push({
      kind: 'memories',
      memories: memoriesOn(rows),
      footnote: plateNote(rows, (firstPage + leaves.length) % 2 === 1),
      draw: (left, isOnRight) =>
        needsCard
          ? onCardInMeadow(columnOf(rows, 0, isOnRight), left, theme)
          : drawRows(rows, left, isOnRight),
    });
    leaves.push(...platesOf(rows.slice(1)));
  }
  return leaves;
}
