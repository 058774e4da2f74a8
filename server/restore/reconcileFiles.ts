import { MEDIA_SIZES } from '@plumlet/core/api/media';
import { subDays } from 'date-fns/subDays';
import pLimit from 'p-limit';

import type { FileStore } from '../files/FileStore';
import { MEDIA_ROOT, mediaKey } from '../files/keys';
import type { Storage } from '../jobs/followUps';
import type { Job } from '../jobs/job';
import { eraseFilesWithoutRows } from '../media/eraseFilesWithoutRows';

const FILES_AT_A_TIME = 10_000;

const sixteenAtATime = pLimit(16);

async function filterIds(ids: string[], test: (id: string) => Promise<boolean>) {
  const results = await Promise.all(ids.map((id) => sixteenAtATime(test, id)));
  return ids.filter((_id, index) => results[index]);
}

/** Makes each file's row say whether the store has its bytes. Returns how many it lacks. */
export async function matchRowsToStore({ pool, files }: Storage): Promise<number> {
  async function idsAfter(lastId?: string) {
    const { rows } = await pool.query<{ id: string }>(
      `SELECT id FROM files WHERE kind IS NOT NULL AND ($1::uuid IS NULL OR id > $1)
       ORDER BY id LIMIT ${FILES_AT_A_TIME}`,
      [lastId],
    );
    return rows.map(({ id }) => id);
  }

  let missingCount = 0;
  for (let ids = await idsAfter(); ids.length > 0; ids = await idsAfter(ids.at(-1))) {
    const missing = await filterIds(ids, async (id) => !(await files.stat(mediaKey(id, 'full'))));
    await pool.query(
      `UPDATE files SET stored_at = CASE WHEN id <> ALL($2) THEN now() END
       WHERE id = ANY($1) AND (stored_at IS NULL) <> (id = ANY($2))`,
      [ids, missing],
    );
    missingCount += missing.length;
  }
  return missingCount;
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
