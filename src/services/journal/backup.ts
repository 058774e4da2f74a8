import type { Account } from '../session/account';
import { onlyOnThisPhone } from '../session/onlyOnThisPhone';
import { readRejected } from '../store/outbox';
import type { TimelineKind } from './timeline';

/** How much is only on this phone, and the latest of what the server refused. */
export async function readBackup(account: Account) {
  return {
    ...(await onlyOnThisPhone(account)),
    ...(await readRejected<TimelineKind>(account.database)),
  };
}

export type Backup = Awaited<ReturnType<typeof readBackup>>;

/** Sends everything now, with a fresh set of attempts for the files that kept failing. */
export async function backUpAgain({ uploads, sync }: Account) {
  await uploads.retryAll();
  await sync.backUp();
}
