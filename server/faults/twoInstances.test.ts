import { aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { LIMITS } from '../accounts/limits';
import { freeAbandonedJobs } from '../jobs/abandonedJobs';
import { Caller } from '../test/Caller';
import { jobsDone } from '../test/jobsDone';
import { until } from '../test/until';
import { askForCode, testDeployment } from './test/deployment';

const deployment = testDeployment();
const dependencies = { pool: deployment };
let one;
let other;
let owner;
let partner;

// They start together on an empty database, so both find every migration still to run.
beforeAll(async () => {
  [one, other] = await Promise.all([deployment.start(), deployment.start()]);
});

// The owner calls one instance, and the partner the other.
beforeEach(async () => {
  const family = await one.aFamily();
  owner = family.owner;
  partner = new Caller(other.url, { token: family.partner.token });
});

it('skips no entry for a phone that pulls while both parents push', async () => {
  const pulledIds = [];
  let cursor = '';
  async function pullNews() {
    const page = await partner.pull(cursor);
    pulledIds.push(...page.changes.map(({ id }) => id));
    cursor = page.cursor;
  }
  const writers = Array(20).fill([owner, partner]).flat();
  let isWriting = true;

  const writing = Promise.all(
    writers.map((parent) => parent.write('careEntry', aCareEntry())),
  ).finally(() => (isWriting = false));
  while (isWriting) await pullNews();
  await pullNews();

  expect(pulledIds.sort()).toEqual((await writing).map(({ id }) => id).sort());
});

it('serves from one instance a photo that the other received', async () => {
  const id = await owner.uploadPhoto();
  await owner.write('memory', aMemory({ mediaIds: [id] }));

  expect((await partner.get(`/media/${id}`)).status).toBe(200);
});

it('counts wrong passwords across both', async () => {
  const guess = (caller) => caller.post('/auth/login', { email: owner.email, password: 'a guess' });
  for (let count = 0; count < LIMITS.signInsByEmailAndNetwork.tries; count++) await guess(owner);

  expect((await guess(partner)).status).toBe(429);
});

it('runs each job once', async () => {
  const users = await Promise.all([one, other, one, other].map((server) => server.aUser()));

  await Promise.all(users.map(askForCode));
  await jobsDone({ dependencies });

  expect(users.map((user) => deployment.resetMailTo(user).length)).toEqual([1, 1, 1, 1]);
});

it('leaves a long job with the instance that is still at work on it', async () => {
  await deployment.pauseWritesTo('password_resets');
  await askForCode(owner);
  await until(async () => (await deployment.query('SELECT FROM job_runners')).rowCount);
  await deployment.letJobsAge();

  await freeAbandonedJobs.run(undefined, dependencies);

  const { rows } = await deployment
    .query(`SELECT locked_by FROM graphile_worker.jobs WHERE task_identifier = 'mailResetCode'`)
    .finally(deployment.resume);
  expect(rows).toEqual([{ locked_by: expect.any(String) }]);
});
