import { barsOf, levelOf, waveformOf } from './waveform';

it.each([
  [-Infinity, 0],
  [-160, 0],
  [0, 1],
  [3, 1],
])('clamps a reading of %d dB to the level %d', (decibels, level) => {
  expect(levelOf(decibels)).toBe(level);
});

it('stores five minutes of levels as a hundred points', () => {
  expect(waveformOf(Array(3750).fill(0.4))).toHaveLength(100);
});

it('gives a whisper a full-height shape', () => {
  expect(waveformOf([0, 0.05, 0.1])).toEqual([0, 0.5, 1]);
});

it('stores silence as a flat line', () => {
  expect(waveformOf([0, 0])).toEqual([0, 0]);
});

it('stretches a short recording across every bar', () => {
  expect(barsOf([0, 1], 4)).toEqual([0, 0, 1, 1]);
});

it('draws a flat line for a recording that came with no levels', () => {
  expect(barsOf([], 3)).toEqual([0, 0, 0]);
});
