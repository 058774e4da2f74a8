const QUIETEST_DECIBELS = -55;
const STORED_POINTS = 100;

/** A meter's reading, where 0 dB is the loudest, as a level from 0 to 1. */
export const levelOf = (decibels: number) =>
  Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DECIBELS));

/** Resamples levels into `count` bars, each the mean of its share. */
export function barsOf(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const from = Math.floor((index * levels.length) / count);
    const to = Math.max(from + 1, Math.floor(((index + 1) * levels.length) / count));
    return levels.slice(from, to).reduce((sum, level) => sum + level, 0) / (to - from);
  });
}

/** What a recording stores of its levels. The loudest is 1, so that a quiet recording isn't flat. */
export function waveformOf(levels: number[]): number[] {
  const bars = barsOf(levels, Math.min(levels.length, STORED_POINTS));
  const loudest = Math.max(...bars) || 1;
  return bars.map((bar) => Math.round((bar / loudest) * 100) / 100);
}
