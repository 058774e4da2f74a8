import { fileIdsOf } from '@plumlet/core/records/anyRecord';

import { wasDeleted } from '../accounts/deletedAccounts';
import { addKnownPhones } from '../accounts/knownPhones';
import { createPlaceholderUser } from '../accounts/lostAccounts';
import { replayEmail } from '../accounts/lostEmails';
import { restoreLinks, silenceLink } from '../book/listening/linksInLedger';
import { storeSwitch } from '../book/listening/switches';
import { advanceOrder, markDiscarded } from '../book/orders/orderRows';
import { restoreOrder } from '../book/orders/ordersInLedger';
import type { Transaction } from '../database/transactions';
import { deleteAccount } from '../deletion/deleteAccount';
import { familyOf, partnerOf } from '../family/families';
import { joinFamily } from '../family/joinFamily';
import { leaveFamily } from '../family/leaveFamily';
import type { Operation } from '../jobs/followUps';
import type { LedgerEvent, Withdrawal } from '../ledger/ledger';
import { selectRows, writeRows } from '../records/recordRows';
import { createSpace, type Member } from '../records/spaces';
import { lostTombstone, madePrivate } from '../records/versions';
import { withdrawFiles } from '../records/withdrawFiles';
import { noteLostCopies } from '../sync/lostCopies';

/** Repeats an event that happened after the backup. */
export async function replay(operation: Operation, event: LedgerEvent) {
  const { transaction } = operation;
  switch (event.type) {
    case 'restored':
    case 'tookStore':
      // These only show that the ledger is ahead.
      return;
    case 'deletedAccount':
      return deleteAccount(operation, event.userId);
    case 'changedPassword':
      // The new one is lost, and the old one mustn't work again. An emailed code sets another.
      await transaction.query(`UPDATE users SET password_hash = '' WHERE id = $1`, [event.userId]);
      return addKnownPhones(transaction, event.userId, event.knownPhones ?? []);
    case 'setEmail':
      return replayEmail(transaction, event);
    case 'keptCopies':
      return noteLostCopies(transaction, event.copies);
    case 'placedOrder':
      return restoreOrder(transaction, event.order);
    case 'advancedOrder':
      await advanceOrder(transaction, event.orderId, event.status);
      return;
    case 'discardedOrder':
      await markDiscarded(transaction, event.orderId);
      return;
    case 'madeLinks':
      return restoreLinks(transaction, event.links);
    case 'switchedCodes':
      return storeSwitch(transaction, event);
    case 'switchedLink':
      if (!event.isOn) await silenceLink(transaction, event.linkId);
      return;
    default:
      return replayInFamily(transaction, event);
  }
}

async function replayInFamily(transaction: Transaction, event: Extract<LedgerEvent, Member>) {
  const { userId, familyId } = event;
  if (await wasDeleted(transaction, userId)) return;
  await createPlaceholderUser(transaction, userId);
  const family = await familyOf(transaction, userId);

  // Each step checks that it still makes sense, in case the entry before it was never stored.
  if (event.type === 'started' && !family) {
    await createSpace(transaction, { id: familyId, type: 'shared', ownerId: userId });
  } else if (event.type === 'joined' && !(family && partnerOf(family))) {
    if ((await memberCountOf(transaction, familyId)) === 1) await joinFamily(transaction, event);
  } else if (event.type === 'parted' && family?.id === familyId) {
    await leaveFamily(transaction, event, event.parting);
  } else if (event.type === 'withdrew' && (await memberCountOf(transaction, familyId)) > 0) {
    await withdrawAgain(transaction, event, event.records);
  }
}

async function memberCountOf(transaction: Transaction, familyId: string) {
  const { rowCount } = await transaction.query('SELECT FROM members WHERE space_id = $1', [
    familyId,
  ]);
  return rowCount ?? 0;
}

/** The tombstones also cover records newer than the backup, which a stale phone may send again. */
async function withdrawAgain(transaction: Transaction, member: Member, records: Withdrawal[]) {
  const { userId, familyId } = member;
  const shared = await selectRows(
    transaction,
    'space_id = $1 AND id = ANY($2) AND data IS NOT NULL',
    [familyId, records.map(({ id }) => id)],
  );
  await writeRows(transaction, { personal: userId, shared: familyId }, [
    ...shared.flatMap((row) => madePrivate(row)).filter(({ space }) => space === 'personal'),
    ...records.map((record) => lostTombstone(record, userId)),
  ]);
  await withdrawFiles(transaction, member, shared.flatMap(fileIdsOf));
}
