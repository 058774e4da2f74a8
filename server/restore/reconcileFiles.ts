import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { subDays } from 'date-fns/subDays';

import { eraseFilesWithoutRows } from '../deletion/eraseFiles';
import type { Storage } from '../jobs/followUps';
import type { Job } from '../jobs/job';
import { pathOfFile } from '../media/storage';

const FILES_AT_A_TIME = 10_000;

/** Makes each file's row say whether its bytes are on disk. Returns how many are not. */
export async function matchRowsToDisk({ pool, settings }: Storage): Promise<number> {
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
    const missing = ids.filter((id) => !existsSync(pathOfFile(settings.mediaDir, id, 'full')));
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
    const root = path.join(storage.settings.mediaDir, 'files');
    for (const prefix of existsSync(root) ? await readdir(root) : []) {
      const ids = [];
      for (const id of await readdir(path.join(root, prefix))) {
        // An upload is on disk a moment before its row is committed.
        const { mtime } = await stat(path.join(root, prefix, id));
        if (mtime < subDays(new Date(), 1)) ids.push(id);
      }
      await eraseFilesWithoutRows(storage, ids);
    }
  },
};
