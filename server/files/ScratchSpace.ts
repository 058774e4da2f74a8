import { mkdir, mkdtemp, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { subDays } from 'date-fns/subDays';

import { nullIfMissing } from './nullIfMissing';
import { removeFolder } from './removeFolder';

/** Temporary files on this instance's disk, which no other instance needs. */
export class ScratchSpace {
  constructor(private readonly root: string) {}

  /** Runs `work` with an empty folder, and removes the folder afterwards. */
  async withFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    const folder = await mkdtemp(this.root + path.sep);
    try {
      return await work(folder);
    } finally {
      await removeFolder(folder);
    }
  }

  /** Removes what a killed process left behind a day or more ago. */
  async clearAbandoned() {
    for (const name of (await readdir(this.root).catch(nullIfMissing)) ?? []) {
      const folder = path.join(this.root, name);
      // Work that has just finished has removed its folder.
      const stats = await stat(folder).catch(nullIfMissing);
      if (stats && stats.mtime < subDays(new Date(), 1)) await removeFolder(folder);
    }
  }
}
