import { LAPSE_REASONS, PRESS_FILES, type Build, type Lapse } from '@plumlet/core/api/book';
import { placedPhotos } from '@plumlet/core/book/checkVolume';
import { printableMemories } from '@plumlet/core/book/contents/memories';
import type { BookInput, Volume } from '@plumlet/core/book/types';
import { isUuid } from '@plumlet/core/records/fields';

import type { Transaction } from '../database/transactions';
import { pressFileKey } from '../files/keys';
import { notFound, Refusal } from '../http/refusals';
import type { Storage } from '../jobs/followUps';
import { findBuild, type BuildKey } from './builds/buildRows';

// A build and its unpaid orders lapse in the transaction that withdraws one of its memories, or ends
// its maker's membership. The triggers that call `lapse_build` are in the `lapsed-books` migration.

export interface HeldMemory {
  id: string;
  isPrivate: boolean;
}

/** Includes added lines, and a memory with no place of its own if the birth story prints its photo. */
export function memoriesHeldBy(volume: Volume, input: BookInput): HeldMemory[] {
  const placedIds = new Set(volume.pages.flatMap(({ memoryIds }) => memoryIds));
  const photoIds = new Set(placedPhotos(volume).map(({ photoId }) => photoId));
  return printableMemories(input)
    .filter(({ id, data }) => placedIds.has(id) || data.mediaIds.some((file) => photoIds.has(file)))
    .flatMap(({ id, data, addedLines = [] }) => [
      { id, isPrivate: data.private },
      ...addedLines.map((lines) => ({ id: lines.id, isPrivate: false })),
    ]);
}

/** Refuses if one was withdrawn while the pages were laid out. The maker's spaces must be locked. */
export async function noteHeldMemories(
  transaction: Transaction,
  buildId: string,
  memories: HeldMemory[],
) {
  const { rowCount } = await transaction.query(
    `UPDATE book_builds SET memory_ids = $2 WHERE id = $1 AND cardinality($2::text[]) = (
       SELECT count(DISTINCT records.id) FROM records
       WHERE data IS NOT NULL AND deleted_at IS NULL AND (
         space_id = family_id AND records.id = ANY($2) OR space_id = user_id AND records.id = ANY($3)
       )
     )`,
    [
      buildId,
      memories.map(({ id }) => id),
      memories.filter(({ isPrivate }) => isPrivate).map(({ id }) => id),
    ],
  );
  if (!rowCount) throw new Refusal(409, 'pages_differ', LAPSE_REASONS.memory_gone);
}

/** A restore can bring a build back without its files. */
export async function lapseIfFilesAreGone({ pool, files }: Storage, build: BuildKey) {
  const stored = await Promise.all(
    PRESS_FILES.map((file) => files.stat(pressFileKey(build, file))),
  );
  if (stored.every(Boolean)) return false;
  await pool.query(`SELECT lapse_build($1, 'files_gone')`, [build.id]);
  return true;
}

const lapsed = (lapse: Lapse) => new Refusal(404, 'lapsed', LAPSE_REASONS[lapse]);

/** A build as its maker may have it. The refusal of one that has lapsed says why. */
export async function findUnlapsedBuild(storage: Storage, key: BuildKey): Promise<Build> {
  if (!isUuid(key.id)) throw notFound();
  const { rows } = await storage.pool.query<{ lapse: Lapse }>(
    'SELECT lapse FROM book_builds WHERE id = $1 AND user_id = $2 AND lapse IS NOT NULL',
    [key.id, key.userId],
  );
  if (rows[0]) throw lapsed(rows[0].lapse);

  const build = await findBuild(storage.pool, key);
  if (build.status === 'ready' && (await lapseIfFilesAreGone(storage, key))) {
    throw lapsed('files_gone');
  }
  return build;
}
