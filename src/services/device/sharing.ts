import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Download } from '../api/downloadRequest';
import { downloadTask } from './downloadTask';
import { onSystemScreen } from './systemScreens';

export interface SharedFile {
  uri: string;
  /** The file name that the receiver sees. */
  name: string;
  contentType: string;
}

export interface Transfer {
  onProgress?: (bytesSoFar: number, totalBytes: number) => void;
  signal?: AbortSignal;
}

export interface Sharing {
  /** Opens the system's share sheet. */
  share: (file: SharedFile) => Promise<void>;
  /** Streams a file of any size to the phone's cache, ready to share, and returns its URI. */
  download: (from: Download, name: string, transfer?: Transfer) => Promise<string>;
  /** Deletes the copies made for sharing. The receiving app may still be reading a recent one. */
  clear: () => Promise<void>;
}

export function sharingFolder() {
  const folder = new Directory(Paths.cache, 'outbox');
  folder.create({ idempotent: true });
  return folder;
}

/** The receiving app may go on reading a file after the share sheet has closed. */
export const KEPT_AFTER_SHARING_MS = 10 * 60_000;

/** Shares a file that `write` makes for this once, and deletes it afterwards. */
export async function shareNewFile(name: string, mimeType: string, write: (file: File) => unknown) {
  // A folder of its own, since the same name may be shared again meanwhile.
  const folder = new Directory(sharingFolder(), String(Date.now()));
  folder.create();
  try {
    const file = new File(folder, name);
    await write(file);
    await onSystemScreen(shareAsync(file.uri, { mimeType }));
  } finally {
    setTimeout(() => removeFolder(folder), KEPT_AFTER_SHARING_MS);
  }
}

function removeFolder(folder: Directory) {
  if (folder.exists) folder.delete();
}

export const sharing: Sharing = {
  async share({ uri, name, contentType }) {
    const named = new File(sharingFolder(), name);
    if (uri !== named.uri) await new File(uri).copy(named, { overwrite: true });
    await onSystemScreen(shareAsync(named.uri, { mimeType: contentType }));
  },

  async download(from, name, { onProgress, signal } = {}) {
    const file = new File(sharingFolder(), name);
    // On iOS this goes on while the app is put away, but would wait for ever for a connection.
    await from.checkServerAnswers();
    await downloadTask(file, from, {
      sessionType: 'background',
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten, totalBytes),
    });
    return file.uri;
  },

  async clear() {
    sharingFolder().delete();
    // Where expo-print leaves a PDF if the app is killed while making it.
    removeFolder(new Directory(Paths.cache, 'Print'));
  },
};
