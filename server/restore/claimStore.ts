import { randomUUID } from 'node:crypto';

import type { Queryable } from '../database/transactions';
import type { FileStore } from '../files/FileStore';
import { LEDGER_ROOT, ledgerKey, MEDIA_ROOT, mediaKey } from '../files/keys';
import { readStoreId, writeStoreId, WrongStoreError } from '../files/storeId';
import { withFollowUps, type Operation, type Storage } from '../jobs/followUps';
import { addToLedger } from '../ledger/ledger';
import { SetupError } from '../settings';

const SAMPLE_SIZE = 50;

/** Inside a transaction, it also holds off the instances that are starting at the same time. */
export async function storeIdOf(database: Queryable) {
  const { rows } = await database.query<{ id: string | null }>(
    'SELECT store_id AS id FROM installation FOR UPDATE',
  );
  return rows[0]?.id ?? null;
}

/** Refuses a store that isn't this database's, and returns the id that ties the two. */
export function claimStore(storage: Storage): Promise<string> {
  const { files } = storage;
  return withFollowUps(storage, async (operation) => {
    const id = await storeIdOf(operation.transaction);
    if (id && id === (await readStoreId(files))) return id;
    if (!id && (await contentsMatch(operation.transaction, files)))
      return linkStore(operation, files);
    throw new WrongStoreError();
  });
}

/** Links a store because the operator says to, unless it clearly is another database's. */
export function adoptStore(storage: Storage): Promise<string> {
  const { files } = storage;
  return withFollowUps(storage, async (operation) => {
    if ((await fractionFound(operation.transaction, files)) === 0 && !(await isUnused(files))) {
      throw new SetupError('The file store holds another database’s files.');
    }
    return linkStore(operation, files);
  });
}

async function linkStore(operation: Operation, files: FileStore) {
  const id = (await readStoreId(files)) ?? randomUUID();
  await writeStoreId(files, id);
  await operation.transaction.query('UPDATE installation SET store_id = $1', [id]);
  // Starts a new store's ledger, and puts an old one's ahead of every backup that has no id.
  await addToLedger(operation, { type: 'tookStore' });
  return id;
}

/** For a database that has no store id: a new one, or one of format 1. */
async function contentsMatch(database: Queryable, files: FileStore) {
  const fraction = await fractionFound(database, files);
  // A bare mount point that a server once ran on holds a few of the files.
  return fraction === null ? isUnused(files) : fraction > 0.5;
}

/**
 * How much of the database's files or of its ledger the store holds, whichever is more, from 0 to 1.
 * Null if the database has neither.
 */
async function fractionFound(database: Queryable, files: FileStore) {
  const fractions = [];
  for (const keys of [await someMediaKeys(database), await someLedgerKeys(database)]) {
    const found = await Promise.all(keys.map((key) => files.stat(key)));
    if (keys.length > 0) fractions.push(found.filter(Boolean).length / keys.length);
  }
  return fractions.length > 0 ? Math.max(...fractions) : null;
}

async function someMediaKeys(database: Queryable) {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM files WHERE stored_at IS NOT NULL ORDER BY random() LIMIT ${SAMPLE_SIZE}`,
  );
  return rows.map(({ id }) => mediaKey(id, 'full'));
}

/** The newest, since the operator may remove old entries. */
async function someLedgerKeys(database: Queryable) {
  const { rows } = await database.query<{ name: string }>(
    `SELECT name FROM ledger ORDER BY name DESC LIMIT ${SAMPLE_SIZE}`,
  );
  return rows.map(({ name }) => ledgerKey(name));
}

async function isUnused(files: FileStore) {
  const names = await files.list('');
  return !names.includes(MEDIA_ROOT) && !names.includes(LEDGER_ROOT);
}
