import { userInfo } from 'node:os';

import { Client, escapeIdentifier, escapeLiteral } from 'pg';

import { SetupError } from '../../server/settings';

const NO_SUCH_DATABASE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/plumlet_dev`;

/** Another database on the same PostgreSQL server. */
export function databaseUrlFor(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

const nameIn = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));
const quotedNameIn = (url: string) => escapeIdentifier(nameIn(url));

/** One after another on one connection, which costs more to open than most statements to run. */
async function runOn(url: string, ...statements: string[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    for (const sql of statements) await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string) {
  try {
    await runOn(url, 'SELECT 1').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return runOn(databaseUrlFor('postgres'), `CREATE DATABASE ${quotedNameIn(url)}`);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Can’t use PostgreSQL at ${new URL(url).host} (${message || code}). Start it, or set ` +
        'DATABASE_URL to postgres://user:password@host:5432/plumlet_dev',
    );
  }
}

/** For tests: a copy whose commits don't wait for the disk. Nobody may be connected to the template. */
export async function cloneDatabase(templateUrl: string, url: string) {
  await runOn(
    databaseUrlFor('postgres'),
    `CREATE DATABASE ${quotedNameIn(url)} TEMPLATE ${quotedNameIn(templateUrl)}`,
    `ALTER DATABASE ${quotedNameIn(url)} SET synchronous_commit = off`,
  );
}

export async function dropDatabase(url: string) {
  // WITH (FORCE) would also try to end a passing autovacuum, which an ordinary role may not.
  await runOn(
    databaseUrlFor('postgres'),
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${escapeLiteral(nameIn(url))} AND backend_type = 'client backend'`,
    `DROP DATABASE ${quotedNameIn(url)}`,
  );
}
