import type { Family } from '@plumlet/core/api/sync';

import type { Account } from '../session/account';
import { departedPartner, membership } from '../store/membership';

/** The owner removes the partner, or the partner leaves. */
export async function endPartnership(account: Account) {
  await changeFamily(account, {
    request: () => account.api.delete('/family/partner'),
    isDone: (family) => family?.members.length !== 2,
  });
  await account.database.write((transaction) => departedPartner.clear(transaction));
}

interface FamilyChange {
  request: () => Promise<unknown>;
  /** Tells a request that failed from one that worked, now or earlier, but lost its reply. */
  isDone: (family: Family | null) => boolean;
}

/** Sends what is waiting, asks the server to change who is in the family, and follows it. */
export async function changeFamily(account: Account, { request, isDone }: FamilyChange) {
  await account.sync.records();
  try {
    await request();
  } catch (error) {
    await account.sync.records();
    if (!isDone(await presentFamily(account))) throw error;
  }
  await account.sync.records();
}

export async function presentFamily({ database }: Account): Promise<Family | null> {
  return (await membership.read(database))?.family ?? null;
}
