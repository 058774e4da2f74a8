import type { MediaKind } from '@plumlet/core/api/media';
import pLimit from 'p-limit';

import { inTransaction, type Queryable } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { mediaKey } from '../files/keys';
import { enqueue, type Job } from '../jobs/job';
import { remakeThumbnail } from './remakeThumbnail';

const FILES_AT_A_TIME = 1_000;
const LOOKUPS_AT_ONCE = 16;

type Parts = Pick<Dependencies, 'pool' | 'files' | 'scratch'>;

interface UploadedFile {
  id: string;
  kind: MediaKind;
  bytes: number;
  storedAt: string | null;
}

/**
 * Makes the rows of those files that were ever uploaded say whether the store has them, and asks
 * phones for any that it has newly lost. Returns the ids of all that it lacks.
 */
export async function checkFiles(parts: Parts, ids: string[]): Promise<string[]> {
  const { rows } = await parts.pool.query<UploadedFile>(
    `SELECT id, kind, bytes, stored_at::text AS "storedAt" FROM files
     WHERE id = ANY($1) AND kind IS NOT NULL`,
    [ids],
  );
  const limit = pLimit(LOOKUPS_AT_ONCE);
  const areWhole = await Promise.all(rows.map((file) => limit(checkFile, parts, file)));
  return rows.filter((_file, index) => !areWhole[index]).map(({ id }) => id);
}

async function checkFile(parts: Parts, file: UploadedFile) {
  const isStored = await isWhole(parts, file);
  if (isStored === (file.storedAt !== null)) return isStored;
  await inTransaction(parts.pool, async (transaction) => {
    // Unless it has been uploaded again since its row was read.
    await transaction.query(
      `UPDATE files SET stored_at = CASE WHEN $3 THEN now() END, is_lost = NOT $3
       WHERE id = $1 AND stored_at IS NOT DISTINCT FROM $2`,
      [file.id, file.storedAt, isStored],
    );
    if (!isStored) await askPhonesFor(transaction, file.id);
  });
  return isStored;
}

async function isWhole(parts: Parts, { id, kind, bytes }: UploadedFile) {
  const full = await parts.files.stat(mediaKey(id, 'full'));
  if (!full || full.size < bytes) return false;
  if (kind !== 'photo' || (await parts.files.stat(mediaKey(id, 'thumb')))) return true;
  return remakeThumbnail(parts, id);
}

/** Everyone whose journal lists the file hears of it with their next pull. */
async function askPhonesFor(database: Queryable, id: string) {
  await database.query(
    `UPDATE users SET lost_file_notices = lost_file_notices + 1 WHERE id IN (
       SELECT id FROM users WHERE id IN (
         SELECT user_id FROM record_files JOIN members USING (space_id) WHERE file_id = $1
       ) ORDER BY id FOR NO KEY UPDATE
     )`,
    [id],
  );
}

/** Checks the next files in order of id, and asks again for those that are still lost. */
export async function checkFilesAfter(parts: Parts, afterId?: string) {
  const { rows } = await parts.pool.query<{ id: string }>(
    `SELECT id FROM files WHERE $1::uuid IS NULL OR id > $1 ORDER BY id LIMIT ${FILES_AT_A_TIME}`,
    [afterId],
  );
  const ids = rows.map(({ id }) => id);
  const lostIds = await checkFiles(parts, ids);
  for (const id of lostIds) await askPhonesFor(parts.pool, id);
  return { lostCount: lostIds.length, continueAfter: ids[FILES_AT_A_TIME - 1] };
}

/** Checks every file, in jobs that are short enough not to hold up a shutdown. */
export const findLostFiles: Job<{ afterId?: string }> = {
  name: 'findLostFiles',
  schedule: '20 3 * * *',
  async run({ afterId }, dependencies) {
    const { continueAfter } = await checkFilesAfter(dependencies, afterId);
    if (continueAfter) await enqueue(dependencies.pool, findLostFiles, { afterId: continueAfter });
  },
};
