import axios from 'axios';

import type { Download } from '../../src/services/api/downloadRequest';
import type { MediaFolder } from '../../src/services/device/mediaFolder';
import { fetchFile, firstBytesOf } from '../downloads';

export async function fetchBlob(from: Download) {
  const blob = await fetchFile<Blob>(from, { responseType: 'blob' });
  from.check(await firstBytesOf(blob));
  return blob;
}

/** Keeps files in the browser's cache storage, which outlasts a reload. */
export function mediaFolderOf(userId: string): MediaFolder {
  const cacheName = `media-${userId}`;
  const opened = caches.open(cacheName);
  const objectUrls = new Map<string, string>();

  const read = async (name: string) => (await (await opened).match(name))?.blob();

  async function write(blob: Blob, name: string) {
    await (await opened).put(name, new Response(blob));
    return blob.size;
  }

  return {
    async uriOf(name) {
      const blob = await read(name);
      if (!blob) return null;
      const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
      objectUrls.set(name, url);
      return url;
    },
    sizeOf: async (name) => (await read(name))?.size ?? null,
    async sizes() {
      const sizes = new Map<string, number>();
      for (const { url } of await (await opened).keys()) {
        sizes.set(url.slice(url.lastIndexOf('/') + 1), (await read(url))?.size ?? 0);
      }
      return sizes;
    },
    async firstBytesOf(name) {
      const blob = await read(name);
      return blob ? firstBytesOf(blob) : null;
    },
    adopt: async (url, name) => write(await (await fetch(url)).blob(), name),
    download: async (from, name) => void (await write(await fetchBlob(from), name)),
    upload: async (request, name) =>
      axios.getAdapter('xhr')({ ...request, data: await read(name) }),
    remove: async (name) => void (await (await opened).delete(name)),
    removeAll: async () => void (await caches.delete(cacheName)),
  };
}
