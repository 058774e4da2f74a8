import { statSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { subDays } from 'date-fns/subDays';

import type { Job } from '../jobs/job';
import { incomingFolder, removeFolder } from './storage';

/** Removes what a server that was killed in the middle of its work left behind. */
export const clearAbandonedUploads: Job = {
  name: 'clearAbandonedUploads',
  schedule: '17 * * * *',
  async run(_payload, { settings }) {
    const incoming = incomingFolder(settings.mediaDir);
    await mkdir(incoming, { recursive: true, mode: 0o700 });
    for (const name of await readdir(incoming)) {
      const folder = path.join(incoming, name);
      // An upload that has just finished takes its folder with it.
      const stats = statSync(folder, { throwIfNoEntry: false });
      if (stats && stats.mtime < subDays(new Date(), 1)) await removeFolder(folder);
    }
  },
};
