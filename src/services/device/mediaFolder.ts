import { Directory, File, Paths, type DownloadOptions } from 'expo-file-system';

export interface Download {
  url: string;
  headers: Record<string, string>;
}

/** One account's photos and recordings. Files go by name, since iOS moves the folder on update. */
export interface MediaFolder {
  /** Where the file is today, or null if this phone doesn't have it. */
  uriOf: (name: string) => Promise<string | null>;
  /** In bytes, or null if this phone doesn't have the file. */
  sizeOf: (name: string) => Promise<number | null>;
  /** Moves a file in from wherever the system left it, and returns its size in bytes. */
  adopt: (sourceUri: string, name: string) => Promise<number>;
  /** The file appears whole or not at all. */
  download: (from: Download, name: string) => Promise<void>;
  /** The file as a part of a multipart form. */
  formPart: (name: string, contentType: string) => Promise<Blob>;
  remove: (name: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

/** Leaves no file when it fails. Android would keep what it got, which may have filled the phone. */
export async function downloadTo(
  file: File,
  { url, headers }: Download,
  options?: DownloadOptions,
) {
  try {
    await File.downloadFileAsync(url, file, { ...options, headers, idempotent: true });
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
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
    // React Native takes this shape in place of a Blob, and reads the file outside JavaScript.
    formPart: async (name, type) => ({ uri: fileNamed(name).uri, name, type }) as unknown as Blob,
    async sizeOf(name) {
      const file = fileNamed(name);
      return file.exists ? file.size : null;
    },
    async remove(name) {
      const file = fileNamed(name);
      if (file.exists) file.delete();
    },
    removeAll: async () => folder.delete(),
  };
}
