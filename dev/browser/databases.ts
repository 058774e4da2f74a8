import { openDatabaseAsync } from 'expo-sqlite';

import {
  connectionTo,
  databases as onPhone,
  type Databases,
} from '../../src/services/device/databases';

/** The library's web build has no SQLCipher, so the preview's database is plain. */
export const databases: Databases = {
  ...onPhone,
  open: async (name) => connectionTo(await openDatabaseAsync(name, { useNewConnection: true })),
};
