import type { Build } from '@plumlet/core/api/book';
import type { Volume } from '@plumlet/core/book/types';

import type { Queryable } from '../../database/transactions';
import type { BuildKey } from '../storage';

// An instance holds a build by a short lease that it keeps renewing, so the build of one that dies
// is taken up again within seconds. The job queue would wait four hours.
const LEASE_END = `now() + interval '15 seconds'`;

export interface LeasedBuild extends BuildKey {
  leaseId: string;
  layout: Volume;
  /** This one included. */
  attempts: number;
}

/** Takes the build that has waited longest, unless every one is another instance's. */
export async function leaseNextBuild(database: Queryable): Promise<LeasedBuild | null> {
  const { rows } = await database.query<LeasedBuild>(
    `UPDATE book_builds
     SET lease_id = gen_random_uuid(), leased_until = ${LEASE_END}, attempts = attempts + 1
     WHERE id = (
       SELECT id FROM book_builds WHERE status = 'building' AND leased_until < now()
       ORDER BY wanted_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, user_id AS "userId", lease_id AS "leaseId", layout, attempts`,
  );
  return rows[0] ?? null;
}

/** False, with nothing changed, when the build has gone or passed to another instance. */
async function updateLeased(
  database: Queryable,
  { id, leaseId }: LeasedBuild,
  changes: string,
  values: unknown[] = [],
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE book_builds SET ${changes} WHERE id = $1 AND lease_id = $2`,
    [id, leaseId, ...values],
  );
  return rowCount === 1;
}

const UNLEASED = `lease_id = NULL, leased_until = '-infinity'`;

export const renewLease = (database: Queryable, build: LeasedBuild, progress: number) =>
  updateLeased(database, build, `leased_until = ${LEASE_END}, progress = $3`, [progress]);

export const releaseAfterFailure = (database: Queryable, build: LeasedBuild) =>
  updateLeased(database, build, UNLEASED);

/** An attempt that a shutdown cut short doesn't count against the build. */
export const releaseUntried = (database: Queryable, build: LeasedBuild) =>
  updateLeased(database, build, `${UNLEASED}, attempts = attempts - 1`);

export const endBuild = (database: Queryable, build: LeasedBuild, status: Build['status']) =>
  updateLeased(
    database,
    build,
    `${UNLEASED}, status = $3, progress = 1, layout = NULL, wanted_at = now()`,
    [status],
  );
