import { LAPSE_REASONS, PRESS_FILES, type Build, type Lapse } from '@plumlet/core/api/book';
import { isUuid } from '@plumlet/core/records/fields';

import type { Queryable } from '../database/transactions';
import { pressFileKey } from '../files/keys';
import { notFound, Refusal } from '../http/refusals';
import type { Storage } from '../jobs/followUps';
import { findBuild, type BuildKey } from './builds/buildRows';
import type { BuildContents } from './builds/checkContents';

// A build and its unpaid orders lapse in the transaction that withdraws one of its records or files,
// or ends its maker's membership. The triggers that call `lapse_build` are in the migrations.

/** From now on, the build lapses without any of these. */
export async function noteContents(
  database: Queryable,
  buildId: string,
  { recordIds, fileIds }: BuildContents,
) {
  await database.query('UPDATE book_builds SET memory_ids = $2, file_ids = $3 WHERE id = $1', [
    buildId,
    recordIds,
    fileIds,
  ]);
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
