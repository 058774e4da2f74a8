import emojiNames from '@iconify-json/twemoji/chars.json';
import { bareEmoji } from '@plumlet/core/book/text/characters';

import { faceFont, fallbackFonts, ideographFonts, openFont, otherScriptFonts } from './fonts';

function codePointsOf(fonts: string[]): number[] {
  const covered = fonts
    .map(openFont)
    .flatMap((font) => font.characterSet.filter((point) => font.hasGlyphForCodePoint(point)));
  return [...new Set(covered)].sort((a, b) => a - b);
}

/** In thousandths of the type size, in the first of the fonts that has the character. */
function advanceOf(codePoint: number, fonts: string[]): number {
  const font = fonts.map(openFont).find((each) => each.hasGlyphForCodePoint(codePoint));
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
    runs.at(-1)?.push(Math.max(...weights.map((fonts) => advanceOf(codePoint, fonts))));
  });
  return runs;
}

const coverageEdges = (fonts: string[]) =>
  codePointsOf(fonts).flatMap((codePoint, index, all) => [
    ...(all[index - 1] === codePoint - 1 ? [] : [codePoint]),
    ...(all[index + 1] === codePoint + 1 ? [] : [codePoint + 1]),
  ]);

const emojiOf = (hexCodes: string) =>
  String.fromCodePoint(...hexCodes.split('-').map((code) => parseInt(code, 16)));

/** The table that the layout measures text with, taken from the fonts that the press embeds. */
export const measureFonts = () => ({
  text: widthRuns([faceFont('text')]),
  italic: widthRuns([faceFont('italic')]),
  heading: widthRuns([faceFont('heading')]),
  label: widthRuns([faceFont('label')]),
  otherScripts: widthRuns(otherScriptFonts('text'), otherScriptFonts('heading')),
  ideographs: coverageEdges(ideographFonts('text', false)),
  fallbacks: widthRuns(fallbackFonts('text'), fallbackFonts('italic'), fallbackFonts('heading')),
  emoji: [...new Set(Object.keys(emojiNames).map(emojiOf).map(bareEmoji))].sort().join(' '),
});
