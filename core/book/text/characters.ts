import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { memoize } from '../../memoize';
import type { Face } from '../types';
import table from './fontWidths.json';
import type { TextStyle } from './styles';

// Widths are whole thousandths of the type size, from a table that `npm run book:widths` writes.

const UNITS_PER_EM = 1000;
const IDEOGRAPH_WIDTH = UNITS_PER_EM;
/** An emoji with the space at its sides, as a multiple of the type size. */
export const EMOJI_ADVANCE = 1.25;

/** By code point. */
type Widths = Map<number, number>;

/** Each run of the table is a code point, then its width and the widths of those that follow it. */
function widthsIn(runs: number[][]): Widths {
  const widths: Widths = new Map();
  for (const [first = 0, ...run] of runs) {
    run.forEach((width, index) => widths.set(first + index, width));
  }
  return widths;
}

const FACE_WIDTHS: Record<Face, Widths> = {
  text: widthsIn(table.text),
  italic: widthsIn(table.italic),
  heading: widthsIn(table.heading),
  label: widthsIn(table.label),
};
const OTHER_SCRIPT_WIDTHS = widthsIn(table.otherScripts);
const FALLBACK_WIDTHS = widthsIn(table.fallbacks);
const EMOJI = new Set(table.emoji.split(' '));

/** Joiners, direction marks, soft hyphens and variation selectors, which take no room. */
const INVISIBLE =
  /^([\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]|\uDB40[\uDC00-\uDDEF])$/;

/** Text in which each code unit is a whole character of every face. Most text is. */
const PLAIN = /^[ -~\u00C0-\u00FF–—‘’“”…·]*$/;

export const isPlain = (text: string) => PLAIN.test(text);

export const isInvisible = (character: string) => INVISIBLE.test(character);

/** An emoji without its variation selectors and skin tones, as the table lists it. */
export const bareEmoji = (emoji: string) => emoji.replace(/\uFE0F|(?!^)\uD83C[\uDFFB-\uDFFF]/g, '');

export function isEmoji(grapheme: string): boolean {
  // A sign such as © or ™ is a letter unless a variation selector follows it.
  const isLetter = grapheme.length === 1 && FACE_WIDTHS.text.has(grapheme.charCodeAt(0));
  return !isLetter && EMOJI.has(bareEmoji(grapheme));
}

/** `ideographs` lists the code points at which coverage starts and stops, in turn. */
function isIdeograph(codePoint: number): boolean {
  let low = 0;
  let high = table.ideographs.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((table.ideographs[middle] ?? Infinity) <= codePoint) low = middle + 1;
    else high = middle;
  }
  return low % 2 === 1;
}

/** Undefined when none of the book's fonts has the character. */
function characterWidth(character: string, face: Face): number | undefined {
  if (isInvisible(character)) return 0;
  const codePoint = character.codePointAt(0) ?? 0;
  const width = FACE_WIDTHS[face].get(codePoint) ?? OTHER_SCRIPT_WIDTHS.get(codePoint);
  return width ?? (isIdeograph(codePoint) ? IDEOGRAPH_WIDTH : FALLBACK_WIDTHS.get(codePoint));
}

function unitsByGrapheme(word: string, face: Face): number {
  let units = 0;
  for (const grapheme of splitGraphemes(word)) {
    if (isEmoji(grapheme)) units += EMOJI_ADVANCE * UNITS_PER_EM;
    else for (const character of grapheme) units += characterWidth(character, face) ?? UNITS_PER_EM;
  }
  return units;
}

const wordMeasurer = (face: Face) => memoize((word) => unitsByGrapheme(word, face));
const UNITS_OF_WORD = {
  text: wordMeasurer('text'),
  italic: wordMeasurer('italic'),
  heading: wordMeasurer('heading'),
  label: wordMeasurer('label'),
};

function unitsOf(text: string, face: Face): number {
  let units = 0;
  if (isPlain(text)) {
    const widths = FACE_WIDTHS[face];
    for (let index = 0; index < text.length; index++) {
      units += widths.get(text.charCodeAt(index)) ?? 0;
    }
    return units;
  }
  const words = text.split(' ');
  for (const word of words) units += UNITS_OF_WORD[face](word);
  return units + (words.length - 1) * unitsOf(' ', face);
}

/** In points. */
export const widthOf = (text: string, { face, size, tracking }: TextStyle) =>
  (unitsOf(text, face) * size) / UNITS_PER_EM + tracking * text.length;

/** The characters of `text` that none of the book's fonts has. */
export function unprintableIn(text: string, face: Face): string[] {
  if (isPlain(text)) return [];
  return [...splitGraphemes(text)].filter(
    (grapheme) =>
      !isEmoji(grapheme) &&
      [...grapheme].some((character) => characterWidth(character, face) === undefined),
  );
}
