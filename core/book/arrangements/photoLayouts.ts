import { isWordless, type Entry } from '../contents/entries';
import { inMiddleOf, indented } from '../layout/blocks';
import { wholePhotoPage, type Candidate } from '../layout/segments';
import { edgeToEdge, isPanorama, photoPage } from './bleeds';
import { hashOf } from './hash';
import { labelOf, noteWords, withLabel } from './notes';
import { above, beside, halfPageOf, type Subject } from './photoCandidates';

/** A way to lay a memory out that a parent can pick. */
export interface Layout<Of> {
  name: string;
  /** None where it doesn't suit the memory. */
  candidates: (subject: Of, entry: Entry) => Candidate[];
}

const COSTS = {
  wordlessPhotoOnItsOwnPage: 14,
  everydayBleed: 9,
  prominentInsideMargins: 14,
  spread: 12,
};

/** Leaves room on the page for one short moment. */
const MOST_OF_PAGE = 0.74;
const SPREAD = { titleSize: 36, margin: 30 };

const costing = (extra: number, candidates: Candidate[]) =>
  candidates.map((candidate) => ({ ...candidate, cost: candidate.cost + extra }));

function offTheEdges({ group, words, design }: Subject): Candidate[] {
  const page = group.length === 1 && words && edgeToEdge(group[0].photo, words, design);
  return page ? [wholePhotoPage(page, design.contentSize)] : [];
}

/** The words alone on the left, and the photo on the right. */
function spread({ group, words, room, design }: Subject, entry: Entry): Candidate[] {
  if (group.length > 1 || !words || isWordless(entry)) return [];
  const width = design.contentSize - 2 * SPREAD.margin;
  const large = withLabel(labelOf(entry), noteWords(entry, design, SPREAD.titleSize), design);
  const centred = indented(SPREAD.margin, large({ width, align: 'center' }));
  if (centred.height > room) return [];
  const opposite = photoPage(group[0].photo, [], design);
  return [
    {
      look: 'photos',
      ...inMiddleOf(room, centred),
      stretch: 0,
      cost: 0,
      needsLeftPage: true,
      opposite,
    },
  ];
}

/** With nothing else on its page, so that its words can't be taken for another photo's. */
function alone({ room }: Subject, candidate: Candidate): Candidate {
  const height = candidate.height + candidate.stretch;
  const draw: Candidate['draw'] = (x, y, _room, photoOnRight) =>
    candidate.draw(x, y + (room - height) * 0.42, height, photoOnRight);
  return { ...candidate, height: room, stretch: 0, draw };
}

/** A draft stores a place in this list, so add to its end. */
export const PHOTO_LAYOUTS: Layout<Subject>[] = [
  { name: 'Large', candidates: (subject) => above(subject, subject.room) },
  { name: 'Second grid', candidates: (subject) => above(subject, subject.room, 1) },
  { name: 'Third grid', candidates: (subject) => above(subject, subject.room, 2) },
  { name: 'Half a page', candidates: (subject) => above(subject, halfPageOf(subject.design)) },
  {
    name: 'Beside its words',
    candidates: (subject) => beside(subject, halfPageOf(subject.design)),
  },
  { name: 'Edge to edge', candidates: offTheEdges },
  { name: 'A whole spread', candidates: spread },
];

/** The sizes that photos may take among other memories. */
export function everydayCandidates(subject: Subject): Candidate[] {
  const { group, room, design } = subject;
  const halfPage = halfPageOf(design);
  const mostOfPage = MOST_OF_PAGE * design.contentSize;
  return [
    ...above(subject, room),
    ...(mostOfPage < room ? above(subject, mostOfPage) : []),
    ...(group.length <= 3 ? above(subject, halfPage) : []),
    ...(group.length <= 2 ? beside(subject, halfPage) : []),
  ];
}

function prominentCandidates(subject: Subject, entry: Entry): Candidate[] {
  const onSpread = spread(subject, entry);
  if (subject.group[0].photo.wholePage && onSpread.length > 0) return onSpread;
  const inMargins = above(subject, subject.room).map((each) =>
    alone(subject, { ...each, cost: 0 }),
  );
  return [
    ...offTheEdges(subject),
    ...costing(COSTS.prominentInsideMargins, inMargins),
    // Its other photos take the facing page, if it has any.
    ...(entry.photos.length === 1 ? costing(COSTS.spread, onSpread) : []),
  ];
}

/** What the book chooses among when the parent hasn't. Size follows meaning. */
export function automaticCandidates(subject: Subject, entry: Entry): Candidate[] {
  if (entry.isProminent) return prominentCandidates(subject, entry);
  const { group, design } = subject;
  const everyday = everydayCandidates(subject);
  if (group.length > 1) return everyday;

  const { photo } = group[0];
  if (isWordless(entry) && !design.isRoomy && !isPanorama(photo)) {
    const isLarge = ({ height }: Candidate) => height > halfPageOf(design);
    return everyday.flatMap((each) =>
      costing(isLarge(each) ? COSTS.wordlessPhotoOnItsOwnPage : 0, [each]),
    );
  }
  // Some everyday photos run off the page, so that the pages vary.
  const prefersBleed = isPanorama(photo) || hashOf(photo.id) > 0.8;
  return [...everyday, ...costing(prefersBleed ? 1 : COSTS.everydayBleed, offTheEdges(subject))];
}
