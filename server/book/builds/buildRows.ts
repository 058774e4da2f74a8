import type { Build } from '@plumlet/core/api/book';
import { isUuid } from '@plumlet/core/records/fields';

import type { Queryable } from '../../database/transactions';
import { notFound } from '../../http/refusals';
import type { PressRun } from '../press/types';

export interface BuildKey {
  id: string;
  userId: string;
}

export interface UnfinishedBuild extends BuildKey {
  familyId: string;
  layout: PressRun['volume'];
}

/** SQL: the build's user is still in the family whose journal it holds. */
const USER_IS_IN_FAMILY = `EXISTS (
  SELECT FROM members
  WHERE members.user_id = book_builds.user_id AND space_id = book_builds.family_id
)`;

/** SQL: the user may still follow, download and order the build. */
export const IS_AVAILABLE_TO_USER = `(
  ${USER_IS_IN_FAMILY}
  AND (book_builds.status = 'building' OR wanted_at > now() - interval '1 hour')
)`;

export async function findBuild(database: Queryable, { id, userId }: BuildKey): Promise<Build> {
  if (!isUuid(id)) throw notFound();
  const { rows } = await database.query<Build>(
    `SELECT id, status, progress FROM book_builds
     WHERE id = $1 AND user_id = $2 AND ${IS_AVAILABLE_TO_USER}`,
    [id, userId],
  );
  if (!rows[0]) throw notFound();
  return rows[0];
}

export async function findUnfinishedBuild(database: Queryable, id: string) {
  const { rows } = await database.query<UnfinishedBuild>(
    `SELECT id, user_id AS "userId", family_id AS "familyId", layout
     FROM book_builds WHERE id = $1 AND status = 'building'`,
    [id],
  );
  return rows[0] ?? null;
}

/** False if the build has ended or been deleted. */
export async function saveProgress(database: Queryable, id: string, progress: number) {
  const { rowCount } = await database.query(
    `UPDATE book_builds SET progress = $2 WHERE id = $1 AND status = 'building'`,
    [id, progress],
  );
  return rowCount === 1;
}

/** False if the build has ended already or been deleted. */
export async function endBuild(database: Queryable, id: string, status: 'ready' | 'failed') {
  const { rowCount } = await database.query(
    `UPDATE book_builds SET status = $2, progress = 1, layout = NULL, wanted_at = now()
     WHERE id = $1 AND status = 'building'`,
    [id, status],
  );
  return rowCount === 1;
}
