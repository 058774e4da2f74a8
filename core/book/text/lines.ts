import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { memoize } from '../../memoize';
import { widthOf } from './characters';
import type { TextStyle } from './styles';
import { splitAtSyllables, splitAtWords } from './unspacedScripts';

export interface Line {
  text: string;
  width: number;
  /** The direction of the line's paragraph. */
  rightToLeft: boolean;
}

export const bidi = bidiFactory();

const SHORT_WORD = 5;
const MIN_LENGTH_TO_CACHE = 80;
const LINE_ENDS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** Every kind of space, control characters, and the placeholder that dictation leaves behind. */
const BLANKS = /([^!-~\u00A0-\uFFFB\uFFFD]|[\u1680\u2000-\u200A\u2028\u2029\u205F])+/g;

/** `text` as one paragraph, with single spaces. */
export const oneLine = (text: string) =>
  text
    .normalize('NFC')
    .replace(BLANKS, ' ')
    .replace(/\u202F/g, '\u00A0')
    .trim();

/** `text` with a line for each paragraph, and never two blank lines together. */
export const tidyText = (text: string) =>
  text
    .split(LINE_ENDS)
    .map(oneLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** The blocks of the right-to-left scripts, and the right-to-left mark. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export const readsRightToLeft = (paragraph: string) =>
  RIGHT_TO_LEFT.test(paragraph) && bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1;

/** With the space after it. French puts a space inside « » and before ! ? : ; that mustn't break. */
const WORD = /(« )?[^ ]+( [!?:;,.»)][^ ]*)* ?/g;
/** Hyphens, slashes and dashes, emoji, and the scripts that are written without spaces. */
const MAY_BREAK_INSIDE = /[-/ก-ฮກ-ຮ་က-ဪ፡ក-អ\u200B-\u2014…\u2190-\uFFFD]/;

// Unicode's line breaking is slow, so it is asked only about words that may have a break in them.
const partsOfWord = memoize((word) =>
  MAY_BREAK_INSIDE.test(word)
    ? [...new LineBreaker(word)].flatMap(({ substring }) => splitAtWords(substring))
    : word,
);

function unbreakablePartsOf(paragraph: string): string[] {
  const words = paragraph.match(WORD) ?? [];
  const parts: string[] = MAY_BREAK_INSIDE.test(paragraph) ? words.flatMap(partsOfWord) : words;
  // A short last word is kept with the one before it, so that it never has a line to itself.
  if ((parts.at(-1) ?? '').length <= SHORT_WORD) parts.push(parts.splice(-2).join(''));
  return parts;
}

const withoutSpace = (text: string) => (text.endsWith(' ') ? text.slice(0, -1) : text);

/** Into the words that were kept together, then into syllables, and as a last resort into letters. */
function splitWidePart(part: string, style: TextStyle, maxWidth: number): string[] {
  const ifTooWide = (split: (text: string) => string[]) => (text: string) =>
    widthOf(withoutSpace(text), style) <= maxWidth ? text : split(text);
  return (part.match(/[^ ]+ ?/g) ?? [])
    .flatMap(ifTooWide(splitAtSyllables))
    .flatMap(ifTooWide((text) => [...splitGraphemes(text)]));
}

function linesOf(paragraph: string, style: TextStyle, maxWidth: number): Line[] {
  const rightToLeft = readsRightToLeft(paragraph);
  const wholeWidth = widthOf(paragraph, style);
  if (wholeWidth <= maxWidth) return [{ text: paragraph, width: wholeWidth, rightToLeft }];

  const spaceWidth = widthOf(' ', style);
  const lines: Line[] = [];
  let spaceBefore = 0;
  function append(text: string, width: number) {
    const line = lines.at(-1);
    if (line && line.width + spaceBefore + width <= maxWidth) {
      line.text += text;
      line.width += spaceBefore + width;
    } else {
      lines.push({ text, width, rightToLeft });
    }
    spaceBefore = text.endsWith(' ') ? spaceWidth : 0;
  }

  for (const part of unbreakablePartsOf(paragraph)) {
    const width = widthOf(withoutSpace(part), style);
    if (width <= maxWidth) {
      append(part, width);
    } else {
      for (const piece of splitWidePart(part, style, maxWidth))
        append(piece, widthOf(withoutSpace(piece), style));
    }
  }
  for (const line of lines) line.text = withoutSpace(line.text);
  return lines;
}

// The layout tries the same words in many arrangements.
const linesByRequest = memoize((json) =>
  linesOf(...(JSON.parse(json) as Parameters<typeof linesOf>)),
);

/** Breaks a paragraph between words, and inside any word that is wider than a line. */
export const breakParagraph: typeof linesOf = (paragraph, style, maxWidth) =>
  paragraph.length < MIN_LENGTH_TO_CACHE
    ? linesOf(paragraph, style, maxWidth)
    : linesByRequest(JSON.stringify([paragraph, style, maxWidth]));

/** `text` has been through `oneLine` or `tidyText`. */
export function breakLines(text: string, style: TextStyle, maxWidth: number): Line[] {
  if (!text.includes('\n')) return text ? breakParagraph(text, style, maxWidth) : [];
  return text.split('\n').flatMap((paragraph) => breakParagraph(paragraph, style, maxWidth));
}
