import pLimit from 'p-limit';

import { familyOf } from '../family/families';
import type { FollowUp } from '../jobs/followUps';
import { readReceipt } from '../media/receipts';

const LOOKUPS_AT_ONCE = 16;

const ADOPT = `
  UPDATE files SET owner_id = $2, kind = $3, bytes = $4, stored_at = now(), is_lost = false
  WHERE id = $1 AND kind IS NULL
    AND EXISTS (SELECT FROM record_files WHERE file_id = $1 AND space_id = ANY($5))`;

/**
 * The store may have outlived the database. Files that a phone lists again after the restore then
 * come back from there, since a phone often has only a thumbnail.
 */
export const adoptStoredFiles: FollowUp<{ userId: string; ids: string[] }> = {
  name: 'adoptStoredFiles',
  async run({ userId, ids }, { pool, files }) {
    const family = await familyOf(pool, userId);
    const { rows } = await pool.query<{ id: string }>(
      'SELECT id FROM files WHERE id = ANY($1) AND kind IS NULL',
      [ids],
    );

    async function adopt(id: string) {
      const receipt = await readReceipt(files, id);
      if (!receipt) return;
      const { ownerId, kind, bytes, wasWithdrawn } = receipt;
      // Knowing a file's id is no right to it.
      const isOwn = ownerId === userId;
      const isOtherParents = family?.members.some((member) => member.id === ownerId);
      if (!isOwn && (!isOtherParents || wasWithdrawn)) return;
      const spaceIds = isOwn ? [userId, family?.id] : [family?.id];
      await pool.query(ADOPT, [id, ownerId, kind, bytes, spaceIds]);
    }

    const limit = pLimit(LOOKUPS_AT_ONCE);
    await Promise.all(rows.map(({ id }) => limit(adopt, id)));
  },
};
