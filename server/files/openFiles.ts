import path from 'node:path';

import { SetupError, type BucketSettings, type Settings } from '../settings';
import { CheckedStore } from './CheckedStore';
import type { FileStore } from './FileStore';
import { FolderStore } from './FolderStore';
import { ScratchSpace } from './ScratchSpace';

/** Plain data, so that a child process can open the same store. */
export type FileSettings = Pick<Settings, 'mediaDir' | 'bucket' | 'storeId'>;

/** Builds the store that the settings name. A bad one fails now, not at a parent's first photo. */
export async function openFiles({ mediaDir, bucket, storeId }: FileSettings) {
  const scratch = await openScratchSpace(mediaDir);
  const store = bucket ? await openBucket(bucket, scratch) : new FolderStore(mediaDir, scratch);
  const files: FileStore = storeId ? new CheckedStore(store, storeId) : store;
  return { files, scratch };
}

async function openScratchSpace(mediaDir: string) {
  const scratch = new ScratchSpace(path.join(mediaDir, 'incoming'));
  await scratch
    .withFolder(async () => {})
    .catch((error: NodeJS.ErrnoException) => {
      // With a full disk there is still text to sync, and there are files to serve.
      if (error.code === 'ENOSPC') return;
      throw new SetupError(`Can’t write to MEDIA_DIR, ${mediaDir}: ${error.code}.`);
    });
  return scratch;
}

async function openBucket(bucket: BucketSettings, scratch: ScratchSpace) {
  // Only a bucket needs the SDK's 23 MB, and the press's process can't `import()` TypeScript.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { S3Store } = require('./S3Store') as typeof import('./S3Store');
  const store = new S3Store(bucket, scratch);
  await store.list('').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Can’t list S3_BUCKET, ${bucket.name}: ${error.code ?? error.name}.`);
  });
  return store;
}
