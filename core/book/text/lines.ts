import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { isPlain, widthOf } from './characters';
import type { TextStyle } from './styles';

export interface Line {
  text: string;
  width: number;
  /** The direction of the line's paragraph. */
  rightToLeft: boolean;
}

export const bidi = bidiFactory();

const SHORT_WORD = 5;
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

/** The paragraphs of `text`, with one empty string wherever the writer left blank lines. */
export function paragraphsOf(text: string): string[] {
  const paragraphs = text
    .split(LINE_ENDS)
    .map(oneLine)
    .filter((paragraph, index, all) => paragraph || all[index - 1]);
  return paragraphs.at(-1) === '' ? paragraphs.slice(0, -1) : paragraphs;
}

const readsRightToLeft = (paragraph: string) =>
  !isPlain(paragraph) && bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1;

/** Breaks a paragraph where Unicode allows, and a word that is wider than a line anywhere. */
export function breakParagraph(paragraph: string, style: TextStyle, maxWidth: number): Line[] {
  const rightToLeft = readsRightToLeft(paragraph);
  const wholeWidth = widthOf(paragraph, style);
  if (wholeWidth <= maxWidth) return [{ text: paragraph, width: wholeWidth, rightToLeft }];

  const spaceWidth = widthOf(' ', style);
  const trailingSpace = (text: string) => (text.endsWith(' ') ? spaceWidth : 0);
  const lines: Line[] = [];
  const append = (text: string, width: number) => {
    const line = lines.at(-1);
    if (line && line.width + width - trailingSpace(text) <= maxWidth) {
      line.text += text;
      line.width += width;
    } else {
      lines.push({ text, width, rightToLeft });
    }
  };

  // A short last word is kept with the one before it, so that it never has a line to itself.
  const lastWordAt = paragraph.lastIndexOf(' ') + 1;
  const shortEndingAt = paragraph.length - lastWordAt <= SHORT_WORD ? lastWordAt : null;
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    if (next.position === shortEndingAt) continue;
    const word = paragraph.slice(start, next.position);
    const width = widthOf(word, style);
    start = next.position;
    if (width - trailingSpace(word) <= maxWidth) append(word, width);
    else for (const grapheme of splitGraphemes(word)) append(grapheme, widthOf(grapheme, style));
  }
  return lines.map(({ text, width }) => ({
    text: text.trimEnd(),
    width: width - trailingSpace(text),
    rightToLeft,
  }));
}

export const breakLines = (text: string, style: TextStyle, maxWidth: number): Line[] =>
  text ? paragraphsOf(text).flatMap((paragraph) => breakParagraph(paragraph, style, maxWidth)) : [];
