import path from 'node:path';

import { SetupError, type Settings } from '../settings';
import type { FileStore } from './FileStore';
import { FolderStore } from './FolderStore';
import { ScratchSpace } from './ScratchSpace';

/** Plain data, so that a child process can open the same store. */
export type FileSettings = Pick<Settings, 'mediaDir'>;

/** Builds the store that the settings name. A bad one fails now, not at a parent's first photo. */
export async function openFiles({ mediaDir }: FileSettings) {
  const scratch = new ScratchSpace(path.join(mediaDir, 'incoming'));
  const files: FileStore = new FolderStore(mediaDir, scratch);

  await scratch
    .withFolder(async () => {})
    .catch((error: NodeJS.ErrnoException) => {
      // With a full disk there is still text to sync, and there are files to serve.
      if (error.code === 'ENOSPC') return;
      throw new SetupError(`Can’t write to MEDIA_DIR, ${mediaDir}: ${error.code}.`);
    });
  return { files, scratch };
}
