import { layoutSteps } from '@plumlet/core/book/layoutBook';
import { chapterPages } from '@plumlet/core/book/pages/chapterPages';
import type { UnboundPage } from '@plumlet/core/book/pages/unboundPage';
import type { Book, BookInput } from '@plumlet/core/book/types';

import { sleep } from './sleep';

const MAX_BLOCKING_MS = 50;

interface CachedChapter {
  inputJson: string;
  pages: UnboundPage[];
}

/**
 * `layoutBook` for a phone, where a long journal takes seconds. It lets the screen respond between
 * chapters, and after an edit lays out only the chapters that changed.
 */
export class IncrementalLayout {
  private readonly cache = new Map<string, CachedChapter>();

  /** Null if it was cancelled. Progress is from 0 to 1. */
  async layOut(
    input: BookInput,
    signal?: AbortSignal,
    onProgress?: (progress: number) => void,
  ): Promise<Book | null> {
    const steps = layoutSteps(input, this.cachedPagesOf);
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

  private readonly cachedPagesOf: typeof chapterPages = (chapter, firstPageNumber, theme) => {
    // Only the side that a chapter starts on affects its pages.
    const key = `${chapter.id} ${firstPageNumber % 2}`;
    const inputJson = JSON.stringify([chapter, theme]);
    const cached = this.cache.get(key);
    if (cached?.inputJson === inputJson) return cached.pages;

    const pages = chapterPages(chapter, firstPageNumber, theme);
    this.cache.set(key, { inputJson, pages });
    return pages;
  };
}
