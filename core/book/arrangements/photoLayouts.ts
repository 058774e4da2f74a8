import { isWordless, type Entry } from '../contents/entries';
import { inMiddleOf, indented } from '../layout/blocks';
import { isPanorama, suitsEdgeToEdge } from '../layout/photos';
import {
  fixedHeight,
  wholePhotoPage,
  withExtraCost,
  type Candidate,
  type DrawPage,
} from '../layout/segments';
import { edgeToEdge, photoPage } from './bleeds';
import { hashOf } from './hash';
import { labelOf, noteWords, withLabel } from './notes';
import {
  above,
  beside,
  halfPageOf,
  heightsFor,
  MAX_ON_HALF_PAGE,
  mostOfPageOf,
  type Subject,
} from './photoCandidates';

/** A way to lay a memory out that a parent can pick. */
export interface Layout<Of> {
  name: string;
  /** None where it doesn't suit the memory. */
  candidates: (subject: Of, entry: Entry) => Candidate[];
}

const COSTS = {
  wordlessPhotoOnItsOwnPage: 100,
  wordlessPhotoOutOfAlbum: 12,
  everydayBleed: 9,
  prominentInsideMargins: 14,
  // A spread is taken when it lets the next chapter open on the left, or the birth.
  spreadOfPhotos: 8,
  everydaySpread: 50,
};

/** The least that one photo can take, beside its words or above its date. */
const SMALL_HEIGHT = { beside: 162, above: 176 };
const SPREAD = { titleSize: 36, titleSizeUnderHeading: 24, margin: 30 };

function offTheEdges({ group, words, design }: Subject): Candidate[] {
  const page = group.length === 1 && words && edgeToEdge(group[0].photo, words, design);
  return page ? [wholePhotoPage(page, design.contentSize)] : [];
}

/** With nothing else on its page, so that its words can't be taken for another photo's. */
function alone({ room, design }: Subject, candidate: Candidate): Candidate {
  const height = candidate.height + candidate.stretch;
  const isUnderHeading = room < design.contentSize;
  const draw: Candidate['draw'] = (x, y, _room, isOnRight) =>
    candidate.draw(x, y + (isUnderHeading ? 0 : (room - height) * 0.42), height, isOnRight);
  return { ...candidate, height: room, stretch: 0, cost: 0, draw };
}

function wordsAlone({ room, design }: Subject, entry: Entry): Candidate[] {
  const width = design.contentSize - 2 * SPREAD.margin;
  const titleSize = room < design.contentSize ? SPREAD.titleSizeUnderHeading : SPREAD.titleSize;
  const large = withLabel(labelOf(entry), noteWords(entry, design, titleSize), design);
  const centred = indented(SPREAD.margin, large({ width, align: 'center' }));
  return isWordless(entry) || centred.height > room
    ? []
    : [fixedHeight('photos', inMiddleOf(room, centred))];
}

/** The first photo fills the right page, and the words have the left, under any other photos. */
function spread(subject: Subject, entry: Entry): Candidate[] {
  const { group, words, room, design } = subject;
  const [{ photo }, second, ...others] = group;
  if (!words || !(photo.wholePage || suitsEdgeToEdge(photo))) return [];
  const onLeft = second
    ? above({ ...subject, group: [second, ...others] }, room).map((each) => alone(subject, each))
    : wordsAlone(subject, entry);
  const opposite: DrawPage = (...place) => photoPage(photo, [], design)(...place);
  return onLeft.map((each) => ({
    ...each,
    needsLeftPage: true,
    opposite,
    pageOfWords: second ? undefined : 'left',
  }));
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
function everydayCandidates(subject: Subject): Candidate[] {
  const { group, under, words, room, design } = subject;
  // Prose can't go beside its photos, so it gets a low row of them instead.
  const aboveProse = under.height + SMALL_HEIGHT.above;
  const halfPage = halfPageOf(design);
  const mostOfPage = mostOfPageOf(design);
  return [
    ...above(subject, room),
    ...(mostOfPage < room ? above(subject, mostOfPage) : []),
    ...(group.length <= MAX_ON_HALF_PAGE ? above(subject, halfPage) : []),
    ...(!words && aboveProse < room ? above(subject, aboveProse) : []),
    ...(group.length <= 2 ? beside(subject, halfPage) : []),
    ...(group.length === 1 ? beside(subject, SMALL_HEIGHT.beside) : []),
  ];
}

/** A date doesn't fill a column, so these are never beside it. */
function aboveDate(subject: Subject): Candidate[] {
  const { group, room, design } = subject;
  const small = group.length === 1 ? [SMALL_HEIGHT.above] : [];
  return [...heightsFor(group.length, room, design), ...small].flatMap((height) =>
    above(subject, height),
  );
}

/** For photos that follow their memory's words. */
export function laterCandidates(subject: Subject, entry: Entry): Candidate[] {
  if (isWordless(entry) && !entry.isProminent) return wordlessCandidates(subject);
  const dated = aboveDate(subject);
  if (!entry.isProminent) return dated;
  const spreads = subject.group.length > 1 ? spread(subject, entry) : [];
  return [...dated, ...withExtraCost((dated[0]?.cost ?? 0) + COSTS.spreadOfPhotos, spreads)];
}

function prominentCandidates(subject: Subject, entry: Entry): Candidate[] {
  const { group, room } = subject;
  const spreads = spread(subject, entry);
  if (group[0].photo.wholePage && spreads.length > 0) return spreads;
  const inMargins = above(subject, room).map((each) => alone(subject, each));
  // Any photos that it has no room for take the facing page instead.
  const maySpread = entry.photos.length === group.length;
  return [
    ...offTheEdges(subject),
    ...withExtraCost(COSTS.prominentInsideMargins * group.length ** 2, inMargins),
    ...(maySpread ? spreads : []),
  ];
}

function wordlessCandidates(subject: Subject): Candidate[] {
  const { group, room, design } = subject;
  const dated = aboveDate(subject);
  const isUnderHeading = room < design.contentSize;
  if (group.length > 1 || isUnderHeading) return dated;
  if (isPanorama(group[0].photo) || design.spacing !== 'usual') {
    return [...dated, ...withExtraCost(COSTS.everydayBleed, offTheEdges(subject))];
  }
  const isLarge = ({ height, stretch }: Candidate) => height + stretch > halfPageOf(design) + 1;
  return [
    ...withExtraCost(COSTS.wordlessPhotoOnItsOwnPage, dated.filter(isLarge)),
    ...withExtraCost(
      COSTS.wordlessPhotoOutOfAlbum,
      dated.filter((each) => !isLarge(each)),
    ),
  ];
}

/** What the book chooses among when the parent hasn't. Size follows meaning. */
export function automaticCandidates(subject: Subject, entry: Entry): Candidate[] {
  if (entry.isProminent) return prominentCandidates(subject, entry);
  if (isWordless(entry)) return wordlessCandidates(subject);

  const [{ photo }, second] = subject.group;
  // Some everyday photos run off the page, so that the pages vary.
  const prefersBleed = isPanorama(photo) || hashOf(photo.id) > 0.8;
  const everyday = everydayCandidates(subject);
  const spreadCost =
    (everyday[0]?.cost ?? 0) + (second ? COSTS.spreadOfPhotos : COSTS.everydaySpread);
  return [
    ...everyday,
    ...withExtraCost(prefersBleed ? 1 : COSTS.everydayBleed, offTheEdges(subject)),
    ...withExtraCost(spreadCost, spread(subject, entry)),
  ];
}
