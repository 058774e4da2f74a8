import axios from 'axios';

import type { Download } from '../../src/services/api/downloadRequest';
import type { MediaFolder } from '../../src/services/device/mediaFolder';
import { fetchFile, firstBytesOf } from '../downloads';
import { formDataOf } from '../uploads';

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
    async firstBytesOf(name) {
      const blob = await read(name);
      return blob ? firstBytesOf(blob) : null;
    },
    adopt: async (url, name) => write(await (await fetch(url)).blob(), name),
    download: async (from, name) => void (await write(await fetchBlob(from), name)),
    async upload(request, form) {
      const blob = await read(form.name);
      if (!blob) throw new Error('The file is gone');
      return axios.getAdapter('xhr')({ ...request, data: formDataOf(form, blob) });
    },
    remove: async (name) => void (await (await opened).delete(name)),
    removeAll: async () => void (await caches.delete(cacheName)),
  };
}
