import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import { run, type Task } from 'graphile-worker';

import { clearExpiredCodes, mailResetCode } from '../accounts/passwordReset';
import { eraseAccountFiles } from '../deletion/eraseFiles';
import { clearBookFiles } from '../book/clearBookFiles';
import type { Dependencies } from '../dependencies';
import { clearExpiredRateLimits } from '../http/rateLimits';
import { clearAbandonedUploads } from '../media/clearAbandonedUploads';
import { announceSpecialMoments, sendLeftOverMoments } from '../notifications/specialMoments';
import { writeLedgerEntry } from '../ledger/ledger';
import { eraseUnclaimedFiles } from '../restore/reconcileFiles';
import { purgeDeletedMemories } from '../purge/purgeDeletedMemories';
import { removeUnlistedFiles } from '../purge/removeUnlistedFiles';
import { freeAbandonedJobs, keepReporting } from './abandonedJobs';
import type { Job } from './job';
import { silentLogger } from './silentLogger';

const JOBS: Job<never>[] = [
  freeAbandonedJobs,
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

const RESTART_AFTER_MS = 1_000;

/** Runs jobs until it is stopped. */
export function startJobs(dependencies: Dependencies, log: FastifyBaseLogger) {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const stopAsked = once(signal, 'abort');

  async function runWhileItLasts() {
    const runner = await startRunner(dependencies, log);
    await Promise.race([runner.promise, stopAsked]);
    // This rejects for a runner that has stopped by itself.
    await runner.stop().catch(() => runner.promise);
  }

  // A runner gives up for good when it loses its connection while writing a job's outcome.
  async function work() {
    while (!signal.aborted) {
      try {
        await runWhileItLasts();
        if (!signal.aborted) log.warn('job runner stopped, and will start again');
      } catch (error) {
        log.error({ err: error }, 'job runner failed');
      }
      await setTimeout(RESTART_AFTER_MS, undefined, { signal }).catch(() => {});
    }
  }

  const working = work();
  return {
    /** Waits for the jobs that are under way. */
    async stop() {
      shutdown.abort();
      await working;
    },
  };
}

function startRunner(dependencies: Dependencies, log: FastifyBaseLogger) {
  function taskFor(job: Job<never>): Task {
    return async (payload, helpers) => {
      const stopReporting = keepReporting(dependencies.pool, helpers.job.locked_by);
      try {
        await job.run(payload as never, dependencies, helpers);
      } catch (error) {
        log.error({ err: error, job: job.name }, 'job failed');
        // The queue stores the message, and the real one could quote a journal.
        throw new Error('See the server’s log.');
      } finally {
        stopReporting();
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
    logger: silentLogger,
  });
}
