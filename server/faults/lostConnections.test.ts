import { aMemory } from '@plumlet/core/test/builders';

import { aChange } from '../test/Caller';
import { until } from '../test/until';
import { askForCode, testDeployment, WITH_A_CODE } from './test/deployment';

const deployment = testDeployment();
let server;
let owner;

beforeAll(async () => {
  server = await deployment.start();
});
beforeEach(async () => {
  owner = await server.anOwner();
});

async function dropOncePaused() {
  await deployment.untilPaused();
  await deployment.dropConnections();
}

async function outage() {
  await deployment.allowConnections(false);
  await deployment.dropConnections();
  await until(async () => (await owner.get('/health')).status === 500);
  await deployment.allowConnections(true);
}

describe.each([
  ['loses its database connections', deployment.dropConnections],
  ['is refused by its database for a while', outage],
])('an idle server that %s', (_, fault) => {
  beforeEach(async () => {
    await fault();
    await until(async () => (await owner.get('/health')).status === 200);
  });

  it('goes on taking pushes', async () => {
    expect(await owner.push(aChange('memory', aMemory()))).toMatchObject([{ status: 'applied' }]);
  });

  it('goes on running jobs', async () => {
    await askForCode(owner);

    expect(await deployment.firstResetMailTo(owner)).toMatchObject(WITH_A_CODE);
  });
});

describe('a server that loses its connections during a push', () => {
  async function interruptedPush(change) {
    await deployment.pauseWritesTo('records');
    const reply = owner.post('/sync/push', { changes: [change] });
    await dropOncePaused();
    await deployment.resume();
    return reply;
  }

  it('tells the phone to try again', async () => {
    const reply = await interruptedPush(aChange('memory', aMemory()));

    expect(reply).toMatchObject({ status: 500, body: { code: 'server_error' } });
  });

  it('takes the push when it is repeated', async () => {
    const change = aChange('memory', aMemory());
    await interruptedPush(change);

    expect(await owner.push(change)).toMatchObject([{ status: 'applied' }]);
  });
});

it('goes on running jobs after losing its connections while it wrote a job’s outcome', async () => {
  await deployment.pauseWritesTo('password_resets');
  await askForCode(await server.aUser());
  const { pid } = await deployment.untilPaused();
  await deployment.query('SELECT FROM graphile_worker._private_jobs FOR UPDATE');
  // This fails the job, and the note of its failure then waits for the row above.
  await deployment.query('SELECT pg_terminate_backend($1, 10000)', [pid]);
  await dropOncePaused();
  await deployment.resume();

  await askForCode(owner);

  expect(await deployment.firstResetMailTo(owner)).toMatchObject(WITH_A_CODE);
});
