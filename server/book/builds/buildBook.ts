import { photosIn } from '@plumlet/core/api/bookPages';

import { asUser, type Queryable } from '../../database/transactions';
import { buildFolder, pressFileKey } from '../../files/keys';
import type { Storage } from '../../jobs/followUps';
import type { Job } from '../../jobs/job';
import { eraseFilesWithoutRows } from '../../media/eraseFilesWithoutRows';
import type { PressPool } from '../press/PressPool';
import { endBuild, findUnfinishedBuild, saveProgress, type UnfinishedBuild } from './buildRows';
import { requireStoredFiles } from './storedFiles';

const JOB_NAME = 'buildBook';
const MAX_ATTEMPTS = 3;
const SAVE_PROGRESS_EVERY_MS = 500;

/**
 * A named queue runs one job at a time, so a family never takes more than one press. Queues outlive
 * their jobs, so each is named by three digits of a family's id: there are never more than 4,096.
 */
export const queueNameOf = (familyId: string) => `books-${familyId.slice(0, 3)}`;

export async function queueBuild(database: Queryable, build: { id: string; familyId: string }) {
  await database.query('SELECT graphile_worker.add_job($1, $2, queue_name => $3)', [
    JOB_NAME,
    { buildId: build.id },
    queueNameOf(build.familyId),
  ]);
}

/** Its runner must take no more jobs at a time than there are presses. */
export const buildBookJob = (presses: PressPool): Job<{ buildId: string }> => ({
  name: JOB_NAME,
  async run({ buildId }, storage, { job, abortSignal: shutdown }) {
    const build = await findUnfinishedBuild(storage.pool, buildId);
    if (!build) return;
    // The last attempt killed its instance, so it couldn't record the failure.
    if (job.attempts > MAX_ATTEMPTS) return failBuild(storage, build);

    try {
      await printBuild(storage, presses, build, shutdown);
      await endBuild(storage.pool, buildId, 'ready');
    } catch (error) {
      if (shutdown.aborted) {
        // A new job needn't wait for a retry, and the shutdown doesn't count against it.
        await queueBuild(storage.pool, build);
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
  presses: PressPool,
  build: UnfinishedBuild,
  shutdown: AbortSignal,
) {
  const photoIds = photosIn(build.layout).map(({ photoId }) => photoId);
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
    await presses.print({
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
