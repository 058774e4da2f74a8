import type { User } from '@plumlet/core/api/account';
import {
  MAX_ROWS_PER_PULL,
  type PulledChange,
  type PullQuery,
  type PullReply,
} from '@plumlet/core/api/sync';
import type { Pool } from 'pg';

import { asUser } from '../database/transactions';
import { familyOf } from '../family/families';
import { asPulled, PULLED_COLUMNS } from '../records/recordRows';
import { readCursor, writeCursor } from './cursor';
import { lostFileIdsOf } from './missingFiles';
import { predatesRestore, syncStateOf } from './syncState';

const PAGE_BYTES = 4 * 1024 * 1024;

interface PageRow extends PulledChange {
  spaceId: string;
  revision: string;
  spaceRevision: string;
}

// One statement reads both spaces, so a record that moves between them is never in neither.
// `revision > 0` lets it use `records_by_revision`. What the user's own sync pushed is left out, but
// for a space's last row, which moves the cursor.
const PAGE = `
  SELECT page.*, spaces.id AS "spaceId", spaces.revision AS "spaceRevision"
  FROM unnest($1::uuid[], $2::bigint[]) AS since (space_id, revision)
  JOIN spaces ON spaces.id = since.space_id AND spaces.revision > since.revision,
  LATERAL (
    SELECT ${PULLED_COLUMNS}, revision,
      sum(data_bytes) OVER (ORDER BY revision) - data_bytes AS bytes_before
    FROM records WHERE space_id = spaces.id AND revision > since.revision AND revision > 0
      AND ((sync_id = $3 AND author_id = $4) IS NOT TRUE OR revision = spaces.revision)
    ORDER BY revision LIMIT $5
  ) AS page
  WHERE bytes_before < ${PAGE_BYTES}
  ORDER BY page.revision`;

export async function pull(
  pool: Pool,
  user: User,
  { since = '', syncId, limit }: PullQuery,
): Promise<PullReply> {
  const known = readCursor(since);
  const family = await familyOf(pool, user.id);
  const state = await syncStateOf(pool, user.id);
  const { parting, memberships } = state;

  const restored = known !== null && (await predatesRestore(pool, known, state));
  const hasLostFileNews = restored || state.lostFileNotices !== (known?.lostFileNotices ?? 0);
  const positions = memberships
    // A family joined since it was read above waits for the next pull.
    .filter(({ spaceId }) => spaceId === user.id || spaceId === family?.id)
    .map((each) => ({
      ...each,
      since: restored ? 0 : (known?.revisions.get(each.membershipId) ?? 0),
    }));
  // A phone that starts afresh may drop what it has just pushed, so nothing is left out for it.
  const startsAfresh =
    restored || positions.some((each) => !known?.revisions.has(each.membershipId));
  const rows = positions.some(({ revision, since }) => revision > since)
    ? await readPage(pool, user.id, positions, { syncId: startsAfresh ? undefined : syncId, limit })
    : [];

  const lastRows = new Map(rows.map((row) => [row.spaceId, row]));
  const revisions = new Map(
    positions.map(({ membershipId, spaceId, since }) => [
      membershipId,
      Number(lastRows.get(spaceId)?.revision ?? since),
    ]),
  );
  return {
    changes: rows.map(asPulled),
    cursor: writeCursor({ ...state, revisions }, state.cursorKey),
    hasMore: [...lastRows.values()].some((row) => row.revision !== row.spaceRevision),
    user,
    family,
    parting: family ? null : parting,
    restored,
    ...(hasLostFileNews && { lostFileIds: await lostFileIdsOf(pool, user.id) }),
  };
}

async function readPage(
  pool: Pool,
  userId: string,
  from: { spaceId: string; since: number }[],
  { syncId, limit = MAX_ROWS_PER_PULL }: PullQuery,
) {
  const values = [
    from.map(({ spaceId }) => spaceId),
    from.map(({ since }) => since),
    syncId,
    userId,
    limit,
  ];
  const { rows } = await asUser(pool, userId, (transaction) =>
    transaction.query<PageRow>(PAGE, values),
  );
  return rows;
}
