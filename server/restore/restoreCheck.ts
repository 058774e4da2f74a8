import { openDatabase } from '../database/openDatabase';
import { prepared } from '../database/prepared';
import type { Queryable } from '../database/transactions';
import type { Storage } from '../jobs/followUps';
import { isLedgerAhead } from '../ledger/ledger';
import { SetupError } from '../settings';
import { takeCheckpoint } from '../sync/checkpoints';
import { claimStore } from './claimStore';
import { runRestoreStep, withRestoreLock } from './finishRestore';

// Putting a backup back restarts PostgreSQL, or makes a new database or new tables. Asking for the
// restore step rewrites the row. A dump's grants come last, so there is no row while one is loading.
const FINGERPRINT = `
  SELECT concat_ws(' ', extract(epoch FROM pg_postmaster_start_time()), tableoid, xmin,
    (SELECT oid FROM pg_database WHERE datname = current_database())) AS fingerprint
  FROM epoch WHERE has_table_privilege('pg_database_owner', tableoid, 'SELECT')`;

async function fingerprintOf(database: Queryable) {
  const [row] = (await database.query<{ fingerprint: string }>(prepared(FINGERPRINT))).rows;
  if (!row) throw new SetupError('The dump is still loading, or was loaded without its grants.');
  return row.fingerprint;
}

/**
 * Makes the function that each request and job awaits first. It costs one small query, until the
 * database may have been swapped. It then looks for the signs of a restore, and does the step.
 */
export function restoreCheck(storage: Storage, databaseUrl: string, onRestore: () => void) {
  let checkedFingerprint: string | undefined;
  let checking: Promise<void> | undefined;

  async function check() {
    if (checkedFingerprint) {
      // As at start, since the backup may be an earlier release's or another server's.
      await (await openDatabase(databaseUrl)).end();
      await claimStore(storage);
    }
    let fingerprint = await fingerprintOf(storage.pool);
    if (await needsRestoreStep(storage)) {
      onRestore();
      await runRestoreStep(storage);
      fingerprint = await fingerprintOf(storage.pool);
    }
    await takeCheckpoint(storage.pool, fingerprint);
    checkedFingerprint = fingerprint;
  }

  return async () => {
    while ((await fingerprintOf(storage.pool)) !== checkedFingerprint) {
      checking ??= withRestoreLock(storage.pool, check).finally(() => (checking = undefined));
      await checking;
    }
  };
}

async function needsRestoreStep(storage: Storage) {
  const { rowCount } = await storage.pool.query('SELECT FROM epoch WHERE next_id IS NOT NULL');
  return rowCount === 1 || isLedgerAhead(storage);
}
