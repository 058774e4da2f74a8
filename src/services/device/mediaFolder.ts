import { Directory, File, FileMode, Paths, type DownloadOptions } from 'expo-file-system';

import { DownloadRefused, type Download } from '../api/downloadRequest';
import { FIRST_BYTES } from '../api/fileTypes';
import type { Upload } from '../api/uploadRequest';
import { uploadTask } from './uploadTask';

/** One account's photos, clips and recordings. Files go by name, since iOS moves the folder on update. */
export interface MediaFolder {
  /** Where the file is today, or null if this phone doesn't have it. */
  uriOf: (name: string) => Promise<string | null>;
  /** In bytes, or null if this phone doesn't have the file. */
  sizeOf: (name: string) => Promise<number | null>;
  /** Enough of the file to tell its type, or null if this phone doesn't have it. */
  firstBytesOf: (name: string) => Promise<Uint8Array | null>;
  /** Moves a file in from wherever the system left it, and returns its size in bytes. */
  adopt: (sourceUri: string, name: string) => Promise<number>;
  /** The file appears whole or not at all. */
  download: (from: Download, name: string) => Promise<void>;
  upload: Upload;
  remove: (name: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

function firstBytesOf(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(FIRST_BYTES);
  } finally {
    handle.close();
  }
}

// The library gives a status only in its error's text, with the colon on Android.
const STATUS_IN_ERROR = /response has status:? (\d{3})/;

/** Leaves no file when it fails. Android would keep what it got, which may have filled the phone. */
export async function downloadTo(
  file: File,
  { url, headers, check }: Download,
  options?: DownloadOptions,
) {
  try {
    await File.downloadFileAsync(url, file, { ...options, headers, idempotent: true });
    check(firstBytesOf(file));
  } catch (error) {
    if (file.exists) file.delete();
    const status = STATUS_IN_ERROR.exec(String(error))?.[1];
    throw status ? new DownloadRefused(Number(status)) : error;
  }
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
      await downloadTo(partial, from);
      await adopt(partial.uri, name);
    },
    upload: (request, form) => uploadTask(fileNamed(form.name), request, form),
    async sizeOf(name) {
      const file = fileNamed(name);
      return file.exists ? file.size : null;
    },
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
