import type { Parting } from '@plumlet/core/api/family';
import { fileIdsOf } from '@plumlet/core/records/anyRecord';
import { AUTHORS_KINDS } from '@plumlet/core/records/kinds';

import type { Transaction } from '../database/transactions';
import type { Withdrawal } from '../ledger/ledger';
import { privateFieldsFor } from '../records/afterLeaving';
import { selectPages, writeRows } from '../records/recordRows';
import type { Member } from '../records/spaces';
import { madePrivate } from '../records/versions';
import { withdrawFiles } from '../records/withdrawFiles';

/** Ends a partner's access, and sends their memories with them. Both parents must be locked. */
export async function leaveFamily(transaction: Transaction, partner: Member, parting: Parting) {
  const { userId, familyId } = partner;
  const withdrawals = await makeOwnMemoriesPrivate(transaction, partner);
  // The birth story keeps its photos. No other record may hold on to a file of theirs.
  await transaction.query(
    `DELETE FROM record_files USING files
     WHERE space_id = $1 AND record_id NOT LIKE 'birthStory%' AND file_id = files.id AND owner_id = $2`,
    [familyId, userId],
  );
  await transaction.query('DELETE FROM members WHERE space_id = $1 AND user_id = $2', [
    familyId,
    userId,
  ]);
  await transaction.query('UPDATE users SET parting = $2 WHERE id = $1', [userId, parting]);
  return withdrawals;
}

/** The lines that they added to the other's go too. Returns the tombstones that are left behind. */
export async function makeOwnMemoriesPrivate(
  transaction: Transaction,
  { userId, familyId }: Member,
) {
  // Recently deleted ones turn private too, or bringing one back would share it with a later family.
  const pages = selectPages(
    transaction,
    `space_id IN ($1, $2) AND author_id = $2 AND kind = ANY($3) AND NOT data @> '{"private": true}'`,
    [familyId, userId, AUTHORS_KINDS],
  );
  const fileIds: string[] = [];
  const withdrawals: Withdrawal[] = [];
  for await (const memories of pages) {
    const rows = memories.flatMap((row) => madePrivate(row, privateFieldsFor(row.data ?? {})));
    await writeRows(transaction, { personal: userId, shared: familyId }, rows);
    fileIds.push(...memories.flatMap(fileIdsOf));
    const tombstones = rows.filter(({ withdrawn }) => withdrawn);
    withdrawals.push(...tombstones.map(({ kind, id, updatedAt }) => ({ kind, id, updatedAt })));
  }
  await withdrawFiles(transaction, { userId, familyId }, fileIds);
  return withdrawals;
}
