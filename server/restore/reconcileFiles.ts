import { MEDIA_SIZES } from '@plumlet/core/api/media';
import { subDays } from 'date-fns/subDays';
import pLimit from 'p-limit';

import type { FileStore } from '../files/FileStore';
import { MEDIA_ROOT, mediaKey } from '../files/keys';
import type { Job } from '../jobs/job';
import { eraseFilesWithoutRows } from '../media/eraseFilesWithoutRows';

const sixteenAtATime = pLimit(16);

async function filterIds(ids: string[], test: (id: string) => Promise<boolean>) {
  const results = await Promise.all(ids.map((id) => sixteenAtATime(test, id)));
  return ids.filter((_id, index) => results[index]);
}

/** Removes the files that were uploaded after a backup, and that no phone has sent again. */
export const eraseUnclaimedFiles: Job = {
  name: 'eraseUnclaimedFiles',
  async run(_payload, storage) {
    const { files } = storage;
    for (const prefix of await files.list(MEDIA_ROOT)) {
      const ids = await files.list(`${MEDIA_ROOT}/${prefix}`);
      // An upload is in the store a moment before its row is committed.
      await eraseFilesWithoutRows(storage, await filterIds(ids, (id) => isOverADayOld(files, id)));
    }
  },
};

async function isOverADayOld(files: FileStore, id: string) {
  for (const size of MEDIA_SIZES) {
    const file = await files.stat(mediaKey(id, size));
    if (file) return file.modifiedAt < subDays(new Date(), 1);
  }
  return false;
}
