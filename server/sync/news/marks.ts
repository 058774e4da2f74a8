import type { NewsMarks } from '@plumlet/core/api/sync';

import { signedOut } from '../../accounts/sessions';
import type { Queryable } from '../../database/transactions';

// These hold only what the user's own calls would tell them, so a private write moves none of the
// other parent's. Whatever they read needs a `wake_phones` trigger.
const MARKS = `
  WITH own AS (
    SELECT users.*, ARRAY(SELECT space_id FROM members WHERE user_id = users.id) AS space_ids
    FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1
  )
  SELECT
    md5(ROW(
      (SELECT id FROM epoch), email, is_email_confirmed, new_email, parting, lost_file_notices,
      ARRAY(SELECT ROW(id, revision) FROM spaces WHERE id = ANY(space_ids) ORDER BY id),
      ARRAY(
        SELECT ROW(membership_id, display_name) FROM members JOIN users ON users.id = user_id
        WHERE space_id = ANY(space_ids) ORDER BY membership_id
      )
    )::text) AS journal,
    (
      SELECT md5(coalesce(string_agg(id::text, '' ORDER BY id), '')) FROM files
      WHERE owner_id = ANY(ARRAY(SELECT user_id FROM members WHERE space_id = ANY(space_ids)))
        AND stored_at IS NULL
        AND EXISTS (SELECT FROM record_files WHERE file_id = files.id AND space_id = ANY(space_ids))
    ) AS files,
    (SELECT coalesce(max(id), 0)::text FROM push_outbox WHERE token_hash = $1) AS notifications
  FROM own`;

/** Refuses a session that has ended. */
export async function marksOf(database: Queryable, tokenHash: Buffer): Promise<NewsMarks> {
  const query = { name: 'newsMarks', text: MARKS, values: [tokenHash] };
  const [marks] = (await database.query<NewsMarks>(query)).rows;
  if (!marks) throw signedOut();
  return marks;
}
