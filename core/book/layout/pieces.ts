import { isWordless, type BookPhoto, type Entry } from '../entries';
import type { Theme } from '../themes';
import { albumChoices, MOST_IN_ALBUM } from './albums';
import { plateOf, suitsFullBleed } from './bleeds';
import { FRAME } from './blocks';
import { MEMORY_GAP, showing, type Option, type Piece } from './options';
import { GAP_UNDER_PHOTOS, groupOf, HALF_PAGE, photoOptions, type Group } from './photoOptions';
import { widestFrame } from './photos';
import { datedCaption } from './textBlocks';
import { NO_WORDS, wordsOf, type Words } from './words';

/** A photo narrower than this would hold a whole collage down to its own scale. */
const THUMBNAIL_WIDTH = 130;
/** Of giving a special photo less than a full bleed. */
const SPECIAL_COSTS = { edgeToEdge: 36, framed: 80 };

const NO_PHOTOS = groupOf([]);

/** Splits photos until each group makes a collage, the first of them within `height`. */
function groupsOf(photos: BookPhoto[], height: number): Group[] {
  if (photos.length <= 1) return photos.length === 0 ? [] : [groupOf(photos)];
  const thumbnails = photos.filter((photo) => widestFrame(photo) < THUMBNAIL_WIDTH);
  const others = photos.filter((photo) => !thumbnails.includes(photo));
  if (thumbnails.length > 0 && others.length > 0) {
    return [...groupsOf(others, height), ...groupsOf(thumbnails, FRAME.size)];
  }
  const all = groupOf(photos);
  if (all.collagesIn({ width: FRAME.size, height }).length > 0) return [all];
  const half = Math.floor(photos.length / 2);
  return [...groupsOf(photos.slice(0, half), height), ...groupsOf(photos.slice(half), FRAME.size)];
}

/** The ways to begin a memory, with `framed` among its words and `plated` on pages of their own. */
function openings(
  entry: Entry,
  words: Words,
  framed: Group,
  plated: BookPhoto[],
  theme: Theme,
): Option[] {
  const onlyPlates = framed.photos.length === 0 && isWordless(entry);
  const plates = plated.map((photo, index) => {
    const label = onlyPlates && index === plated.length - 1 ? [entry.date, entry.age] : [];
    const setting = { width: FRAME.size, align: 'center', maxHeight: 120 } as const;
    return {
      ...plateOf(photo, datedCaption(label, photo.caption, theme, setting), theme),
      date: entry.date,
    };
  });

  const dated = onlyPlates ? plates.pop() : undefined;
  if (dated) {
    const page = { arrangement: dated.arrangement, height: FRAME.size, stretch: 0, cost: 0 };
    return [{ ...page, plates, draw: ({ x }) => dated.draw(x) }];
  }
  const options =
    framed.photos.length > 0 ? photoOptions(framed, words, entry.special) : words.alone();
  return options.map((option) => ({ ...option, plates }));
}

/** Lowers the costs alike until the lowest is `least`, so that unlike sets can be compared. */
function costedFrom(least: number, options: Option[]): Option[] {
  const lowest = Math.min(...options.map(({ cost }) => cost));
  return options.map((option) => ({ ...option, cost: option.cost - lowest + least }));
}

function favouring(fullBleed: Option[], usual: Option[]): Option[] {
  const edgeToEdge = usual.filter(({ arrangement }) => arrangement === 'edgeToEdge');
  const framed = usual.filter((option) => !edgeToEdge.includes(option));
  return [
    ...costedFrom(0, fullBleed),
    ...costedFrom(SPECIAL_COSTS.edgeToEdge, edgeToEdge),
    ...costedFrom(SPECIAL_COSTS.framed, framed),
  ];
}

function piecesOfEntry(entry: Entry, theme: Theme): Piece[] {
  const words = wordsOf(entry, theme);
  const plated = entry.photos.filter(({ wholePage }) => wholePage);
  const framed = entry.photos.filter(({ wholePage }) => !wholePage);
  const room = FRAME.size - words.under(false).height - GAP_UNDER_PHOTOS;
  const [first = NO_PHOTOS, ...later] =
    room >= HALF_PAGE ? groupsOf(framed, room) : [NO_PHOTOS, ...groupsOf(framed, FRAME.size)];

  const usual = openings(entry, words, first, plated, theme);
  const [lead, ...others] = first.photos;
  const options =
    entry.special && plated.length === 0 && lead && suitsFullBleed(lead)
      ? favouring(openings(entry, words, groupOf(others), [lead], theme), usual)
      : usual;

  const chosen = entry.variant === null ? null : entry.variant % options.length;
  const choices = options.flatMap((option, variant) => {
    const nextVariant = options.length > 1 ? (variant + 1) % options.length : null;
    return chosen === null || chosen === variant ? [showing([entry], option, nextVariant)] : [];
  });
  const morePhotos = later.map((group): Piece<Option> => ({
    part: 'more',
    gapAbove: GAP_UNDER_PHOTOS,
    options: photoOptions(group, NO_WORDS, false),
  }));
  const rest = [...words.rest, ...morePhotos].map((piece) => ({
    ...piece,
    options: piece.options.map((option) => showing([entry], option, null)),
  }));
  return [{ part: 'start', gapAbove: MEMORY_GAP, options: choices }, ...rest];
}

/** A chapter's memories as pieces for pagination to choose among. */
export function piecesOf(entries: Entry[], theme: Theme): Piece[] {
  return entries.flatMap((entry, index) => {
    const pieces = piecesOfEntry(entry, theme);
    pieces[0]?.options.push(...albumChoices(entries.slice(index, index + MOST_IN_ALBUM), theme));
    return pieces;
  });
}
