import { FRAME, SPARSE_BELOW } from './blocks';
import type { Choice, Piece } from './options';

// Chooses an option for each piece and the places where pages end, all at once, so that the
// chapter as a whole costs least. It works back from the end, and each piece can begin only a
// bounded number of pages, so the time grows in step with the chapter.

const COSTS = {
  page: 10,
  /** Times the square of the share left empty. */
  emptiness: 70,
  emptinessMidText: 600,
  sparsePage: 400,
  sparseLastPage: 20,
  breakBefore: { start: 0, lines: 26, more: 10 },
  twoPanelsTogether: 14,
  plateOutOfSight: 40,
  plateAwayFromMemory: 200,
};

const MOST_MEMORIES_ON_PAGE = 4;
const ROUNDING = 0.001;

export interface Row {
  piece: Piece;
  choice: Choice;
}

/** A page filled from the top as far as its last row. */
interface Filling extends Row {
  above: Filling | null;
  /** The first piece that isn't on it. */
  end: number;
  height: number;
  stretch: number;
  /** Of the height, what lies between memories. */
  gaps: number;
  /** Rows other than running text. */
  blocks: number;
  cost: number;
  /** The first row's plates go before the page, and any others after it. */
  platesBefore: number;
  platesAfter: number;
}

interface Plan {
  cost: number;
  page: Filling | null;
  next: Plan | null;
}

function withRow(above: Filling | null, start: number, piece: Piece, choice: Choice): Filling {
  const gap = above ? piece.gapAbove : 0;
  const plates = choice.plates?.length ?? 0;
  const partsPlate = piece.part === 'start' && above !== null && above.platesAfter > 0;
  const repeatsPanel = choice.arrangement === 'panel' && above?.choice.arrangement === 'panel';
  const clash =
    (partsPlate ? COSTS.plateAwayFromMemory : 0) + (repeatsPanel ? COSTS.twoPanelsTogether : 0);
  return {
    piece,
    choice,
    above,
    end: start + Math.max(1, choice.memories.length),
    height: (above?.height ?? 0) + gap + choice.height,
    stretch: (above?.stretch ?? 0) + choice.stretch,
    gaps: (above?.gaps ?? 0) + (piece.part === 'start' ? gap : 0),
    blocks: (above?.blocks ?? 0) + (piece.part === 'lines' ? 0 : 1),
    cost: (above?.cost ?? 0) + choice.cost + clash,
    platesBefore: above ? above.platesBefore : plates,
    platesAfter: above ? above.platesAfter + plates : 0,
  };
}

/** Every page that can begin with the piece at `start`. */
function fillingsFrom(pieces: Piece[], start: number): Filling[] {
  const fillings: Filling[] = [];
  function extend(above: Filling | null, index: number) {
    const piece = pieces[index];
    if (!piece) return;
    if (above?.blocks === MOST_MEMORIES_ON_PAGE && piece.part !== 'lines') return;
    const room = above ? FRAME.size + ROUNDING - above.height - piece.gapAbove : Infinity;
    for (const choice of piece.options) {
      if (choice.height > room) continue;
      const filling = withRow(above, index, piece, choice);
      fillings.push(filling);
      extend(filling, filling.end);
    }
  }
  extend(null, start);
  return fillings;
}

function costOfPage(page: Filling, following: Piece | undefined): number {
  const filled = Math.min(FRAME.size, page.height + page.stretch);
  const empty = 1 - filled / FRAME.size;
  const emptiness = following?.part === 'lines' ? COSTS.emptinessMidText : COSTS.emptiness;
  const isSparse = filled - page.gaps < SPARSE_BELOW;
  const sparseness = following ? COSTS.sparsePage : COSTS.sparseLastPage;
  return (
    COSTS.page +
    page.cost +
    emptiness * empty * empty +
    (isSparse ? sparseness : 0) +
    COSTS.breakBefore[following?.part ?? 'start']
  );
}

/** The rows of each page. `firstPage` is its number, which tells left-hand pages from right. */
export function paginate(pieces: Piece[], firstPage: number): Row[][] {
  const done: Plan = { cost: 0, page: null, next: null };
  // The best plan from each piece on: if it begins a left-hand page, and if a right-hand one.
  const plans: Plan[][] = [...pieces.map(() => []), [done, done]];

  for (let start = pieces.length - 1; start >= 0; start--) {
    const best = plans[start] ?? [];
    for (const page of fillingsFrom(pieces, start)) {
      const { platesBefore, platesAfter } = page;
      const pageCost = costOfPage(page, pieces[page.end]);
      for (const side of [0, 1]) {
        const isOnRight = (side + platesBefore) % 2 === 1;
        const hidesPlate = (isOnRight ? platesAfter : platesBefore) > 0;
        const next = plans[page.end]?.[(side + platesBefore + 1 + platesAfter) % 2];
        if (!next) throw new Error('A piece of the book has no arrangement');
        const cost = pageCost + (hidesPlate ? COSTS.plateOutOfSight : 0) + next.cost;
        if (cost < (best[side]?.cost ?? Infinity)) best[side] = { cost, page, next };
      }
    }
  }

  const pages: Row[][] = [];
  for (let plan = plans[0]?.[firstPage % 2] ?? null; plan?.page; plan = plan.next) {
    const rows: Row[] = [];
    for (let row: Filling | null = plan.page; row; row = row.above) rows.unshift(row);
    pages.push(rows);
  }
  return pages;
}
