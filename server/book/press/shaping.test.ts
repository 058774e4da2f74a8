import { WORDS_BY_SCRIPT } from '@plumlet/core/book/test/scripts';

import { openFont } from './fonts';
import { runsOf } from './runs';
import { featuresFor } from './shaping';

const DOTTED_CIRCLE = 0x25cc;

const glyphsOf = (text, face = 'text') =>
  runsOf({ text, face, rightToLeft: false }, false).flatMap(
    (run) => openFont(run.font).layout(run.text, featuresFor(run.text)).glyphs,
  );

const isFaulty = ({ id, codePoints }) => id === 0 || codePoints.includes(DOTTED_CIRCLE);

it.each(Object.entries(WORDS_BY_SCRIPT))('shapes %s with no box or dotted circle', (_, word) => {
  const glyphs = ['text', 'italic', 'heading'].flatMap((face) => glyphsOf(word, face));

  expect(glyphs.some(isFaulty)).toBe(false);
});

it('shapes a long Tibetan vowel', () => {
  expect(glyphsOf('ཨཱོས').some(isFaulty)).toBe(false);
});

it('stacks Tibetan letters', () => {
  expect(glyphsOf('སྒྲ')).toHaveLength(1);
});

it('joins a Bengali vowel to the letter before it', () => {
  const joined = openFont(runsOf({ text: 'ব', face: 'text' })[0].font).glyphForCodePoint(0x9c7);

  expect(glyphsOf('আলবে').map(({ id }) => id)).toContain(joined.id);
});

it('gives the ʻokina room', () => {
  expect(glyphsOf('ʻ')[0].advanceWidth).toBeGreaterThan(0);
});
