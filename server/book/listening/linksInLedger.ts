import type { Transaction } from '../../database/transactions';
import { withFollowUps, type Storage } from '../../jobs/followUps';
import { addToLedger, type LinkInLedger } from '../../ledger/ledger';
import { IS_ON, storeSwitch } from './switches';

/** Comes before the user hears of a build, so that no code is printed that a restore would lose. */
export function addNewLinksToLedger(storage: Storage, userId: string) {
  return withFollowUps(storage, async (operation) => {
    const { rows: links } = await operation.transaction.query<LinkInLedger>(
      `UPDATE listening_links AS links SET is_in_ledger = true
       WHERE user_id = $1 AND NOT is_in_ledger
       RETURNING id, token_hash AS "tokenHash", user_id AS "userId", family_id AS "familyId",
         memory_id AS "memoryId", file_id AS "recordingId", ${IS_ON} AS "isOn",
         created_at AS "createdAt"`,
      [userId],
    );
    if (links.length > 0) await addToLedger(operation, { type: 'madeLinks', links });
  });
}

export async function restoreLinks(transaction: Transaction, links: LinkInLedger[]) {
  await transaction.query(
    `INSERT INTO listening_links (id, token_hash, user_id, family_id, memory_id, file_id, created_at)
     SELECT link.* FROM jsonb_to_recordset($1) AS link (
       id uuid, "tokenHash" text, "userId" uuid, "familyId" uuid, "memoryId" text,
       "recordingId" uuid, "createdAt" timestamptz
     )
     JOIN members ON (user_id, space_id) = ("userId", "familyId")
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(links)],
  );
  for (const { familyId, recordingId, isOn } of links) {
    if (!isOn) await storeSwitch(transaction, { familyId, fileIds: [recordingId], isOn });
  }
}

/** A format 1 server switched one link at a time. As in the upgrade, one that is off silences its note. */
export async function silenceLink(transaction: Transaction, linkId: string) {
  await transaction.query(
    `INSERT INTO silenced_files SELECT family_id, file_id FROM listening_links WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [linkId],
  );
}
