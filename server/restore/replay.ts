import type { Transaction } from '../database/transactions';
import { deleteAccount } from '../deletion/deleteAccount';
import { familyOf } from '../family/families';
import { joinFamily } from '../family/joinFamily';
import { partFromFamily } from '../family/partFromFamily';
import { createSpace, type Member } from '../family/spaces';
import type { Operation } from '../jobs/followUps';
import { selectRows, writeRows, type RecordRow } from '../sync/recordRows';
import { madePrivate } from '../sync/settle';
import type { LedgerEvent, Withdrawal } from './ledger';

/** Does again what happened after the backup, for the people and families that the backup has. */
export async function replay(operation: Operation, event: LedgerEvent) {
  const { transaction } = operation;
  if (event.type === 'deletedAccount') return deleteAccount(operation, event.userId);

  const { userId, familyId } = event;
  if (!(await spaceExists(transaction, userId))) return;
  if (event.type === 'started') {
    return createSpace(transaction, { id: familyId, type: 'shared', ownerId: userId });
  }
  if (event.type === 'joined' && (await spaceExists(transaction, familyId))) {
    return joinFamily(transaction, event);
  }

  if ((await familyOf(transaction, userId))?.id !== familyId) return;
  if (event.type === 'parted') return partFromFamily(transaction, event, event.parting);
  if (event.type === 'withdrew') return withdrawAgain(transaction, event, event.records);
}

async function spaceExists(transaction: Transaction, id: string) {
  return (await transaction.query('SELECT FROM spaces WHERE id = $1', [id])).rowCount === 1;
}

/** The tombstones also cover records newer than the backup, which a stale phone may send again. */
async function withdrawAgain(transaction: Transaction, member: Member, records: Withdrawal[]) {
  const { userId, familyId } = member;
  const shared = await selectRows(
    transaction,
    'space_id = $1 AND id = ANY($2) AND data IS NOT NULL',
    [familyId, records.map(({ id }) => id)],
  );
  const tombstones = records.map((record): RecordRow => ({
    ...record,
    space: 'shared',
    authorId: userId,
    editorId: userId,
    data: null,
    editId: null,
    withdrawn: true,
    recentVersions: [],
    inheritedAt: null,
  }));
  await writeRows(transaction, { personal: userId, shared: familyId }, [
    ...shared.map(madePrivate),
    ...tombstones,
  ]);
}
