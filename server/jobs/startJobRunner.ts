import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import { parseCronItems, run, type Task } from 'graphile-worker';

import { silentLogger } from '../database/silentLogger';
import type { Dependencies } from '../dependencies';
import { startHeartbeat } from './abandonedJobs';
import type { Job } from './job';

const RESTART_AFTER_MS = 1_000;

interface RunnerOptions {
  jobs: Job<never>[];
  concurrency: number;
  /** Milliseconds between looks at the queue. Adding a job wakes a runner at once. */
  pollInterval?: number;
}

/** Takes these jobs from the queue until it is stopped. */
export function startJobRunner(
  options: RunnerOptions,
  dependencies: Dependencies,
  log: FastifyBaseLogger,
) {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const stopAsked = once(signal, 'abort');

  async function runUntilStopped() {
    const runner = await startRunner(options, dependencies, log);
    await Promise.race([runner.promise, stopAsked]);
    // This rejects for a runner that has stopped by itself.
    await runner.stop().catch(() => runner.promise);
  }

  // A runner gives up for good when it loses its connection while writing a job's outcome.
  async function keepRunning() {
    while (!signal.aborted) {
      try {
        await runUntilStopped();
        if (!signal.aborted) log.warn('job runner stopped, and will start again');
      } catch (error) {
        log.error({ err: error }, 'job runner failed');
      }
      await setTimeout(RESTART_AFTER_MS, undefined, { signal }).catch(() => {});
    }
  }

  const running = keepRunning();
  return {
    /** Waits for the jobs that are under way. */
    async stop() {
      shutdown.abort();
      await running;
    },
  };
}

function startRunner(
  { jobs, concurrency, pollInterval }: RunnerOptions,
  dependencies: Dependencies,
  log: FastifyBaseLogger,
) {
  function taskFor(job: Job<never>): Task {
    return async (payload, helpers) => {
      const stopHeartbeat = startHeartbeat(dependencies.pool, helpers.job.locked_by);
      try {
        await dependencies.checkForRestore();
        await job.run(payload as never, dependencies, helpers);
      } catch (error) {
        log.error({ err: error, job: job.name }, 'job failed');
        // The queue stores the message, and the real one could quote a journal.
        throw new Error('See the server’s log.');
      } finally {
        stopHeartbeat();
      }
    };
  }

  return run({
    pgPool: dependencies.pool,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskFor(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
    concurrency,
    pollInterval,
    // A job's `abortSignal` fires as soon as the runner stops.
    gracefulShutdownAbortTimeout: 0,
    noHandleSignals: true,
    // Stopping waits for a job's outcome to be written only when outcomes are batched.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: silentLogger,
  });
}
