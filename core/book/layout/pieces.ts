import { isWordless, type BookPhoto, type Entry } from '../entries';
import { TYPE } from '../text/styles';
import type { Theme } from '../themes';
import { plateOf, suitsFullBleed } from './bleeds';
import { FRAME, stack } from './blocks';
import { collageMaker, type Tile } from './collage';
import { MEMORY_GAP, whimOf, type Choice, type Option, type Piece } from './options';
import { above, GAP_UNDER_PHOTOS, HALF_PAGE, photoOptions, tilesOf } from './photoOptions';
import { widestFrame } from './photos';
import { labelBlock, textBlock, type Setting } from './textBlocks';
import { NO_WORDS, wordsOf, type Words } from './words';

/** A photo narrower than this would hold a whole collage down to its own scale. */
const THUMBNAIL_WIDTH = 130;
const MOST_IN_ALBUM = 4;
/** Of giving a special photo less than a full bleed. */
const SPECIAL_COSTS = { edgeToEdge: 36, framed: 80 };

/** Splits photos until each group makes a collage, the first of them within `height`. */
function groupsOf(photos: BookPhoto[], height: number): BookPhoto[][] {
  if (photos.length <= 1) return photos.length === 0 ? [] : [photos];
  const thumbnails = photos.filter((photo) => widestFrame(photo) < THUMBNAIL_WIDTH);
  const others = photos.filter((photo) => !thumbnails.includes(photo));
  if (thumbnails.length > 0 && others.length > 0) {
    return [...groupsOf(others, height), ...groupsOf(thumbnails, FRAME.size)];
  }
  if (collageMaker(tilesOf(photos))({ width: FRAME.size, height }).length > 0) return [photos];
  const half = Math.floor(photos.length / 2);
  return [...groupsOf(photos.slice(0, half), height), ...groupsOf(photos.slice(half), FRAME.size)];
}

const footnote = (label: string[], photo: BookPhoto, theme: Theme, setting: Setting) => {
  const date = labelBlock(label, theme, setting, TYPE.smallLabel);
  const maxHeight = Math.max(1, (setting.maxHeight ?? Infinity) - date.height);
  return stack(date, textBlock(photo.caption, TYPE.caption, { ...setting, maxHeight }));
};

/** The ways to begin a memory, with `framed` among its words and `plated` on pages of their own. */
function openings(
  entry: Entry,
  words: Words,
  framed: BookPhoto[],
  plated: BookPhoto[],
  theme: Theme,
): Option[] {
  const onlyPlates = framed.length === 0 && isWordless(entry);
  const plates = plated.map((photo, index) => {
    const label = onlyPlates && index === plated.length - 1 ? [entry.date, entry.age] : [];
    const setting = { width: FRAME.size, align: 'center', maxHeight: 120 } as const;
    return { ...plateOf(photo, footnote(label, photo, theme, setting)), date: entry.date };
  });

  const dated = onlyPlates ? plates.pop() : undefined;
  if (dated) {
    const page = { arrangement: dated.arrangement, height: FRAME.size, stretch: 0, cost: 0 };
    return [{ ...page, plates, draw: ({ x }) => dated.draw(x) }];
  }
  const options = framed.length > 0 ? photoOptions(framed, words, entry.special) : words.alone();
  return options.map((option) => ({ ...option, plates }));
}

/** Lowers the costs alike until the lowest is `least`, so that unlike sets can be compared. */
function costedFrom(least: number, options: Option[]): Option[] {
  const lowest = Math.min(...options.map(({ cost }) => cost));
  return options.map((option) => ({ ...option, cost: option.cost - lowest + least }));
}

function piecesOfEntry(entry: Entry, theme: Theme): Piece[] {
  const words = wordsOf(entry, theme);
  const plated = entry.photos.filter(({ wholePage }) => wholePage);
  const framed = entry.photos.filter(({ wholePage }) => !wholePage);
  const room = FRAME.size - words.under(false).height - GAP_UNDER_PHOTOS;
  const [first = [], ...later] =
    room >= HALF_PAGE ? groupsOf(framed, room) : [[], ...groupsOf(framed, FRAME.size)];

  let options = openings(entry, words, first, plated, theme);
  const [lead, ...others] = first;
  if (entry.special && plated.length === 0 && lead && suitsFullBleed(lead)) {
    const withPlate = openings(entry, words, others, [lead], theme);
    const bleeds = ({ arrangement }: Option) => arrangement === 'edgeToEdge';
    options = [
      ...costedFrom(0, withPlate),
      ...costedFrom(SPECIAL_COSTS.edgeToEdge, options.filter(bleeds)),
      ...costedFrom(
        SPECIAL_COSTS.framed,
        options.filter((option) => !bleeds(option)),
      ),
    ];
  }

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

function showing(entries: Entry[], option: Option, nextVariant: number | null): Choice {
  const { arrangement } = option;
  return {
    ...option,
    memories: entries.map(({ id }) => ({ memoryId: id, arrangement, nextVariant })),
  };
}

/** A memory that is one photo and a date, as an import makes them, can share a grid. */
function albumTile(entry: Entry, theme: Theme): Tile | null {
  const [photo, another] = entry.photos;
  if (!photo || another || photo.wholePage) return null;
  if (!isWordless(entry) || entry.special || entry.variant !== null) return null;
  return { photo, caption: (setting) => footnote([entry.date, entry.age], photo, theme, setting) };
}

/** Grids of the first two, three or four of `entries`, each photo above its own date. */
function albumChoices(entries: Entry[], theme: Theme): Choice[] {
  const tiles: Tile[] = [];
  const choices: Choice[] = [];
  for (const entry of entries) {
    const tile = albumTile(entry, theme);
    if (!tile) break;
    tiles.push(tile);
    if (tiles.length === 1) continue;
    const collagesIn = collageMaker([...tiles]);
    const weight = (0.9 + whimOf(entry.id)) * Math.sqrt(tiles.length);
    for (const height of [FRAME.size, HALF_PAGE]) {
      for (const collage of collagesIn({ width: FRAME.size, height })) {
        const option = above('album', collage, NO_WORDS, weight);
        choices.push(showing(entries.slice(0, tiles.length), option, 0));
      }
    }
  }
  return choices;
}

/** A chapter's memories as pieces for pagination to choose among. */
export function piecesOf(entries: Entry[], theme: Theme): Piece[] {
  return entries.flatMap((entry, index) => {
    const pieces = piecesOfEntry(entry, theme);
    pieces[0]?.options.push(...albumChoices(entries.slice(index, index + MOST_IN_ALBUM), theme));
    return pieces;
  });
}
