import { createHash } from 'node:crypto';

import { countOf } from '@plumlet/core/calendar/wording';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Job } from '../jobs/job';
import { Refusal } from './refusals';

/** So many tries in so many minutes. PostgreSQL counts them, so a limit holds across instances. */
export interface RateLimit {
  name: string;
  tries: number;
  minutes: number;
  /** How the refusal begins, where "tries" wouldn't describe what a parent did. */
  reason?: string;
}

const limiterFor = (pool: Pool, { name, tries, minutes }: RateLimit) =>
  new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: tries,
    duration: minutes * 60,
  });

const digestOf = (subject: string) => createHash('sha256').update(subject).digest('base64url');

/**
 * Counts a try against a subject, such as a user's id or a `clientAddress`, and refuses it with 429
 * past the limit. A large request can have the `weight` of several tries. Call it outside any
 * transaction, since it takes a connection of its own.
 */
export async function countTry(
  pool: Pool,
  limit: RateLimit,
  subject: string,
  weight = 1,
): Promise<void> {
  try {
    await limiterFor(pool, limit).consume(digestOf(subject), weight);
  } catch (error) {
    throw error instanceof RateLimiterRes ? tooManyTries(error.msBeforeNext, limit.reason) : error;
  }
}

/** Starts a subject's count afresh, as the right password does. */
export async function forgetTries(pool: Pool, limit: RateLimit, subject: string): Promise<void> {
  await limiterFor(pool, limit).delete(digestOf(subject));
}

/** Who is calling. One IPv6 subscriber has a whole /64 to call from, so that counts as one. */
export function clientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}

function tooManyTries(waitMs: number, reason = 'That’s a lot of tries.'): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = countOf(Math.ceil(seconds / 60), 'minute');
  return new Refusal(429, 'too_many_tries', `${reason} Please try again in ${wait}.`, {
    'Retry-After': seconds,
  });
}

export const clearExpiredRateLimits: Job = {
  name: 'clearExpiredRateLimits',
  schedule: '*/10 * * * *',
  async run(_payload, { pool }) {
    await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  },
};
