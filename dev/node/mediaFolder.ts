import {
  createWriteStream,
  existsSync,
  mkdirSync,
  openAsBlob,
  readdirSync,
  statSync,
} from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { AxiosAdapter } from 'axios';

import type { MediaFolder } from '../../src/services/device/mediaFolder';
import { fetchFile, firstBytesOf } from '../downloads';

/** A phone's media folder on this computer's disk. Its URIs are plain paths. */
export function mediaFolderAt(folder: string, adapter: AxiosAdapter): MediaFolder {
  mkdirSync(folder, { recursive: true });
  const pathOf = (name: string) => path.join(folder, name);

  async function adopt(source: string, name: string) {
    await rename(source, pathOf(name));
    return (await stat(pathOf(name))).size;
  }

  return {
    adopt,
    uriOf: async (name) => (existsSync(pathOf(name)) ? pathOf(name) : null),
    sizeOf: async (name) => statSync(pathOf(name), { throwIfNoEntry: false })?.size ?? null,
    sizes: async () =>
      new Map(readdirSync(folder).map((name) => [name, statSync(pathOf(name)).size])),
    firstBytesOf: async (name) =>
      existsSync(pathOf(name)) ? firstBytesOf(await openAsBlob(pathOf(name))) : null,
    async download(from, name) {
      const body = await fetchFile<Readable>(from, { adapter, responseType: 'stream' });
      const partial = pathOf(`${name}.partial`);
      try {
        await pipeline(body, createWriteStream(partial));
        from.check(await firstBytesOf(await openAsBlob(partial)));
        await adopt(partial, name);
      } finally {
        await rm(partial, { force: true });
      }
    },
    upload: async (request, name) => adapter({ ...request, data: await openAsBlob(pathOf(name)) }),
    remove: (name) => rm(pathOf(name), { force: true }),
    removeAll: () => rm(folder, { recursive: true, force: true }),
  };
}
