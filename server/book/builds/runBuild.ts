import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { placedPhotos } from '@plumlet/core/book/checkVolume';

import { asUser, inTransaction } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { folderOfFile, pathOfFile, publishFolder, removeFolder } from '../../media/storage';
import type { Press } from '../press/Press';
import { attemptsFolder, finishedFolder, pressFileIn } from '../storage';
import { endBuild, renewLease, type LeasedBuild } from './leases';
import { requireStoredFiles } from './storedFiles';

const RENEW_EVERY_MS = 500;

type Workshop = Pick<Dependencies, 'pool' | 'settings'> & { press: Press };

/** One attempt at a build. Its files come into use together, and only if it still has the lease. */
export async function runBuild(workshop: Workshop, build: LeasedBuild, stop: AbortSignal) {
  const { pool, settings } = workshop;
  const photoIds = placedPhotos(build.layout).map(({ photoId }) => photoId);
  // A photo may have turned private while the build waited its turn.
  await asUser(pool, build.userId, (transaction) => requireStoredFiles(transaction, photoIds));

  const attempts = attemptsFolder(settings.mediaDir, build);
  const attemptFolder = path.join(attempts, build.leaseId);
  await removeFolder(attempts);
  await mkdir(attemptFolder, { recursive: true, mode: 0o700 });
  try {
    await pressWhileLeased(workshop, build, attemptFolder, stop);
    await inTransaction(pool, async (transaction) => {
      const isStillOurs = await endBuild(transaction, build, 'ready');
      if (isStillOurs) await publishFolder(attemptFolder, finishedFolder(settings.mediaDir, build));
    });
  } finally {
    await removeFolder(attemptFolder);
  }
}

async function pressWhileLeased(
  { pool, press, settings: { mediaDir } }: Workshop,
  build: LeasedBuild,
  folder: string,
  stop: AbortSignal,
) {
  const leaseLost = new AbortController();
  let progress = 0;

  async function renew() {
    // With the database out of reach the press carries on, since the lease is checked at the end.
    const isStillOurs = await renewLease(pool, build, progress).catch(() => true);
    if (!isStillOurs) leaseLost.abort();
  }

  const renewals = setInterval(() => void renew(), RENEW_EVERY_MS);
  try {
    await press.print({
      volume: build.layout,
      interiorPath: pressFileIn(folder, 'interior'),
      coverPath: pressFileIn(folder, 'cover'),
      photoPath: (id) => pathOfFile(mediaDir, id, 'full'),
      cropFolder: (id) => path.join(folderOfFile(mediaDir, id), 'crops'),
      onProgress: ({ done, total }) => (progress = done / total),
      signal: AbortSignal.any([stop, leaseLost.signal]),
    });
  } finally {
    clearInterval(renewals);
  }
}
