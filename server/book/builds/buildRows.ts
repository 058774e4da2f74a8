import type { Build } from '@plumlet/core/api/book';
import { isUuid } from '@plumlet/core/records/fields';

import type { Queryable } from '../../database/transactions';
import { notFound } from '../../http/refusals';
import type { BuildKey } from '../storage';

/** SQL: the build's maker is still in the family whose journal it holds. */
export const MAKER_IS_IN_FAMILY = `EXISTS (
  SELECT FROM members
  WHERE members.user_id = book_builds.user_id AND space_id = book_builds.family_id
)`;

/** SQL: the maker may still follow, download and order the build. */
export const IS_OPEN_TO_MAKER = `(
  ${MAKER_IS_IN_FAMILY}
  AND (book_builds.status = 'building' OR wanted_at > now() - interval '1 hour')
)`;

export async function findBuild(database: Queryable, { id, userId }: BuildKey): Promise<Build> {
  if (!isUuid(id)) throw notFound();
  const { rows } = await database.query<Build>(
    `SELECT id, status, progress FROM book_builds
     WHERE id = $1 AND user_id = $2 AND ${IS_OPEN_TO_MAKER}`,
    [id, userId],
  );
  if (!rows[0]) throw notFound();
  return rows[0];
}
