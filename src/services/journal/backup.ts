import { failedAs, retryAfterMsOf } from '../api/ApiFailure';
import { isStorageError } from '../device/storageErrors';
import { problemText } from '../problemText';
import type { Account } from '../session/account';
import { onlyOnThisPhone } from '../session/onlyOnThisPhone';
import { readRejected } from '../store/outbox';
import { countAwaitedFiles } from '../sync/AwaitedFiles';
import type { TimelineKind } from './timeline';

/** How much is only on this phone or on another, and the latest of what the server refused. */
export async function readBackup(account: Account) {
  return {
    ...(await onlyOnThisPhone(account)),
    filesElsewhere: await countAwaitedFiles(account.database),
    ...(await readRejected<TimelineKind>(account.database)),
  };
}

export type Backup = Awaited<ReturnType<typeof readBackup>>;

/** What a failed sync means for the backup. */
export function obstacleText(failure: unknown): string {
  if (failedAs(failure, 'unreachable')) {
    return 'You’re offline, or Plumlet is out of reach. Backup carries on by itself.';
  }
  if (isStorageError(failure)) {
    return 'This phone is full. It still backs up, but needs room to save or receive anything new.';
  }
  if (retryAfterMsOf(failure) > 0) {
    return 'The server has asked this phone to wait a while. Backup carries on by itself.';
  }
  if (failedAs(failure, 'outdated')) return problemText(failure);
  return `${problemText(failure)} We’ll keep trying.`;
}

/** Sends everything now, with a fresh set of attempts for what kept failing. */
export async function backUpAgain({ pusher, uploads, sync }: Account) {
  pusher.retryAll();
  await uploads.retryAll();
  await sync.backUp();
}

/** Sends what is waiting for Wi-Fi too. */
export async function backUpOnAnyNetwork({ uploads, sync }: Account) {
  await uploads.stopWaitingForWifi();
  await sync.backUp();
}
