import { randomUUID } from 'node:crypto';

import { notFound } from '../http/refusals';
import type { Operation } from '../jobs/followUps';
import { addToLedger } from '../ledger/ledger';
import { createSpace } from '../records/spaces';
import { familyOf, lockFamily, partnerOf } from './families';
import { consumeInvite } from './invites';
import { joinFamily } from './joinFamily';
import { leaveFamily } from './leaveFamily';

/** Safe to repeat: a user who has a family gets that one. */
export async function startFamily(operation: Operation, userId: string) {
  const { transaction } = operation;
  const existing = await lockFamily(transaction, userId);
  if (existing) return existing;

  const familyId = randomUUID();
  await createSpace(transaction, { id: familyId, type: 'shared', ownerId: userId });
  await addToLedger(operation, { type: 'started', userId, familyId });
  return familyOf(transaction, userId);
}

export async function redeemInvite(operation: Operation, userId: string, code: string) {
  const { transaction } = operation;
  const member = { userId, familyId: await consumeInvite(transaction, userId, code) };
  await joinFamily(transaction, member);
  await addToLedger(operation, { type: 'joined', ...member });
  return familyOf(transaction, userId);
}

/** The owner removes the partner, or the partner leaves. */
export async function endPartnership(operation: Operation, callerId: string) {
  const family = await lockFamily(operation.transaction, callerId);
  const partnerId = family && partnerOf(family);
  if (!partnerId) throw notFound();

  const partner = { userId: partnerId, familyId: family.id };
  const parting = callerId === partnerId ? 'left' : 'removed';
  const records = await leaveFamily(operation.transaction, partner, parting);
  await addToLedger(operation, { type: 'parted', ...partner, parting });
  // The owner's phone may still hold memories that a backup lacks, and mustn't bring them back.
  if (records.length > 0) await addToLedger(operation, { type: 'withdrew', ...partner, records });
}
