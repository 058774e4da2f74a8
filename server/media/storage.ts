import { mkdir, mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import type { MediaSize } from '@plumlet/core/api/media';

import { SetupError } from '../settings';

/** A file's folder inside the media folder. Everything made from the file lives and goes with it. */
export const storageKeyOf = (id: string) => `files/${id.slice(0, 2)}/${id}`;

export const folderOfFile = (mediaDir: string, id: string) => path.join(mediaDir, storageKeyOf(id));

export const pathOfFile = (mediaDir: string, id: string, size: MediaSize) =>
  path.join(folderOfFile(mediaDir, id), size);

export const incomingFolder = (mediaDir: string) => path.join(mediaDir, 'incoming');

export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

/** Lends a folder on the media folder's own disk, so that finished work can be renamed into place. */
export async function withScratchFolder<Result>(
  mediaDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(incomingFolder(mediaDir), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(incomingFolder(mediaDir) + path.sep);
  try {
    return await work(folder);
  } finally {
    await removeFolder(folder);
  }
}

/** Makes the media folder if it is new, and fails now rather than at a parent's first photo. */
export const checkMediaFolder = (mediaDir: string) =>
  withScratchFolder(mediaDir, flush).catch((error: NodeJS.ErrnoException) => {
    // With a full disk there is still text to sync, and there are files to serve.
    if (error.code === 'ENOSPC') return;
    throw new SetupError(`Can’t write to MEDIA_DIR, ${mediaDir}: ${error.code}.`);
  });

/** Moves a finished folder into place whole, and waits until a power cut could not undo it. */
export async function publishFolder(finished: string, destination: string) {
  for (const name of await readdir(finished)) await flush(path.join(finished, name));
  await flush(finished);
  await mkdir(path.dirname(destination), { recursive: true, mode: 0o700 });
  await removeFolder(destination);
  await rename(finished, destination);
  await flush(path.dirname(destination));
}

async function flush(target: string) {
  const handle = await open(target, 'r');
  await handle.sync().finally(() => handle.close());
}
