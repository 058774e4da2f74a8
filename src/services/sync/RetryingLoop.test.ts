import { RetryingLoop } from './RetryingLoop';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function aLoop(outcome) {
  const ranAtSeconds = [];
  const loop = new RetryingLoop(
    () => {
      ranAtSeconds.push(Date.now() / 1000);
      return outcome();
    },
    () => 5000,
  );
  loop.start();
  return { loop, ranAtSeconds };
}

const succeeding = () => Promise.resolve();
const failing = () => Promise.reject(new Error('Offline'));

it('runs at its interval while the work succeeds', async () => {
  const { ranAtSeconds } = aLoop(succeeding);

  await jest.advanceTimersByTimeAsync(12_000);

  expect(ranAtSeconds).toEqual([0, 5, 10]);
});

it('waits twice as long after each failure, up to a minute', async () => {
  const { ranAtSeconds } = aLoop(failing);

  await jest.advanceTimersByTimeAsync(190_000);

  expect(ranAtSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

it('cuts a backoff short when it is started again', async () => {
  const { loop, ranAtSeconds } = aLoop(failing);
  await jest.advanceTimersByTimeAsync(7_000);

  loop.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(ranAtSeconds.at(-1)).toBe(7);
});

it('runs no more once it is stopped', async () => {
  const { loop, ranAtSeconds } = aLoop(succeeding);

  loop.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(ranAtSeconds).toEqual([0]);
});

it('answers many calls during a run with one more run', async () => {
  const { loop, ranAtSeconds } = aLoop(() => new Promise((done) => setTimeout(done, 1000)));
  await jest.advanceTimersByTimeAsync(500);

  [1, 2, 3].forEach(() => loop.runSoon());
  await jest.advanceTimersByTimeAsync(4_000);

  expect(ranAtSeconds).toEqual([0, 1]);
});

it('answers a call during the run that ends a backoff', async () => {
  const outcome = jest.fn(() => new Promise((done) => setTimeout(done, 1000)));
  const { loop, ranAtSeconds } = aLoop(outcome.mockImplementationOnce(failing));
  await jest.advanceTimersByTimeAsync(2_500);

  loop.runSoon();
  await jest.advanceTimersByTimeAsync(3_000);

  expect(ranAtSeconds.map(Math.round)).toEqual([0, 2, 3]);
});
