import type { Family } from '../api/sync';
import type { Size } from '../book/geometry';
import { sum } from '../book/layout/blocks';
import { aspectOf } from '../book/layout/photos';
import { breakParagraph, tidyText, type Line } from '../book/text/lines';
import { resized, STYLES } from '../book/text/styles';
import type { LiveRecord } from '../family/journals';
import { headingOfLines } from '../records/addedLines';

/** A shared picture's measures, in its own units. Its height follows what it holds. */
export const PICTURE = { width: 400, margin: 28, gap: 3, maxPhotosHeight: 500 };

/** How many photos go in each row, for one photo up to ten. */
const ROWS = [
  [1],
  [2],
  [1, 2],
  [2, 2],
  [2, 3],
  [1, 2, 3],
  [2, 2, 3],
  [2, 3, 3],
  [3, 3, 3],
  [3, 3, 4],
];

function rowLengths(photos: Size[]): number[] {
  const isWidePair = photos.length === 2 && photos.every((photo) => aspectOf(photo) > 1);
  return isWidePair ? [1, 1] : (ROWS[photos.length - 1] ?? []);
}

/** Rows that fill the picture's width. Photos keep their shapes, unless that would make it too tall. */
export function photoRows<Photo extends Size>(photos: Photo[]) {
  const waiting = [...photos];
  const rows = rowLengths(photos).map((count) => {
    const tiles = waiting
      .splice(0, count)
      .map((photo) => ({ photo, aspect: Math.min(3, Math.max(0.6, aspectOf(photo))) }));
    return { tiles, height: PICTURE.width / sum(tiles.map(({ aspect }) => aspect)) };
  });
  const scale = Math.min(1, PICTURE.maxPhotosHeight / sum(rows.map(({ height }) => height)));
  return rows.map(({ tiles, height }) => ({ tiles, height: height * scale }));
}

/** A few words are set large, and more of them smaller. */
const SETTINGS = {
  wordsAlone: { large: { size: 21, maxLines: 8 }, small: { size: 14, maxLines: 32 } },
  underPhotos: { large: { size: 17, maxLines: 5 }, small: { size: 14, maxLines: 16 } },
};

const ADDED_LINES = { size: 14, maxLines: 8 };

/** More than any setting holds, so that the rest of a long letter is never measured. */
const MAX_CHARACTERS = 6000;

/** The beginning of `paragraph` that these lines of it hold. */
function textOf(paragraph: string, lines: Line[]): string {
  const end = lines.reduce((from, { text }) => paragraph.indexOf(text, from) + text.length, 0);
  return paragraph.slice(0, end);
}

const beginningOf = (text: string) => tidyText(text).slice(0, MAX_CHARACTERS);

function setText(text: string, { size, maxLines }: { size: number; maxLines: number }) {
  const style = resized(STYLES.body, size);
  const paragraphs: string[] = [];
  let room = maxLines;
  for (const paragraph of text ? text.split('\n') : []) {
    const lines = breakParagraph(paragraph, style, PICTURE.width - 2 * PICTURE.margin);
    if (lines.length > room) {
      paragraphs.push(textOf(paragraph, lines.slice(0, room)).replace(/[.,]*$/, '…'));
      return { paragraphs, style, isCut: true };
    }
    paragraphs.push(paragraph);
    room -= lines.length;
  }
  return { paragraphs, style, isCut: false };
}

/** As much of a memory's text as a picture holds. The phone breaks the lines, in any script. */
export function pictureText(text: string, photoCount: number) {
  const { large, small } = photoCount > 0 ? SETTINGS.underPhotos : SETTINGS.wordsAlone;
  const beginning = beginningOf(text);
  const setLarge = setText(beginning, large);
  const isBrief = !setLarge.isCut;
  return { ...(isBrief ? setLarge : setText(beginning, small)), isBrief };
}

export type PictureText = ReturnType<typeof pictureText>;

/** What the other parent added, as much as a picture holds. Private lines stay out. */
export const pictureLines = (added: LiveRecord<'addedLines'>[], parents: Family['members']) =>
  added
    .filter(({ space }) => space === 'shared')
    .map(({ id, authorId, data }) => ({
      id,
      heading: headingOfLines(authorId, parents),
      ...setText(beginningOf(data.text), ADDED_LINES),
    }));

export type PictureLines = ReturnType<typeof pictureLines>;
