import { rm } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'libsql';

import type { Databases, SqlValue } from '../../src/services/device/databases';

/** Real SQLite files in a folder, unencrypted. */
export const databasesIn = (folder: string, Driver = Sqlite): Databases => ({
  async open(name) {
    const database = new Driver(path.join(folder, name));
    // libsql aborts the process on a closed connection, where the phone's library throws.
    let isOpen = true;
    const whileOpen = () => {
      if (!isOpen) throw new Error('The database is closed');
      return database;
    };
    return {
      execute: async (sql) => void whileOpen().exec(sql),
      query: async <Row>(sql: string, values: SqlValue[]) =>
        whileOpen().prepare(sql).all(values) as Row[],
      async close() {
        if (isOpen) database.close();
        isOpen = false;
      },
    };
  },

  async remove(name) {
    for (const ending of ['', '-wal', '-shm'])
      await rm(path.join(folder, name + ending), { force: true });
  },
});
