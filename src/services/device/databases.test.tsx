import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { databases } from './databases';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const KEY = 'ab'.repeat(32);

/** Returns the list of all that the library is then asked to do. */
function sqliteWith(cipher = { cipher_version: '4.7.0 community' }) {
  const steps = [];
  openDatabaseAsync.mockImplementation(async () => {
    steps.push('open');
    return {
      execAsync: async (sql) => steps.push(sql),
      getFirstAsync: async () => cipher,
      closeAsync: async () => steps.push('close'),
    };
  });
  deleteDatabaseAsync.mockImplementation(async () => steps.push('delete'));
  return steps;
}

it('hands out a connection only once it has its key', async () => {
  const steps = sqliteWith();

  await databases.open('journal.db', KEY);

  expect(steps).toEqual(['open', `PRAGMA key = "x'${KEY}'"`]);
});

it('refuses to open a journal that it couldn’t encrypt', async () => {
  sqliteWith(null);

  await expect(databases.open('journal.db', KEY)).rejects.toThrow('no SQLCipher');
});

it('makes sure that a database exists and is closed before deleting it', async () => {
  const steps = sqliteWith();

  await databases.remove('journal.db');

  expect(steps).toEqual(['open', 'close', 'delete']);
});

it('fails when a database can’t be deleted', async () => {
  sqliteWith();
  deleteDatabaseAsync.mockRejectedValueOnce(new Error('It is currently open'));

  await expect(databases.remove('journal.db')).rejects.toThrow('currently open');
});
