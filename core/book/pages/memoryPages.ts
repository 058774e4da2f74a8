import { belongingTo, FRAME, motif, sum } from '../layout/blocks';
import type { Piece } from '../layout/options';
import { paginate, type Row } from '../layout/paginate';
import { joined } from '../layout/textBlocks';
import type { Arrangement, Item, PlacedMemory } from '../types';
import type { Leaf } from './leaf';

const MOST_ADDED_TO_GAP = 30;
const ORNAMENT = { between: 20, atEnd: 44 };
const PROSE: Arrangement[] = ['letter', 'story'];

const isProse = (row?: Row) => row !== undefined && PROSE.includes(row.choice.arrangement);

/** Shares out the spare height: to the photos first, then between memories, then to the margins. */
function drawRows(rows: Row[], left: number, isOnRight: boolean): Item[] {
  const below = rows.slice(1);
  const stretch = sum(rows.map(({ choice }) => choice.stretch));
  const used =
    sum(rows.map(({ choice }) => choice.height)) + sum(below.map(({ piece }) => piece.gapAbove));
  const stretched = Math.min(stretch, Math.max(0, FRAME.size - used));
  const starts = below.filter(({ piece }) => piece.part === 'start').length;
  const addedGap = Math.min(
    MOST_ADDED_TO_GAP,
    (FRAME.size - used - stretched) / Math.max(1, starts),
  );
  const spare = FRAME.size - used - stretched - addedGap * starts;

  const items: Item[] = [];
  const hangsFromTop = isProse(rows[0]);
  let y = FRAME.top + (hangsFromTop ? 0 : spare * 0.42);
  let photoOnRight = isOnRight;
  rows.forEach((row, index) => {
    const { piece, choice } = row;
    const gap = index === 0 ? 0 : piece.gapAbove + (piece.part === 'start' ? addedGap : 0);
    if (piece.part === 'start' && isProse(row) && isProse(rows[index - 1])) {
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

  const hasRoomForTailpiece = hangsFromTop && spare > 2.5 * ORNAMENT.atEnd;
  const tailpiece = motif('posy', ORNAMENT.atEnd, FRAME.size);
  return hasRoomForTailpiece ? [...items, ...tailpiece.draw(left, y + 36)] : items;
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
export function memoryLeaves(pieces: Piece[], firstPage: number): Leaf[] {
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
  for (const rows of paginate(pieces, firstPage)) {
    leaves.push(...platesOf(rows.slice(0, 1)));
    leaves.push({
      kind: 'memories',
      memories: memoriesOn(rows),
      footnote: plateNote(rows, (firstPage + leaves.length) % 2 === 1),
      draw: (left, isOnRight) => drawRows(rows, left, isOnRight),
    });
    leaves.push(...platesOf(rows.slice(1)));
  }
  return leaves;
}
