import type { PullReply } from '@plumlet/core/api/sync';
import { isKind, RECORD_SCHEMAS } from '@plumlet/core/records/kinds';

import type { Api } from '../api/client';
import type { Database, Transaction } from '../store/Database';
import { membership } from '../store/membership';
import { PhoneValue } from '../store/PhoneValue';
import { queueOwnRows } from './afterRestore';
import { storeServerRows } from './serverRows';

const ALL_KINDS = Object.keys(RECORD_SCHEMAS).filter(isKind);

const progress = new PhoneValue<Pick<PullReply, 'cursor' | 'hasMore'>>('pullProgress');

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
    const params = { since: (await progress.read(database))?.cursor };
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
    const trustsTombstones = !(await progress.read(transaction))?.hasMore;
    await queueOwnRows(transaction, { userId: user.id, editId, trustsTombstones });
  }
  if (!isSameFamily) await forgetFormerFamily(transaction, known?.family?.id ?? null, editId);

  await storeServerRows(transaction, changes);
  await progress.write(transaction, { cursor, hasMore });
  const hasJournal = (isSameFamily && known?.hasJournal) || !hasMore;
  await membership.write(transaction, { user, family, parting, hasJournal });

  const startedAfresh = restored || !isSameFamily;
  if (startedAfresh) transaction.announce(...ALL_KINDS);
  return startedAfresh;
}

/** Drops what the user may no longer see. Unsent work stays, for the server to keep as private. */
async function forgetFormerFamily(
  transaction: Transaction,
  familyId: string | null,
  editId: string,
) {
  // The birth story counts as unsent while one of its photos is only on this phone.
  await transaction.query(
    `UPDATE records SET edit_id = ?, family_id = ?
     WHERE id = 'birthStory' AND edit_id IS NULL AND EXISTS (
       SELECT 1 FROM file_holders JOIN uploads ON uploads.id = file_id WHERE holder = records.id
     )`,
    [editId, familyId],
  );
  await transaction.query('UPDATE records SET rejection = NULL WHERE edit_id IS NOT NULL');
  await transaction.query(`DELETE FROM records WHERE space = 'shared' AND edit_id IS NULL`);
}
