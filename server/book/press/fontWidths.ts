import emojiNames from '@iconify-json/twemoji/chars.json';
import { bareEmoji } from '@plumlet/core/book/text/characters';
import { FONT_NAMES } from '@plumlet/core/book/text/styles';

import { ideographFonts, openFont, otherScriptFonts } from './fonts';

function codePointsOf(names: string[]): number[] {
  const covered = names
    .map(openFont)
    .flatMap((font) => font.characterSet.filter((point) => font.hasGlyphForCodePoint(point)));
  return [...new Set(covered)].sort((a, b) => a - b);
}

/** In thousandths of the type size, in the first of the fonts that has the character. */
function advanceOf(codePoint: number, names: string[]): number {
  const font = names.map(openFont).find((each) => each.hasGlyphForCodePoint(codePoint));
  if (!font) return 0;
  return Math.round(
    ((font.glyphForCodePoint(codePoint)?.advanceWidth ?? 0) * 1000) / font.unitsPerEm,
  );
}

/** Runs of neighbouring characters, each as wide as it is in the widest of the `weights`. */
function widthRuns(...weights: string[][]): number[][] {
  const runs: number[][] = [];
  codePointsOf(weights.flat()).forEach((codePoint, index, all) => {
    if (all[index - 1] !== codePoint - 1) runs.push([codePoint]);
    runs.at(-1)?.push(Math.max(...weights.map((names) => advanceOf(codePoint, names))));
  });
  return runs;
}

const coverageEdges = (names: string[]) =>
  codePointsOf(names).flatMap((codePoint, index, all) => [
    ...(all[index - 1] === codePoint - 1 ? [] : [codePoint]),
    ...(all[index + 1] === codePoint + 1 ? [] : [codePoint + 1]),
  ]);

const emojiOf = (hexCodes: string) =>
  String.fromCodePoint(...hexCodes.split('-').map((code) => parseInt(code, 16)));

/** The table that the layout measures text with, taken from the fonts that the press embeds. */
export const measureFonts = () => ({
  text: widthRuns([FONT_NAMES.text]),
  italic: widthRuns([FONT_NAMES.italic]),
  heading: widthRuns([FONT_NAMES.heading]),
  label: widthRuns([FONT_NAMES.label]),
  otherScripts: widthRuns(otherScriptFonts('text'), otherScriptFonts('heading')),
  ideographs: coverageEdges(ideographFonts('text', false)),
  emoji: [...new Set(Object.keys(emojiNames).map(emojiOf).map(bareEmoji))].sort().join(' '),
});
