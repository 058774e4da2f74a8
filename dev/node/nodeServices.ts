import { randomUUID } from 'node:crypto';
import path from 'node:path';

import axios, { type AxiosAdapter } from 'axios';

import type { Secrets } from '../../src/services/device/secrets';
import type { StorageServices } from '../../src/services/device/StorageServices';
import { databasesIn } from './databases';
import { mediaFolderAt } from './mediaFolder';

function secretsInMemory(): Secrets {
  const values = new Map<string, string>();
  return {
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
  };
}

/** Lets the app's own store and sync run on Node, for tests, benchmarks and the demo families. */
export function nodeServices(
  apiUrl: string,
  folder: string,
  httpAdapter: AxiosAdapter = axios.getAdapter('http'),
): StorageServices {
  return {
    apiUrl,
    httpAdapter,
    isOnMobileData: async () => false,
    secrets: secretsInMemory(),
    databases: databasesIn(folder),
    mediaFolderOf: (userId) => mediaFolderAt(path.join(folder, 'media', userId), httpAdapter),
    newId: randomUUID,
  };
}
