import { layoutSteps } from '@plumlet/core/book/layoutBook';
import { LayoutCache } from '@plumlet/core/book/LayoutCache';
import type { Book, BookInput } from '@plumlet/core/book/types';

import { sleep } from './sleep';

const MAX_BLOCKING_MS = 50;

/**
 * `layoutBook` for a phone, where a long journal takes seconds. It lets the screen respond between
 * runs of pages, and after an edit lays out only the runs that changed.
 */
export class IncrementalLayout {
  private readonly cache = new LayoutCache();

  /** Null if it was cancelled. Progress is from 0 to 1. */
  async layOut(
    input: BookInput,
    signal?: AbortSignal,
    onProgress?: (progress: number) => void,
  ): Promise<Book | null> {
    const steps = layoutSteps(input, this.cache);
    let pausedAt = -Infinity;
    while (!signal?.aborted) {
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
}
