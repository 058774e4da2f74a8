import type { Crop } from '@plumlet/core/api/bookPages';

import type { FileSettings } from '../../files/openFiles';
import { NICE_INCREMENT, Press } from './Press';
import type { PressRun } from './types';

/** A book of more pages keeps its press for longer than another takes to start. */
const LONG_BOOK_PAGES = 50;

/** A long book then gets a tenth of a core that a short one wants too. */
const LONG_BOOK_NICE_INCREMENT = NICE_INCREMENT + 10;

type PressKind = 'forShort' | 'forLong';

/** Presses several books at once. A press has a process only once it has been needed. */
export class PressPool {
  private readonly all: Press[];
  /** The one that was used last is at the end, and is the likeliest to be open still. */
  private readonly free: Record<PressKind, Press[]>;

  constructor(size: number, fileSettings: FileSettings) {
    const pressesAt = (niceIncrement: number) =>
      Array.from({ length: size }, () => new Press(fileSettings, niceIncrement));
    this.free = {
      forShort: pressesAt(NICE_INCREMENT),
      forLong: pressesAt(LONG_BOOK_NICE_INCREMENT),
    };
    this.all = Object.values(this.free).flat();
  }

  print(run: PressRun): Promise<void> {
    const isLong = run.volume.pages.length > LONG_BOOK_PAGES;
    return this.withPress(isLong ? 'forLong' : 'forShort', (press) => press.print(run));
  }

  /** Nobody is waiting for these yet, so they get the lower priority. */
  crop(crops: Crop[], signal: AbortSignal): Promise<void> {
    return this.withPress('forLong', (press) => press.crop(crops, signal));
  }

  async close(): Promise<void> {
    await Promise.all(this.all.map((press) => press.close()));
  }

  private async withPress(kind: PressKind, work: (press: Press) => Promise<void>) {
    const press = this.free[kind].pop();
    if (!press) throw new Error('Every press is in use');
    try {
      if (kind === 'forLong') this.free.forShort.at(-1)?.open();
      await work(press);
    } finally {
      this.free[kind].push(press);
    }
  }
}
