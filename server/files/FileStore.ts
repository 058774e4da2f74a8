import type { Readable } from 'node:stream';

export interface FileInfo {
  size: number;
  modifiedAt: Date;
}

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * The files that all instances share. A key is names joined by slashes, and a folder is the first
 * names of a key, with no slash at its end. `test/fileStoreContract.ts` tests an adapter.
 */
export interface FileStore {
  /**
   * Stores or replaces a file. Readers get all of it or none, and once this resolves a power cut
   * can't undo it. A stream that fails rejects with its error, and changes nothing.
   */
  put: (key: string, content: Uint8Array | Readable) => Promise<void>;
  /** Null if there is no such file. */
  stat: (key: string) => Promise<FileInfo | null>;
  /** Null if there is no such file. A range must lie inside the file. */
  read: (key: string, range?: ByteRange) => Promise<Readable | null>;
  /** `read` for a file that is small enough to hold in memory. */
  readBytes: (key: string) => Promise<Buffer | null>;
  /**
   * The names of the files and folders directly in a folder, in any order. The root is `''`. A
   * folder that has been emptied may still be named.
   */
  list: (folder: string) => Promise<string[]>;
  /** Removes everything in a folder, at any depth. Safe to repeat. */
  removeFolder: (folder: string) => Promise<void>;
}
