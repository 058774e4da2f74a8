import path from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrate } from 'node-pg-migrate';
import { Pool, type PoolClient } from 'pg';

import { SetupError } from '../settings';
import { silentLogger } from './silentLogger';

const MIGRATION_LOCK = 1;

/** Connects, checks that row-level security can do its job, and brings the tables up to date. */
export async function openDatabase(databaseUrl: string): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // An instance that freezes or loses its network mustn't keep a family locked for the others.
    idle_in_transaction_session_timeout: 60_000,
    // PostgreSQL overrates queries into JSON, and would compile for longer than they run.
    options: '-c jit=off',
  });
  // A dropped connection fails its own query and is replaced. With no listener it would crash.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`PostgreSQL refused DATABASE_URL: ${error.message || error.code}.`);
  });
  try {
    await checkOwnership(client);
    // Instances that start together wait here, where the migrator's own lock would refuse them.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    // First, since a migration may queue jobs.
    await migrateJobQueue({ pgPool: pool, logger: silentLogger });
    await migrate({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  } finally {
    // Closing the connection gives up the lock.
    client.release(true);
  }
  return pool;
}

async function checkOwnership(client: PoolClient) {
  const { rowCount } = await client.query(
    `SELECT WHERE pg_has_role('pg_database_owner', 'member')`,
  );
  if (!rowCount)
    throw new SetupError('DATABASE_URL must name the database’s owner or a superuser.');
}
