import { sleep } from './sleep';

const MAX_BLOCKING_MS = 50;

/**
 * Runs work that takes seconds on a phone, and lets the screen respond between its steps. Each step
 * yields its progress from 0 to 1. Null if it was cancelled.
 */
export async function inSlices<Result>(
  steps: Generator<number, Result>,
  signal: AbortSignal,
  onProgress?: (progress: number) => void,
): Promise<Result | null> {
  let pausedAt = performance.now();
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - pausedAt > MAX_BLOCKING_MS) {
      onProgress?.(step.value);
      await sleep(1);
      pausedAt = performance.now();
    }
  }
  return null;
}
