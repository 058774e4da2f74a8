import type { PressText } from '@plumlet/core/api/bookPages';
import { isEmoji, isInvisible, isPlain } from '@plumlet/core/book/text/characters';
import { bidi } from '@plumlet/core/book/text/lines';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { faceFont, fontFor, openFont } from './fonts';

/** A part of a line in one font and one direction, or an emoji. */
export type Run = { text: string } & ({ kind: 'letters'; font: string } | { kind: 'emoji' });

const JOINER = /\u200C|\u200D/;

/** Each with where it starts in the line. */
function runsInTypedOrder({ text, face }: PressText, levels: Uint8Array, japanese: boolean) {
  const runs: (Run & { start: number })[] = [];
  let start = 0;

  function addCharacter(character: string, graphemeFont?: string) {
    const last = runs.at(-1);
    if (isInvisible(character)) {
      // Persian and Hindi spell with joiners, which their fonts must see.
      const isSpelling =
        last?.kind === 'letters' && last.font !== faceFont(face) && JOINER.test(character);
      if (isSpelling) last.text += character;
      return;
    }
    const font = graphemeFont ?? fontFor([character], face, japanese);
    if (!font) throw new Error('None of the fonts has one of the book’s characters');
    if (last?.kind === 'letters' && last.font === font && levels[last.start] === levels[start]) {
      last.text += character;
    } else {
      runs.push({ kind: 'letters', text: character, font, start });
    }
  }

  for (const grapheme of splitGraphemes(text)) {
    if (isEmoji(grapheme)) {
      runs.push({ kind: 'emoji', text: grapheme, start });
      start += grapheme.length;
      continue;
    }
    // An accent sits properly only on a letter of its own font.
    const visible = [...grapheme].filter((character) => !isInvisible(character));
    const font = fontFor(visible, face, japanese);
    for (const character of grapheme) {
      addCharacter(character, font);
      start += character.length;
    }
  }
  return runs;
}

/**
 * fontkit takes a run's direction from its script. That is wrong for punctuation among Hebrew
 * words and for Arabic digits, so those are reversed beforehand.
 */
function inDirection(run: Run, rightToLeft: boolean): Run {
  if (run.kind !== 'letters') return run;
  const isShapedRightToLeft = openFont(run.font).layout(run.text).direction === 'rtl';
  if (isShapedRightToLeft === rightToLeft) return run;
  const mirrored = (sign: string) => (rightToLeft && bidi.getMirroredCharacter(sign)) || sign;
  return { ...run, text: [...splitGraphemes(run.text)].reverse().map(mirrored).join('') };
}

/** A line's runs from left to right. */
export function runsOf(line: PressText, japanese: boolean): Run[] {
  const { text, face, rightToLeft } = line;
  if (isPlain(text) && !rightToLeft) return [{ kind: 'letters', font: faceFont(face), text }];

  const embedding = bidi.getEmbeddingLevels(text, rightToLeft ? 'rtl' : 'ltr');
  const runs = runsInTypedOrder(line, embedding.levels, japanese);
  if (embedding.levels.every((level) => level === 0)) return runs;

  const places = new Map(
    bidi.getReorderedIndices(text, embedding).map((typed, place) => [typed, place]),
  );
  const placeOf = ({ start }: { start: number }) => places.get(start) ?? 0;
  return runs
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((run) => inDirection(run, (embedding.levels[run.start] ?? 0) % 2 === 1));
}
