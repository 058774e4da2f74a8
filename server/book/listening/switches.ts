import { isUuid } from '@plumlet/core/records/fields';

import { actAs, OWN_SPACES, type Transaction } from '../../database/transactions';
import { notFound } from '../../http/refusals';
import { withFollowUps, type Operation, type Storage } from '../../jobs/followUps';
import { addToLedger, type CodeSwitch } from '../../ledger/ledger';

/** SQL, for a row of `listening_links AS links`. All the links to a file share one switch. */
export const IS_ON = `NOT EXISTS (
  SELECT FROM silenced_files AS silenced
  WHERE (silenced.family_id, silenced.file_id) = (links.family_id, links.file_id)
)`;

type PrintedFiles = Omit<CodeSwitch, 'isOn'>;

/** Switches every code of one voice note or clip, printed already or still to come. */
export function switchCode(storage: Storage, userId: string, fileId: string, isOn: boolean) {
  if (!isUuid(fileId)) throw notFound();
  return withFollowUps(storage, async (operation) => {
    const printed = await printedFilesOf(operation.transaction, userId);
    if (!printed?.fileIds.includes(fileId)) throw notFound();
    await makeSwitch(operation, { ...printed, fileIds: [fileId], isOn });
  });
}

/** Includes those of a memory that is private or deleted just now, which may be shared again. */
export function silenceCodes(storage: Storage, userId: string) {
  return withFollowUps(storage, async (operation) => {
    const printed = await printedFilesOf(operation.transaction, userId);
    if (printed) await makeSwitch(operation, { ...printed, isOn: false });
  });
}

async function printedFilesOf(transaction: Transaction, userId: string) {
  const { rows } = await actAs(transaction, userId, () =>
    transaction.query<PrintedFiles>(
      `SELECT family_id AS "familyId", array_agg(DISTINCT file_id) AS "fileIds"
       FROM listening_links WHERE family_id = ANY(${OWN_SPACES}) GROUP BY family_id`,
    ),
  );
  return rows[0];
}

async function makeSwitch(operation: Operation, change: CodeSwitch) {
  await storeSwitch(operation.transaction, change);
  await addToLedger(operation, { type: 'switchedCodes', ...change });
}

export async function storeSwitch(transaction: Transaction, change: CodeSwitch) {
  const { familyId, fileIds, isOn } = change;
  await transaction.query(
    isOn
      ? 'DELETE FROM silenced_files WHERE family_id = $1 AND file_id = ANY($2)'
      : `INSERT INTO silenced_files SELECT id, unnest($2::uuid[]) FROM spaces WHERE id = $1
         ON CONFLICT DO NOTHING`,
    [familyId, fileIds],
  );
}
