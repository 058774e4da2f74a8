import { inTransaction, type Transaction } from '../database/transactions';
import { withFollowUps, type Storage } from '../jobs/followUps';
import { entriesToReplay, hasLedger, markReplayed } from '../ledger/ledger';
import { SetupError } from '../settings';
import { eraseUnclaimedFiles, matchRowsToStore } from './reconcileFiles';
import { replay } from './replay';

const DAYS_TO_CLAIM_FILES = 30;

/** Readies a database that came from a backup, while no server is running. Safe to repeat. */
export async function finishRestore(storage: Storage) {
  if (!(await hasLedger(storage.files))) {
    throw new SetupError('There is no ledger among the stored files. Put them back first.');
  }

  let replayedCount = 0;
  for await (const { name, event } of entriesToReplay(storage)) {
    await withFollowUps(storage, async (operation) => {
      await markReplayed(operation.transaction, name);
      await replay(operation, event);
    });
    replayedCount++;
  }
  const missingFileCount = await matchRowsToStore(storage);
  // Last, so that the rows which the replay wrote also count as older than the restore.
  await inTransaction(storage.pool, beginEpoch);
  return { replayedCount, missingFileCount };
}

async function beginEpoch(transaction: Transaction) {
  await transaction.query('UPDATE epoch SET id = gen_random_uuid(), is_restored = true');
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
}
