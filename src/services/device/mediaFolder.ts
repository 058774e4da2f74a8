import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';

import type { Download } from '../api/downloadRequest';
import { downloadTask, firstBytesOf } from './downloadTask';
import { uploadTask } from './uploadTask';

/** One account's photos, clips and recordings. Files go by name, since iOS moves the folder on update. */
export interface MediaFolder {
  /** Where the file is today, or null if this phone doesn't have it. */
  uriOf: (name: string) => Promise<string | null>;
  /** In bytes, or null if this phone doesn't have the file. */
  sizeOf: (name: string) => Promise<number | null>;
  /** The size in bytes of every file, by its name. */
  sizes: () => Promise<Map<string, number>>;
  /** Enough of the file to tell its type, or null if this phone doesn't have it. */
  firstBytesOf: (name: string) => Promise<Uint8Array | null>;
  /** Moves a file in from wherever the system left it, and returns its size in bytes. */
  adopt: (sourceUri: string, name: string) => Promise<number>;
  /** The file appears whole or not at all. */
  download: (from: Download, name: string) => Promise<void>;
  /** Sends a request with the file as its body, and settles as an axios adapter does. */
  upload: (request: InternalAxiosRequestConfig, name: string) => Promise<AxiosResponse>;
  remove: (name: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

export function mediaFolderOf(userId: string): MediaFolder {
  const folder = new Directory(Paths.document, 'media', userId);
  folder.create({ intermediates: true, idempotent: true });
  const fileNamed = (name: string) => new File(folder, name);

  async function adopt(sourceUri: string, name: string) {
    await new File(sourceUri).move(fileNamed(name), { overwrite: true });
    return fileNamed(name).size;
  }

  return {
    adopt,
    async uriOf(name) {
      const file = fileNamed(name);
      return file.exists ? file.uri : null;
    },
    async download(from, name) {
      const partial = new File(Paths.cache, `${name}.partial`);
      // A background session would wait for a connection, where the screen needs to know of none.
      await downloadTask(partial, from, { sessionType: 'foreground' });
      await adopt(partial.uri, name);
    },
    upload: (request, name) => uploadTask(fileNamed(name), request),
    async sizeOf(name) {
      const file = fileNamed(name);
      return file.exists ? file.size : null;
    },
    sizes: async () => new Map(folder.list().map((file) => [file.name, file.size ?? 0])),
    async firstBytesOf(name) {
      const file = fileNamed(name);
      return file.exists ? firstBytesOf(file) : null;
    },
    async remove(name) {
      const file = fileNamed(name);
      if (file.exists) file.delete();
    },
    removeAll: async () => folder.delete(),
  };
}
