import type { Parting } from '@plumlet/core/api/family';

import { signedOut } from '../accounts/sessions';
import type { Queryable } from '../database/transactions';
import { notFound, Refusal } from '../http/refusals';
import { askForRestoreStep, isAhead } from './checkpoints';
import { isSigned, type Cursor, type SentCursor } from './cursor';

/** What a user's cursor is compared with. */
interface SyncState extends Omit<Cursor, 'revisions'> {
  cursorKey: string;
  parting: Parting | null;
  memberships: { membershipId: string; spaceId: string; revision: number }[];
}

const SYNC_STATE = `
  SELECT (SELECT id FROM epoch) AS epoch, checkpoint_at::float8 AS "checkpointAt",
    lost_file_notices AS "lostFileNotices", cursor_key AS "cursorKey", parting, (
      SELECT json_agg(
        json_build_object('membershipId', membership_id, 'spaceId', space_id, 'revision', revision)
      )
      FROM members JOIN spaces ON spaces.id = space_id WHERE user_id = users.id
    ) AS memberships
  FROM users, installation WHERE id = $1`;

export async function syncStateOf(database: Queryable, userId: string) {
  // Named, so that PostgreSQL plans it once for each connection and not for each pull.
  const query = { name: 'syncState', text: SYNC_STATE, values: [userId] };
  const [state] = (await database.query<SyncState>(query)).rows;
  if (!state) throw notFound();
  return state;
}

/**
 * Whether the phone has seen a history that the database lacks, and must start afresh. A signed
 * cursor that is ahead proves a restore without its step. An unsigned one restarts only its phone.
 */
export async function predatesRestore(database: Queryable, cursor: SentCursor, state: SyncState) {
  if (cursor.epoch !== state.epoch) return true;
  if (!mayBeAhead(cursor, state) || !(await isAhead(database, cursor))) return false;
  if (!isSigned(cursor, state.cursorKey)) return true;

  await askForRestoreStep(database, cursor);
  throw signedOut();
}

/** Spares nearly every pull a query. */
const mayBeAhead = ({ checkpointAt, revisions }: Cursor, state: SyncState) =>
  checkpointAt !== state.checkpointAt ||
  state.memberships.some((each) => each.revision < (revisions.get(each.membershipId) ?? 0));

/** A phone's edits must wait until it has sent again the versions that they were made from. */
export async function refuseCursorFromBeforeRestore(
  database: Queryable,
  userId: string,
  cursor: SentCursor,
) {
  if (await predatesRestore(database, cursor, await syncStateOf(database, userId))) {
    throw new Refusal(409, 'pull_first', 'The server was restored. Pull, then push.');
  }
}
