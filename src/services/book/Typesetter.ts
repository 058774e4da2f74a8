import { layoutSteps } from '@plumlet/core/book/layoutBook';
import { chapterLeaves } from '@plumlet/core/book/pages/chapterPages';
import type { Leaf } from '@plumlet/core/book/pages/leaf';
import type { Book, BookInput } from '@plumlet/core/book/types';

import { pause } from './pause';

const LONGEST_STRETCH_MS = 50;

interface SetChapter {
  madeFrom: string;
  leaves: Leaf[];
}

/**
 * `layoutBook` for a phone, where a long journal takes seconds. It lets the screen respond between
 * chapters, and after an edit lays out only the chapters that changed.
 */
export class Typesetter {
  private readonly chapters = new Map<string, SetChapter>();

  /** Null if it was cancelled. Progress is from 0 to 1. */
  async layOut(
    input: BookInput,
    signal?: AbortSignal,
    onProgress?: (progress: number) => void,
  ): Promise<Book | null> {
    const steps = layoutSteps(input, this.leavesOf);
    let pausedAt = 0;
    while (!signal?.aborted) {
      const step = steps.next();
      if (step.done) return step.value;
      if (Date.now() - pausedAt > LONGEST_STRETCH_MS) {
        onProgress?.(step.value);
        await pause(1);
        pausedAt = Date.now();
      }
    }
    return null;
  }

  private readonly leavesOf: typeof chapterLeaves = (chapter, firstPage, theme) => {
    // Only the side that a chapter starts on bears on its pages.
    const key = `${chapter.id} ${firstPage % 2}`;
    const madeFrom = JSON.stringify([chapter, theme]);
    const known = this.chapters.get(key);
    if (known?.madeFrom === madeFrom) return known.leaves;

    const leaves = chapterLeaves(chapter, firstPage, theme);
    this.chapters.set(key, { madeFrom, leaves });
    return leaves;
  };
}
