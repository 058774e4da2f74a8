import { isWordless, type Entry } from '../entries';
import type { Theme } from '../themes';
import { FRAME } from './blocks';
import { collageMaker, type Tile } from './collage';
import { showing, whimOf, type Choice } from './options';
import { above, HALF_PAGE } from './photoOptions';
import { datedCaption } from './textBlocks';
import { NO_WORDS } from './words';

export const MOST_IN_ALBUM = 4;

/** A memory that is one photo and a date, as an import makes them, can share a grid. */
function albumTile(entry: Entry, theme: Theme): Tile | null {
  const [photo, another] = entry.photos;
  if (!photo || another || photo.wholePage) return null;
  if (!isWordless(entry) || entry.special || entry.variant !== null) return null;
  return {
    photo,
    caption: (setting) => datedCaption([entry.date, entry.age], photo.caption, theme, setting),
  };
}

/** Grids of the first two, three or four of `entries`, each photo above its own date. */
export function albumChoices(entries: Entry[], theme: Theme): Choice[] {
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
