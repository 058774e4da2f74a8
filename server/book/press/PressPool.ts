import type { FileSettings } from '../../files/openFiles';
import { Press } from './Press';
import type { PressRun } from './types';

/** A book of more pages keeps its press for longer than another takes to start. */
const LONG_BOOK_PAGES = 50;

/** Presses several books at once. A press has a process only once it has been needed. */
export class PressPool {
  private readonly all: Press[];
  /** The one that was used last is at the end, and is the likeliest to be open still. */
  private readonly free: Press[];

  constructor(size: number, fileSettings: FileSettings) {
    this.all = Array.from({ length: size }, () => new Press(fileSettings));
    this.free = [...this.all];
  }

  async print(run: PressRun): Promise<void> {
    const press = this.free.pop();
    if (!press) throw new Error('Every press is in use');
    try {
      if (run.volume.pages.length > LONG_BOOK_PAGES) this.free.at(-1)?.open();
      await press.print(run);
    } finally {
      this.free.push(press);
    }
  }

  async close(): Promise<void> {
    await Promise.all(this.all.map((press) => press.close()));
  }
}
