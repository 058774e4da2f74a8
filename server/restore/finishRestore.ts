import type { Pool } from 'pg';

import { withFollowUps, type Operation, type Storage } from '../jobs/followUps';
import { enqueue } from '../jobs/job';
import { addToLedger, entriesToReplay, hasLedger, markReplayed } from '../ledger/ledger';
import { findLostFiles } from '../media/lostFiles';
import { markWithdrawn } from '../media/receipts';
import { SetupError } from '../settings';
import { eraseUnclaimedFiles } from './reconcileFiles';
import { replay } from './replay';

const DAYS_TO_CLAIM_FILES = 30;
const RESTORE_LOCK = 2;

/** The restore step, for an operator who says that the database came from a backup. */
export async function finishRestore(storage: Storage) {
  if (!(await hasLedger(storage.files))) {
    throw new SetupError('There is no ledger among the stored files. Put them back first.');
  }
  return withRestoreLock(storage.pool, () => runRestoreStep(storage));
}

/** Runs `work` in one process at a time. */
export async function withRestoreLock<Result>(pool: Pool, work: () => Promise<Result>) {
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [RESTORE_LOCK]);
    return await work();
  } finally {
    // Closing the connection gives up the lock.
    client.release(true);
  }
}

/** Readies a database that came from a backup. It needs the lock, and is safe to repeat. */
export async function runRestoreStep(storage: Storage) {
  // Running instances wait from here on, and one of them takes over if this is cut short.
  await storage.pool.query('UPDATE epoch SET next_id = coalesce(next_id, gen_random_uuid())');

  let replayedCount = 0;
  for await (const { name, event } of entriesToReplay(storage)) {
    if (event.type === 'withdrew') await markWithdrawn(storage.files, event.fileIds ?? []);
    await withFollowUps(storage, async (operation) => {
      await markReplayed(operation.transaction, name);
      await replay(operation, event);
    });
    replayedCount++;
  }
  // Last, so that the rows which the replay wrote also count as older than the restore.
  await withFollowUps(storage, beginEpoch);
  return { replayedCount };
}

async function beginEpoch(operation: Operation) {
  const { transaction } = operation;
  await transaction.query('UPDATE epoch SET id = next_id, next_id = NULL, is_restored = true');
  // The backup has brought back sessions that had ended and invites that were used.
  await transaction.query('DELETE FROM sessions');
  await transaction.query('DELETE FROM invites');
  // A memory or a file may have been taken back since. The purge waits anew for phones to say so.
  await transaction.query('UPDATE records SET deleted_at = now() WHERE deleted_at IS NOT NULL');
  await transaction.query('UPDATE files SET expires_at = NULL WHERE expires_at IS NOT NULL');
  await transaction.query(
    `SELECT graphile_worker.add_job($1, job_key => $1, run_at => now() + make_interval(days => $2))`,
    [eraseUnclaimedFiles.name, DAYS_TO_CLAIM_FILES],
  );
  await enqueue(transaction, findLostFiles, {});
  // Puts the ledger ahead of the same backup, should that be put back again.
  await addToLedger(operation, { type: 'restored' });
}
