import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Task } from 'graphile-worker';

import { clearExpiredCodes, mailResetCode } from '../accounts/passwordReset';
import { eraseAccountFiles } from '../deletion/eraseFiles';
import { clearBookFiles } from '../book/clearBookFiles';
import type { Dependencies } from '../dependencies';
import { clearExpiredRateLimits } from '../http/rateLimits';
import { clearAbandonedUploads } from '../media/clearAbandonedUploads';
import { announceSpecialMoments, sendLeftOverMoments } from '../notifications/specialMoments';
import { writeLedgerEntry } from '../restore/ledger';
import { eraseUnclaimedFiles } from '../restore/reconcileFiles';
import { purgeDeletedMemories } from '../purge/purgeDeletedMemories';
import { removeUnlistedFiles } from '../purge/removeUnlistedFiles';
import type { Job } from './job';

const JOBS: Job<never>[] = [
  clearAbandonedUploads,
  purgeDeletedMemories,
  removeUnlistedFiles,
  writeLedgerEntry,
  eraseAccountFiles,
  eraseUnclaimedFiles,
  clearBookFiles,
  clearExpiredRateLimits,
  mailResetCode,
  clearExpiredCodes,
  announceSpecialMoments,
  sendLeftOverMoments,
];

export function startJobs(dependencies: Dependencies, log: FastifyBaseLogger) {
  function taskFor(job: Job<never>): Task {
    return async (payload, helpers) => {
      try {
        await job.run(payload as never, dependencies, helpers);
      } catch (error) {
        log.error({ err: error, job: job.name }, 'job failed');
        // The queue stores the message, and the real one could quote a journal.
        throw new Error('See the server’s log.');
      }
    };
  }

  return run({
    pgPool: dependencies.pool,
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, taskFor(job)])),
    crontab: JOBS.flatMap(({ name, schedule }) => (schedule ? `${schedule} ${name}` : [])).join(
      '\n',
    ),
    concurrency: 3,
    noHandleSignals: true,
    // Stopping waits for a job's outcome to be written only when outcomes are batched.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => () => {}),
  });
}
