import { isWordless, type BookPhoto, type Entry } from '../entries';
import { CONTENT } from '../layout/blocks';
import { MEMORY_GAP, type Candidate, type Segment } from '../layout/segments';
import type { Theme } from '../themes';
import { addedLinesSegments } from './addedLines';
import { albumCandidates, MAX_IN_ALBUM } from './albums';
import { photoPage, suitsFullBleed } from './bleeds';
import { entryTextOf, NO_TEXT, type EntryText } from './entryText';
import { GAP_UNDER_PHOTOS, HALF_PAGE, photoCandidates } from './photoCandidates';
import { groupOf, NO_PHOTOS, splitIntoGroups, type PhotoGroup } from './photoGroups';

/** Of giving a special memory's first photo less than a full bleed. */
const SPECIAL_COSTS = { edgeToEdge: 36, smaller: 80 };

/** The ways to start a memory with `group` by its text, and `pagePhotos` on a page each. */
function startCandidates(
  entry: Entry,
  text: EntryText,
  group: PhotoGroup,
  pagePhotos: BookPhoto[],
  theme: Theme,
): Candidate[] {
  const photoPages = pagePhotos.map((photo) => photoPage(photo, [], theme));
  const lastPhoto = pagePhotos.at(-1);
  if (lastPhoto && group.photos.length === 0 && isWordless(entry)) {
    // Only the date is left to print, so it goes under the last photo.
    const dated = photoPage(lastPhoto, [entry.date, entry.age], theme);
    return [{ ...dated, photoPages: photoPages.slice(0, -1) }];
  }
  const candidates =
    group.photos.length > 0 ? photoCandidates(group, text, entry.special) : text.alone();
  return candidates.map((candidate) => ({ ...candidate, photoPages }));
}

/** Shifts the costs until the lowest is `minCost`, so that unlike sets can be compared. */
function withMinCost(minCost: number, candidates: Candidate[]): Candidate[] {
  const lowest = Math.min(...candidates.map(({ cost }) => cost));
  return candidates.map((candidate) => ({ ...candidate, cost: candidate.cost - lowest + minCost }));
}

/** Every way to start a memory. A draft's `variant` is an index into these, so their order is kept. */
function variantsOf(entry: Entry, text: EntryText, group: PhotoGroup, theme: Theme): Candidate[] {
  const pagePhotos = entry.photos.filter(({ wholePage }) => wholePage);
  const usual = startCandidates(entry, text, group, pagePhotos, theme);
  const [first, ...others] = group.photos;
  const prefersFullBleed =
    entry.special && pagePhotos.length === 0 && first && suitsFullBleed(first);
  if (!prefersFullBleed) return usual;

  const fullBleed = startCandidates(entry, text, groupOf(others), [first], theme);
  const edgeToEdge = usual.filter(({ arrangement }) => arrangement === 'edgeToEdge');
  const smaller = usual.filter(({ arrangement }) => arrangement !== 'edgeToEdge');
  return [
    ...withMinCost(0, fullBleed),
    ...withMinCost(SPECIAL_COSTS.edgeToEdge, edgeToEdge),
    ...withMinCost(SPECIAL_COSTS.smaller, smaller),
  ];
}

/** Offers every variant, or only the one that the parent chose. */
function startSegment(entry: Entry, variants: Candidate[]): Segment {
  const count = variants.length;
  const candidates = variants
    .map((variant, index) => ({
      ...variant,
      nextVariant: count > 1 ? (index + 1) % count : undefined,
    }))
    .filter((_, index) => entry.variant === null || index === entry.variant % count);
  return { kind: 'start', entry, gapAbove: MEMORY_GAP, candidates };
}

function segmentsOfEntry(entry: Entry, theme: Theme): [Segment, ...Segment[]] {
  const text = entryTextOf(entry, theme);
  const photos = entry.photos.filter(({ wholePage }) => !wholePage);
  const heightAboveText = CONTENT.size - text.under(false).height - GAP_UNDER_PHOTOS;
  const [firstGroup = NO_PHOTOS, ...laterGroups] =
    heightAboveText >= HALF_PAGE
      ? splitIntoGroups(photos, heightAboveText)
      : [NO_PHOTOS, ...splitIntoGroups(photos)];

  const laterPhotos = laterGroups.map((group): Segment => ({
    kind: 'media',
    entry,
    gapAbove: GAP_UNDER_PHOTOS,
    candidates: photoCandidates(group, NO_TEXT, false),
  }));
  const start = startSegment(entry, variantsOf(entry, text, firstGroup, theme));
  return [start, ...text.rest, ...addedLinesSegments(entry, theme), ...laterPhotos];
}

/** A chapter's memories, cut into segments for `paginate`. */
export function segmentsOf(entries: Entry[], theme: Theme): Segment[] {
  return entries.flatMap((entry, index) => {
    const [start, ...rest] = segmentsOfEntry(entry, theme);
    start.candidates.push(...albumCandidates(entries.slice(index, index + MAX_IN_ALBUM), theme));
    return [start, ...rest];
  });
}
