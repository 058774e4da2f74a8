import type { User } from '@plumlet/core/api/account';
import type { PulledChange, PullReply } from '@plumlet/core/api/sync';
import type { Pool } from 'pg';

import { asUser } from '../database/transactions';
import { familyOf } from '../family/families';
import { readCursor, writeCursor } from './cursor';
import { asPulled, PULLED_COLUMNS } from './recordRows';

const PAGE_ROWS = 2000;
const PAGE_BYTES = 4 * 1024 * 1024;

interface PageRow extends PulledChange {
  spaceId: string;
  revision: string;
  spaceRevision: string;
}

// One statement reads both spaces, so a record that moves between them is never in neither.
const PAGE = `
  SELECT page.*, spaces.id AS "spaceId", spaces.revision AS "spaceRevision"
  FROM unnest($1::uuid[], $2::bigint[]) AS since (space_id, revision)
  JOIN spaces ON spaces.id = since.space_id AND spaces.revision > since.revision,
  LATERAL (
    SELECT ${PULLED_COLUMNS}, revision,
      sum(data_bytes) OVER (ORDER BY revision) - data_bytes AS bytes_before
    FROM records WHERE space_id = spaces.id AND revision > since.revision
    ORDER BY revision LIMIT ${PAGE_ROWS}
  ) AS page
  WHERE bytes_before < ${PAGE_BYTES}
  ORDER BY page.revision`;

export async function pull(pool: Pool, user: User, since: string): Promise<PullReply> {
  const known = readCursor(since);
  const family = await familyOf(pool, user.id);
  const spaceIds = family ? [user.id, family.id] : [user.id];
  const cursor = new Map(spaceIds.map((id) => [id, known.get(id) ?? 0]));

  const { rows } = await asUser(pool, user.id, (transaction) =>
    transaction.query<PageRow>(PAGE, [[...cursor.keys()], [...cursor.values()]]),
  );

  const lastOfEachSpace = [...new Map(rows.map((row) => [row.spaceId, row])).values()];
  for (const { spaceId, revision } of lastOfEachSpace) cursor.set(spaceId, Number(revision));
  return {
    changes: rows.map(asPulled),
    cursor: writeCursor(cursor),
    hasMore: lastOfEachSpace.some(({ revision, spaceRevision }) => revision !== spaceRevision),
    user,
    family,
  };
}
