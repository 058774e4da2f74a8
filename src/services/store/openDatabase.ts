import type { SqlConnection } from '../device/databases';
import type { StorageServices } from '../device/StorageServices';
import { ignoreStorageError, isStorageError } from '../device/storageErrors';
import { Problem } from '../problemText';
import { Database } from './Database';
import { indexNewKinds } from './indexColumns';
import { records } from './migrations/1-records';
import { files } from './migrations/2-files';
import { reading } from './migrations/3-reading';
import { care } from './migrations/4-care';
import { cycle } from './migrations/5-cycle';
import { outbox } from './migrations/6-outbox';
import { retries } from './migrations/7-retries';
import { children } from './migrations/8-children';
import { photosAndFirsts } from './migrations/9-photosAndFirsts';
import { addedLines } from './migrations/10-addedLines';
import { clips } from './migrations/11-clips';
import { refusedClips } from './migrations/12-refusedClips';
import { dataAndSpace } from './migrations/13-dataAndSpace';
import { justSent } from './migrations/14-justSent';

/** A released migration never changes. Add the next one at the end. */
const MIGRATIONS = [
  records,
  files,
  reading,
  care,
  cycle,
  outbox,
  retries,
  children,
  photosAndFirsts,
  addedLines,
  clips,
  refusedClips,
  dataAndSpace,
  justSent,
];

const NO_ROOM_TO_MIGRATE =
  'This phone is too full for Plumlet to finish updating. Your journal and your drafts are safe. Make some room, then try again.';

const databaseName = (userId: string) => `plumlet-${userId}.db`;
const keyName = (userId: string) => `database-key.${userId}`;

export async function openDatabase(services: StorageServices, userId: string): Promise<Database> {
  const connection = await connect(services, userId, 'NORMAL').catch((error: unknown) => {
    if (!isStorageError(error)) throw error;
    // Even to read, SQLite makes an index file for its log. A sole connection keeps that in memory.
    return connect(services, userId, 'EXCLUSIVE');
  });
  const database = new Database(connection);
  try {
    await migrate(connection);
    await indexNewKinds(database).catch(ignoreStorageError);
  } catch (error) {
    await database.close();
    throw isStorageError(error) ? new Problem(NO_ROOM_TO_MIGRATE) : error;
  }
  return database;
}

async function connect(services: StorageServices, userId: string, locking: 'NORMAL' | 'EXCLUSIVE') {
  const key = await keyOf(services, userId);
  const connection = await services.databases.open(databaseName(userId), key);
  try {
    await connection.execute(`PRAGMA locking_mode = ${locking}`);
    await connection.execute('PRAGMA busy_timeout = 10000; PRAGMA journal_mode = WAL');
    // Up to 16 MB. With the default of 2, a large sync spends a third of its time rereading indexes.
    await connection.execute('PRAGMA cache_size = -16000');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

/** The key goes first, which makes whatever is left of the file unreadable. */
export async function removeDatabase({ secrets, databases }: StorageServices, userId: string) {
  await secrets.remove(keyName(userId));
  await databases.remove(databaseName(userId));
}

async function keyOf({ secrets, databases, newId }: StorageServices, userId: string) {
  const known = await secrets.get(keyName(userId));
  if (known) return known;

  // A database that came from a backup without its key can't be read. It starts afresh and syncs.
  await databases.remove(databaseName(userId));
  const key = (newId() + newId()).replaceAll('-', '');
  await secrets.set(keyName(userId), key);
  return key;
}

async function migrate(connection: SqlConnection) {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version++) {
    await connection.execute(
      `BEGIN; ${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}; COMMIT`,
    );
  }
}
