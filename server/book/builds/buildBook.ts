import { placedPhotos } from '@plumlet/core/book/checkVolume';

import { asUser, type Transaction } from '../../database/transactions';
import { buildFolder, pressFileKey } from '../../files/keys';
import type { Storage } from '../../jobs/followUps';
import type { Job } from '../../jobs/job';
import { eraseFilesWithoutRows } from '../../media/eraseFilesWithoutRows';
import type { Press } from '../press/Press';
import { endBuild, findUnfinishedBuild, saveProgress, type UnfinishedBuild } from './buildRows';
import { requireStoredFiles } from './storedFiles';

const JOB_NAME = 'buildBook';
const MAX_ATTEMPTS = 3;
const SAVE_PROGRESS_EVERY_MS = 500;

export async function queueBuild(transaction: Transaction, buildId: string) {
  await transaction.query('SELECT graphile_worker.add_job($1, $2)', [JOB_NAME, { buildId }]);
}

/** Its runner must take one job at a time, as the press does. */
export const buildBookJob = (press: Press): Job<{ buildId: string }> => ({
  name: JOB_NAME,
  async run({ buildId }, storage, { job, abortSignal: shutdown, addJob }) {
    const build = await findUnfinishedBuild(storage.pool, buildId);
    if (!build) return;
    // The last attempt killed its instance, so it couldn't record the failure.
    if (job.attempts > MAX_ATTEMPTS) return failBuild(storage, build);

    try {
      await printBuild(storage, press, build, shutdown);
      await endBuild(storage.pool, buildId, 'ready');
    } catch (error) {
      if (shutdown.aborted) {
        // A new job needn't wait for a retry, and the shutdown doesn't count against it.
        await addJob(JOB_NAME, { buildId }, { runAt: job.run_at });
        return;
      }
      if (job.attempts === MAX_ATTEMPTS) await failBuild(storage, build);
      throw error;
    }
  },
});

async function failBuild({ pool, files }: Storage, build: UnfinishedBuild) {
  if (await endBuild(pool, build.id, 'failed')) await files.removeFolder(buildFolder(build));
}

async function printBuild(
  storage: Storage,
  press: Press,
  build: UnfinishedBuild,
  shutdown: AbortSignal,
) {
  const photoIds = placedPhotos(build.layout).map(({ photoId }) => photoId);
  // A photo may have turned private while the build waited its turn.
  await asUser(storage.pool, build.userId, (transaction) =>
    requireStoredFiles(transaction, photoIds),
  );

  const noLongerWanted = new AbortController();
  let progress = 0;
  async function reportProgress() {
    // The press doesn't need the database, so it carries on while that is out of reach.
    const isWanted = await saveProgress(storage.pool, build.id, progress).catch(() => true);
    if (!isWanted) noLongerWanted.abort();
  }

  const timer = setInterval(() => void reportProgress(), SAVE_PROGRESS_EVERY_MS);
  try {
    await press.print({
      volume: build.layout,
      interiorKey: pressFileKey(build, 'interior'),
      coverKey: pressFileKey(build, 'cover'),
      onProgress: ({ done, total }) => (progress = done / total),
      signal: AbortSignal.any([shutdown, noLongerWanted.signal]),
    });
  } finally {
    clearInterval(timer);
    // The press may have stored a crop of a photo that was deleted meanwhile.
    await eraseFilesWithoutRows(storage, photoIds);
  }
}
