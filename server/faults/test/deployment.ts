import { Client } from 'pg';

import { databaseUrlFor } from '../../../dev/server/databases';
import { startServerProcess } from '../../../dev/server/serverProcess';
import { throwawaySurroundings } from '../../../dev/server/throwawayServer';
import { withSignUps } from '../../test/testServer';
import { until } from '../../test/until';

const RESET_SUBJECT = 'Your Plumlet code';

const WAITING_FOR_US =
  'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';

/** A database and a media folder for one test file, on which it runs the production entry. */
export function testDeployment() {
  const instances = [];
  let operator;

  const deployment = {
    async start(overrides = {}, command) {
      const instance = await startServerProcess({ ...deployment.settings, ...overrides }, command);
      instances.push(instance);
      return withSignUps(instance);
    },

    query: (sql, values) => operator.query(sql, values),

    /** Halts the server at its next write to this table, until `resume`. */
    pauseWritesTo: (table) => operator.query(`BEGIN; LOCK ${table} IN SHARE MODE`),
    /** Resolves with the `pid` of the connection that is waiting. */
    untilPaused: () => until(async () => (await operator.query(WAITING_FOR_US)).rows[0]),
    resume: () => operator.query('ROLLBACK'),

    /** Ends the server's connections to this one database, and waits until they have gone. */
    async dropConnections() {
      await operator.query(
        `SELECT pg_stat_clear_snapshot();
         SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = current_database() AND backend_type = 'client backend'
           AND pid <> pg_backend_pid()`,
      );
    },

    async allowConnections(areAllowed) {
      const outsider = new Client({ connectionString: databaseUrlFor('postgres') });
      await outsider.connect();
      await outsider.query(`ALTER DATABASE ${operator.database} ALLOW_CONNECTIONS ${areAllowed}`);
      await outsider.end();
    },

    /** As if a minute had passed since each running job was taken. */
    letJobsAge: () =>
      operator.query(
        `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`,
      ),

    resetMailTo: ({ email }) =>
      deployment.mail.filter(({ to, subject }) => to === email && subject === RESET_SUBJECT),
    firstResetMailTo: (user) => until(() => deployment.resetMailTo(user)[0]),
  };

  beforeAll(async () => {
    Object.assign(deployment, await throwawaySurroundings());
    operator = new Client({ connectionString: deployment.settings.databaseUrl });
    await operator.connect();
  });
  afterAll(async () => {
    await operator.end();
    await Promise.all(instances.map((instance) => instance.stop()));
    await deployment.remove();
  });
  return deployment;
}

/** Queues the job that writes to `password_resets` and then sends a mail. */
export const askForCode = (user) => user.post('/account/reset-code');

export const WITH_A_CODE = { body: expect.stringMatching(/\d{8}/) };
