import type { Transaction } from '../../database/transactions';
import { withFollowUps, type Storage } from '../../jobs/followUps';
import { addToLedger, type LinkInLedger } from '../../ledger/ledger';

/** Comes before the user hears of a build, so that no code is printed that a restore would lose. */
export function addNewLinksToLedger(storage: Storage, userId: string) {
  return withFollowUps(storage, async (operation) => {
    const { rows: links } = await operation.transaction.query<LinkInLedger>(
      `UPDATE listening_links SET is_in_ledger = true WHERE user_id = $1 AND NOT is_in_ledger
       RETURNING id, token_hash AS "tokenHash", user_id AS "userId", family_id AS "familyId",
         memory_id AS "memoryId", recording_id AS "recordingId", is_on AS "isOn",
         created_at AS "createdAt"`,
      [userId],
    );
    if (links.length > 0) await addToLedger(operation, { type: 'madeLinks', links });
  });
}

export async function restoreLinks(transaction: Transaction, links: LinkInLedger[]) {
  await transaction.query(
    `INSERT INTO listening_links (
       id, token_hash, user_id, family_id, memory_id, recording_id, is_on, created_at
     )
     SELECT link.* FROM jsonb_to_recordset($1) AS link (
       id uuid, "tokenHash" text, "userId" uuid, "familyId" uuid, "memoryId" text,
       "recordingId" uuid, "isOn" boolean, "createdAt" timestamptz
     )
     JOIN members ON (user_id, space_id) = ("userId", "familyId")
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(links)],
  );
}
