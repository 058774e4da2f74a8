import { aMemory } from '@plumlet/core/test/builders';

import { aChange } from '../test/Caller';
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

describe('a server that loses its database connections while idle', () => {
  it('answers the next request', async () => {
    await deployment.dropConnections();

    expect((await owner.get('/sync/pull')).status).toBe(200);
  });

  it('runs the next job', async () => {
    await deployment.dropConnections();

    await askForCode(owner);

    expect(await deployment.firstMailTo(owner)).toMatchObject(WITH_A_CODE);
  });
});

describe('a server that loses them during a push', () => {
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

it('goes on running jobs after losing them while it wrote a job’s outcome', async () => {
  await deployment.pauseWritesTo('password_resets');
  await askForCode(await server.aUser());
  await deployment.untilPaused();
  await deployment.query('SELECT FROM graphile_worker._private_jobs FOR UPDATE');
  // The first drop fails the job, and the second the note of that failure.
  await dropOncePaused();
  await dropOncePaused();
  await deployment.resume();

  await askForCode(owner);

  expect(await deployment.firstMailTo(owner)).toMatchObject(WITH_A_CODE);
});
