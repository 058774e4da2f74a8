import axios from 'axios';

import type { Download, MediaFolder } from '../../src/services/device/mediaFolder';

export const fetchBlob = async ({ url, headers }: Download) =>
  (await axios.get<Blob>(url, { headers, responseType: 'blob' })).data;

/** Keeps files in the browser's cache storage, which outlasts a reload. */
export function mediaFolderOf(userId: string): MediaFolder {
  const cacheName = `media-${userId}`;
  const opened = caches.open(cacheName);
  const objectUrls = new Map<string, string>();

  const read = async (name: string) => (await (await opened).match(name))?.blob();

  async function write(from: Download, name: string) {
    const blob = await fetchBlob(from);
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
    adopt: (url, name) => write({ url, headers: {} }, name),
    download: async (from, name) => void (await write(from, name)),
    async formPart(name) {
      const blob = await read(name);
      if (!blob) throw new Error('The file is gone');
      return blob;
    },
    remove: async (name) => void (await (await opened).delete(name)),
    removeAll: async () => void (await caches.delete(cacheName)),
  };
}
