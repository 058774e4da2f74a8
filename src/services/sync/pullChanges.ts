import type { PullReply } from '@plumlet/core/api/sync';
import { ALL_KINDS } from '@plumlet/core/records/kinds';

import type { Api } from '../api/client';
import type { Database, Transaction } from '../store/Database';
import { membership } from '../store/membership';
import { queueOwnRows } from './afterRestore';
import { forgetFormerFamily } from './formerFamily';
import { pullProgress } from './pullProgress';
import { storeServerRows } from './serverRows';

interface Parts {
  database: Database;
  api: Api;
  newId: () => string;
}

/**
 * Fetches pages until the phone has everything. Each page commits together with its cursor. A
 * restore or a change of family starts the journal afresh, and may leave more to push.
 */
export async function pullChanges({ database, api, newId }: Parts) {
  let [hasMore, startedAfresh] = [true, false];
  while (hasMore) {
    const params = { since: (await pullProgress.read(database))?.cursor };
    const { data: page } = await api.get<PullReply>('/sync/pull', { params });
    if (await database.write((transaction) => storePage(transaction, page, newId()))) {
      startedAfresh = true;
    }
    hasMore = page.hasMore;
  }
  return { startedAfresh };
}

async function storePage(transaction: Transaction, page: PullReply, editId: string) {
  const { user, family, parting, changes, cursor, hasMore, restored } = page;
  const known = await membership.read(transaction);
  const isSameFamily = known?.family?.id === family?.id;

  if (restored) {
    const trustsTombstones = !(await pullProgress.read(transaction))?.hasMore;
    await queueOwnRows(transaction, { userId: user.id, editId, trustsTombstones });
  }
  if (!isSameFamily) await forgetFormerFamily(transaction, known?.family?.id ?? null, editId);

  await storeServerRows(transaction, changes);
  await pullProgress.write(transaction, { cursor, hasMore });
  const hasJournal = (isSameFamily && known?.hasJournal) || !hasMore;
  await membership.write(transaction, { user, family, parting, hasJournal });

  const startedAfresh = restored || !isSameFamily;
  if (startedAfresh) transaction.announce(...ALL_KINDS);
  return startedAfresh;
}
