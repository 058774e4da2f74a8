import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { FastifyBaseLogger } from 'fastify';

import { clearExpiredCodes } from './accounts/codes';
import { mailEmailCode } from './accounts/emailCodes';
import { mailNoReset, mailResetCode } from './accounts/passwordReset';
import { buildBookJob } from './book/builds/buildBook';
import { clearCrops, cropAheadJob } from './book/builds/cropJobs';
import { clearBookFiles } from './book/clearBookFiles';
import { PressPool } from './book/press/PressPool';
import { eraseAccountFiles } from './deletion/eraseAccountFiles';
import type { Dependencies } from './dependencies';
import { clearExpiredRateLimits } from './http/rateLimits';
import { freeAbandonedJobs } from './jobs/abandonedJobs';
import type { Job } from './jobs/job';
import { startJobRunner } from './jobs/startJobRunner';
import { writeLedgerEntry } from './ledger/ledger';
import { findLostFiles } from './media/lostFiles';
import { announceSpecialMoments, sendLeftOverMoments } from './notifications/specialMoments';
import { purgeDeletedMemories } from './purge/purgeDeletedMemories';
import { removeUnlistedFiles } from './purge/removeUnlistedFiles';
import { eraseUnclaimedFiles } from './restore/reconcileFiles';
import { adoptStoredFiles } from './sync/adoptStoredFiles';

const BOOKS_AT_ONCE = 3;
/** Nothing wakes a runner when a family's job ends and its next can start. */
const BOOK_POLL_MS = 250;

const SMALL_JOBS: Job<never>[] = [
  freeAbandonedJobs,
  purgeDeletedMemories,
  removeUnlistedFiles,
  writeLedgerEntry,
  eraseAccountFiles,
  eraseUnclaimedFiles,
  adoptStoredFiles,
  findLostFiles,
  clearBookFiles,
  clearCrops,
  clearExpiredRateLimits,
  mailEmailCode,
  mailResetCode,
  mailNoReset,
  clearExpiredCodes,
  announceSpecialMoments,
  sendLeftOverMoments,
];

/** All that an instance does besides answering requests. */
export function startBackgroundWork(dependencies: Dependencies, log: FastifyBaseLogger) {
  const presses = new PressPool(BOOKS_AT_ONCE, dependencies.settings);
  const runners = [
    startJobRunner({ jobs: SMALL_JOBS, concurrency: 3 }, dependencies, log),
    // Builds have a runner of their own, so that mail never waits behind a book.
    startJobRunner(
      {
        jobs: [buildBookJob(presses), cropAheadJob(presses)],
        concurrency: BOOKS_AT_ONCE,
        pollInterval: BOOK_POLL_MS,
      },
      dependencies,
      log,
    ),
  ];
  const scratchTimer = clearScratchHourly(dependencies, log);

  return {
    async stop() {
      clearInterval(scratchTimer);
      await Promise.all(runners.map((runner) => runner.stop()));
      await presses.close();
    },
  };
}

/** Not a job, since the queue would run it on one instance and each has its own scratch space. */
function clearScratchHourly({ scratch }: Dependencies, log: FastifyBaseLogger) {
  function clear() {
    scratch.clearAbandoned().catch((error: unknown) => {
      log.error({ err: error }, 'clearing scratch files failed');
    });
  }
  clear();
  return setInterval(clear, hoursToMilliseconds(1));
}
