import type { Kind } from '@plumlet/core/records/kinds';

import type { Account } from '../session/account';
import { onlyOnThisPhone } from '../session/onlyOnThisPhone';
import { selectRecords } from '../store/storedRecord';
import type { TimelineKind } from './timeline';

export interface RejectedChange {
  id: string;
  kind: Kind;
  rejection: string;
}

const REJECTED = 'WHERE edit_id IS NOT NULL AND rejection IS NOT NULL';
const LATEST_FEW = 'ORDER BY updated_at DESC LIMIT 20';

/** How much is only on this phone, and the latest of what the server refused. */
export async function readBackup(account: Account) {
  const { database } = account;
  return {
    ...(await onlyOnThisPhone(account)),
    rejectedEntries: await selectRecords<TimelineKind>(
      database,
      `${REJECTED} AND entry_type IS NOT NULL ${LATEST_FEW}`,
    ),
    otherRejections: await database.query<RejectedChange>(
      `SELECT id, kind, rejection FROM records ${REJECTED} AND entry_type IS NULL ${LATEST_FEW}`,
    ),
  };
}

export type Backup = Awaited<ReturnType<typeof readBackup>>;

/** Sends everything now, with a fresh set of attempts for the files that kept failing. */
export async function backUpAgain({ uploads, sync }: Account) {
  await uploads.retryAll();
  await sync.backUp();
}
