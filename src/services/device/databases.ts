import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no values. */
  execute: (sql: string) => Promise<void>;
  query: <Result>(sql: string, values: SqlValue[]) => Promise<Result[]>;
  close: () => Promise<void>;
}

export interface Databases {
  /** `key` is 64 hexadecimal digits. */
  open: (name: string, key: string) => Promise<SqlConnection>;
  /** Does nothing if there is no such database. */
  remove: (name: string) => Promise<void>;
}

export const connectionTo = (database: SQLiteDatabase): SqlConnection => ({
  execute: (sql) => database.execAsync(sql),
  query: (sql, values) => database.getAllAsync(sql, values),
  close: () => database.closeAsync(),
});

export const databases: Databases = {
  async open(name, key) {
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    // A raw key spares SQLCipher its slow derivation from a passphrase at every launch.
    await database.execAsync(`PRAGMA key = "x'${key}'"`);
    // Plain SQLite silently ignores a key, and would write the journal unencrypted.
    if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
      await database.closeAsync();
      throw new Error('This build of the app has no SQLCipher');
    }
    return connectionTo(database);
  },

  async remove(name) {
    // Deleting a database that doesn't exist throws, and opening one makes it.
    await (await openDatabaseAsync(name, { useNewConnection: true })).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
