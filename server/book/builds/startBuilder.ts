import { setTimeout } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import type { Dependencies } from '../../dependencies';
import { Press } from '../press/Press';
import {
  endBuild,
  leaseNextBuild,
  releaseAfterFailure,
  releaseUntried,
  type LeasedBuild,
} from './leases';
import { runBuild } from './runBuild';

const LOOK_EVERY_MS = 500;
const MOST_ATTEMPTS = 3;

/** Builds one book at a time, apart from the job queue so that mail never waits behind a book. */
export function startBuilder({ pool, settings }: Dependencies, log: FastifyBaseLogger) {
  const press = new Press();
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const rest = () => setTimeout(LOOK_EVERY_MS, undefined, { signal }).catch(() => {});

  async function attempt(build: LeasedBuild) {
    try {
      await runBuild({ pool, settings, press }, build, signal);
    } catch (error) {
      await (signal.aborted ? releaseUntried : releaseAfterFailure)(pool, build);
      if (!signal.aborted) throw error;
    }
  }

  async function work() {
    while (!signal.aborted) {
      try {
        const build = await leaseNextBuild(pool);
        if (!build) await rest();
        else if (build.attempts > MOST_ATTEMPTS) await endBuild(pool, build, 'failed');
        else await attempt(build);
      } catch (error) {
        log.error({ err: error }, 'book build failed');
        await rest();
      }
    }
  }

  const working = work();
  return {
    /** Hands a build that is under way back, for the next instance to take up at once. */
    async stop() {
      shutdown.abort();
      await working;
      await press.close();
    },
  };
}
