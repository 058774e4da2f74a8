import {
  lastHourAverages,
  minutesAndSeconds,
  openContraction,
  timeContractions,
} from './contractions';

const time = (seconds) => Date.parse('2026-03-14T01:00:00Z') + seconds * 1000;
const at = (seconds) => new Date(time(seconds)).toISOString();

/** Each span is `[start, end]` in seconds, or `[start]` while open. The parents take turns. */
const timed = (...spans) =>
  timeContractions(
    spans.map(([start, end], index) => ({
      id: `c${index}`,
      authorId: index % 2,
      data: { start: at(start), end: end === undefined ? null : at(end) },
    })),
  );

it('measures intervals from start to start, newest first', () => {
  const intervals = timed([0, 40], [540, 600], [300, 350]).map(({ intervalMs }) => intervalMs);

  expect(intervals).toEqual([240_000, 300_000, null]);
});

it('keeps contractions in order when the clocks go back', () => {
  const [newest] = timeContractions([
    { id: 'a', data: { start: '2026-11-01T01:58:00-04:00', end: '2026-11-01T01:59:00-04:00' } },
    { id: 'b', data: { start: '2026-11-01T01:03:00-05:00', end: null } },
  ]);

  expect(newest).toMatchObject({ ids: ['b'], intervalMs: 300_000 });
});

describe('when both parents time the same contraction', () => {
  it('is open once, from the earlier start', () => {
    expect(timed([3], [0])).toMatchObject([{ ids: ['c1', 'c0'], start: at(0), end: null }]);
  });

  it('counts once, as the first to start has it', () => {
    expect(timed([0, 50], [3, 55])).toMatchObject([{ start: at(0), end: at(50) }]);
  });

  it('is over once either has stopped it', () => {
    expect(openContraction(timed([0], [3, 55]), '2026-03-14')).toBeNull();
  });
});

it('does not let a timer that was never stopped swallow later contractions', () => {
  expect(timed([0], [300, 350]).map(({ end }) => end)).toEqual([at(350), null]);
});

it('does not let a mistyped length swallow the same parent’s later contractions', () => {
  const records = [
    [0, 550],
    [20, 25],
    [40, 45],
  ].map(([start, end], id) => ({ id, authorId: 'Sam', data: { start: at(start), end: at(end) } }));

  expect(timeContractions(records)).toHaveLength(3);
});

it('does not let one parent’s late Stop swallow the other’s later contractions', () => {
  expect(timed([0, 550], [180, 230])).toHaveLength(2);
});

it('keeps a contraction open past midnight', () => {
  expect(openContraction(timed([0]), '2026-03-15')).toMatchObject({ start: at(0) });
});

it('lets go of a contraction that was left open days ago', () => {
  expect(openContraction(timed([0]), '2026-03-16')).toBeNull();
});

it('gives no interval back to a contraction a day or more before', () => {
  expect(timed([0, 40], [86_400, 86_440])[0].intervalMs).toBeNull();
});

describe('the last hour’s averages', () => {
  it('are the means of the durations and the intervals', () => {
    const averages = lastHourAverages(timed([0, 40], [300, 350], [540, 600]), time(700));

    expect(averages).toEqual({ count: 3, durationMs: 50_000, intervalMs: 270_000 });
  });

  it('use nothing from a contraction that started earlier', () => {
    const averages = lastHourAverages(timed([0, 90], [3000, 3040], [3300, 3340]), time(3601));

    expect(averages).toEqual({ count: 2, durationMs: 40_000, intervalMs: 300_000 });
  });

  it('take an interval but no duration from an open contraction', () => {
    const averages = lastHourAverages(timed([0, 40], [300]), time(310));

    expect(averages).toEqual({ count: 2, durationMs: 40_000, intervalMs: 300_000 });
  });

  it('are empty after a quiet hour', () => {
    const averages = lastHourAverages(timed([0, 40]), time(4000));

    expect(averages).toEqual({ count: 0, durationMs: null, intervalMs: null });
  });
});

it.each([
  [45, '45 s'],
  [70, '1 min 10 s'],
  [299.6, '5 min'],
  [4810, '1 h 20 min'],
])('words %d seconds as %s', (seconds, text) => {
  expect(minutesAndSeconds(seconds * 1000)).toBe(text);
});
