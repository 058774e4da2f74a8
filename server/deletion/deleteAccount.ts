import type { Family } from '@plumlet/core/api/sync';

import { markDeleted } from '../accounts/deletedAccounts';
import type { Transaction } from '../database/transactions';
import { lockFamily, partnerOf } from '../family/families';
import { leaveFamily } from '../family/leaveFamily';
import type { Operation } from '../jobs/followUps';
import { eraseAccountFiles } from './eraseAccountFiles';
import { keepPartnersWriting } from './keepPartnersWriting';

/** Removes all that is this user's, once the other parent has what is theirs. Safe to repeat. */
export async function deleteAccount({ transaction, followWith }: Operation, userId: string) {
  const family = await lockFamily(transaction, userId);
  // Waits for uploads that are under way, so that the list of files below is complete.
  await transaction.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);

  if (family) await separateParents(transaction, family, userId);
  await transaction.query('DELETE FROM spaces WHERE owner_id = $1', [userId]);
  await transferSharedFiles(transaction, userId);
  await clearAuthor(transaction, userId);

  const files = await transaction.query<{ id: string }>(
    'DELETE FROM files WHERE owner_id = $1 RETURNING id',
    [userId],
  );
  // Every other row of theirs cascades from this one.
  await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
  await markDeleted(transaction, userId);
  await followWith(eraseAccountFiles, { userId, fileIds: files.rows.map(({ id }) => id) });
}

async function separateParents(transaction: Transaction, family: Family, deletedId: string) {
  if (family.ownerId === deletedId) await keepPartnersWriting(transaction, family);
  const partnerId = partnerOf(family);
  if (!partnerId) return;
  const partner = { userId: partnerId, familyId: family.id };
  if (partnerId === deletedId) return leaveFamily(transaction, partner, 'left');
  await leaveFamily(transaction, partner, 'closed');
}

/** The only files of a former partner's that are still shared are a birth story's photos. */
async function transferSharedFiles(transaction: Transaction, userId: string) {
  await transaction.query(
    `UPDATE files SET owner_id = spaces.owner_id
     FROM record_files JOIN spaces ON spaces.id = space_id
     WHERE files.owner_id = $1 AND file_id = files.id AND is_shared`,
    [userId],
  );
}

/** Takes the user's id off what stays with a family, under new revisions so that phones follow. */
async function clearAuthor(transaction: Transaction, userId: string) {
  await transaction.query(
    `WITH written AS (
       SELECT space_id, id, row_number() OVER (PARTITION BY space_id) AS place
       FROM records WHERE author_id = $1
     ), counted AS (
       UPDATE spaces SET revision = revision + total
       FROM (SELECT space_id, count(*) AS total FROM written GROUP BY 1) AS totals
       WHERE id = space_id RETURNING space_id, revision - total AS previous_revision
     )
     UPDATE records SET author_id = NULL, revision = previous_revision + place
     FROM written JOIN counted USING (space_id)
     WHERE (records.space_id, records.id) = (written.space_id, written.id)`,
    [userId],
  );
  await transaction.query(
    `UPDATE records SET field_edits = replace(field_edits::text, to_json($1::text)::text, 'null')::jsonb
     WHERE field_edits <> '{}' AND editors_in(field_edits) ? $1`,
    [userId],
  );
}
