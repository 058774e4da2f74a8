import { randomUUID } from 'node:crypto';

import { inTransaction, type Transaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';

/** The database and the file store. */
export type Storage = Pick<Dependencies, 'pool' | 'files'>;

/** A job for work on files that must follow a commit. */
export interface FollowUp<Payload> {
  name: string;
  run: (payload: Payload, storage: Storage) => Promise<void>;
}

export interface Operation {
  transaction: Transaction;
  /** Needs the server's own rights. */
  followWith: <Payload>(job: FollowUp<Payload>, payload: Payload) => Promise<void>;
}

/**
 * A transaction whose follow-ups run as soon as it commits. Each is also queued inside it, so the
 * job queue finishes one that fails or is cut short by a crash.
 */
export async function withFollowUps<Result>(
  storage: Storage,
  work: (operation: Operation) => Promise<Result>,
): Promise<Result> {
  const followUps: (() => Promise<void>)[] = [];

  const result = await inTransaction(storage.pool, (transaction) =>
    work({
      transaction,
      async followWith(job, payload) {
        const key = randomUUID();
        await transaction.query(
          `SELECT graphile_worker.add_job($1, $2, job_key => $3, run_at => now() + interval '1 minute')`,
          [job.name, JSON.stringify(payload), key],
        );
        followUps.push(async () => {
          await job.run(payload, storage);
          await storage.pool.query('SELECT graphile_worker.remove_job($1)', [key]);
        });
      },
    }),
  );

  await Promise.allSettled(followUps.map((run) => run()));
  return result;
}
