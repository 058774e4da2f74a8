import type { Queryable } from '../database/transactions';
import type { Cursor } from './cursor';

// After a restore, other phones' writes can carry a space past a cursor that was ahead of it. So
// every space's revision is noted whenever the database may have been swapped.

/** Takes one for each fingerprint, however many instances ask. */
export async function takeCheckpoint(database: Queryable, fingerprint: string) {
  await database.query(
    `WITH taken AS (
       UPDATE installation SET fingerprint = $1,
         checkpoint_at = greatest(checkpoint_at + 1, extract(epoch FROM now()) * 1000)
       WHERE fingerprint IS DISTINCT FROM $1 RETURNING checkpoint_at
     )
     INSERT INTO checkpoints SELECT id, revision, checkpoint_at FROM taken, spaces
     ON CONFLICT (space_id, revision) DO UPDATE SET taken_at = excluded.taken_at`,
    [fingerprint],
  );
}

/** Whether a space has been at a lower revision than the cursor's, since the cursor was written. */
export async function isAhead(database: Queryable, { revisions, checkpointAt }: Cursor) {
  const { rows } = await database.query(
    `SELECT FROM unnest($1::uuid[], $2::bigint[]) AS seen (membership_id, revision)
     JOIN members USING (membership_id) JOIN spaces ON spaces.id = space_id
     WHERE spaces.revision < seen.revision OR EXISTS (
       SELECT FROM checkpoints
       WHERE space_id = spaces.id AND revision < seen.revision AND taken_at > $3
     )`,
    [[...revisions.keys()], [...revisions.values()], checkpointAt],
  );
  return rows.length > 0;
}

/**
 * For a cursor that is ahead. The step runs before any instance's next request or job. Rows written
 * since the restore join the coming epoch, so that they merge with what phones send again.
 */
export async function askForRestoreStep(database: Queryable, { epoch, checkpointAt }: Cursor) {
  await database.query(
    `WITH asked AS (
       UPDATE epoch SET next_id = gen_random_uuid() WHERE id = $1 AND next_id IS NULL
       RETURNING next_id
     ), backup AS (
       SELECT space_id, min(revision) AS revision FROM checkpoints WHERE taken_at > $2 GROUP BY 1
     )
     UPDATE records SET epoch_id = next_id, restored_version = NULL FROM asked, backup
     WHERE records.space_id = backup.space_id AND records.revision > backup.revision`,
    [epoch, checkpointAt],
  );
}
