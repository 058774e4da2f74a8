import { File, FileMode, type DownloadTaskOptions } from 'expo-file-system';

import { DownloadRefused, type Download } from '../api/downloadRequest';
import { FIRST_BYTES } from '../api/fileTypes';

// The library gives a status only in its error's text.
const STATUS_IN_ERROR = /\bHTTP (\d{3})\b/;

export function firstBytesOf(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(FIRST_BYTES);
  } finally {
    handle.close();
  }
}

/** Leaves no file when it fails. Android would keep what it got, which may have filled the phone. */
export async function downloadTask(
  file: File,
  { url, headers, check }: Download,
  options: DownloadTaskOptions,
) {
  const task = File.createDownloadTask(url, file, { ...options, headers });
  try {
    // Android's task may never settle once it is cancelled.
    await Promise.race([task.downloadAsync(), rejectionOnAbort(options.signal)]);
    check(firstBytesOf(file));
  } catch (error) {
    if (file.exists) file.delete();
    const status = STATUS_IN_ERROR.exec(String(error))?.[1];
    throw status ? new DownloadRefused(Number(status)) : error;
  } finally {
    task.release();
  }
}

const rejectionOnAbort = (signal?: AbortSignal) =>
  new Promise<never>((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The download was cancelled')));
  });
