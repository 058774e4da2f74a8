import type { PullReply } from '@plumlet/core/api/sync';
import { isKind, RECORD_SCHEMAS } from '@plumlet/core/records/kinds';

import type { Api } from '../api/client';
import type { Database, Transaction } from '../store/Database';
import { membership } from '../store/membership';
import { PhoneValue } from '../store/PhoneValue';
import { storeServerRows } from './serverRows';

const cursor = new PhoneValue<string>('cursor');

/** Fetches pages until the phone has everything. Each page commits together with its cursor. */
export async function pullChanges(database: Database, api: Api) {
  let hasMore = true;
  while (hasMore) {
    const params = { since: await cursor.read(database) };
    const { data: page } = await api.get<PullReply>('/sync/pull', { params });
    await database.write((transaction) => storePage(transaction, page));
    hasMore = page.hasMore;
  }
}

async function storePage(transaction: Transaction, page: PullReply) {
  const { user, family, changes, hasMore } = page;
  const known = await membership.read(transaction);
  if (known?.family && known.family.id !== family?.id) await forgetFormerFamily(transaction);

  await storeServerRows(transaction, changes);
  await cursor.write(transaction, page.cursor);
  await membership.write(transaction, { user, family, hasJournal: known?.hasJournal || !hasMore });
}

async function forgetFormerFamily(transaction: Transaction) {
  await transaction.query(`DELETE FROM records WHERE space = 'shared' AND edit_id IS NULL`);
  transaction.announce(...Object.keys(RECORD_SCHEMAS).filter(isKind));
}
