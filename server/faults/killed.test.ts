import { randomUUID } from 'node:crypto';

import { aMemory } from '@plumlet/core/test/builders';
import sharp from 'sharp';

import { freeAbandonedJobs } from '../jobs/abandonedJobs';
import { enqueue } from '../jobs/job';
import { aChange } from '../test/Caller';
import { aJpeg } from '../test/pictures';
import { isReceivingFile, slowUpload } from '../test/slowUpload';
import { until } from '../test/until';
import { askForCode, testDeployment, WITH_A_CODE } from './test/deployment';

const deployment = testDeployment();
let server;
let owner;

beforeAll(async () => {
  server = await deployment.start();
  owner = await server.anOwner();
});

async function killAndRestart() {
  await server.stop('SIGKILL');
  await deployment.resume();
  server = await deployment.start({ port: new URL(server.url).port });
}

const widthOfPhoto = async (id) =>
  (await sharp((await owner.get(`/media/${id}`)).body).metadata()).width;

describe('a server that is killed during a push', () => {
  const cutShort = aChange('memory', aMemory({ mediaIds: [randomUUID()] }));
  let acknowledged;
  let afterRestart;

  beforeAll(async () => {
    acknowledged = await owner.write('memory', aMemory());
    // A push writes to this table after it has written its records.
    await deployment.pauseWritesTo('record_files');
    owner.push(cutShort).catch(() => {});
    await deployment.untilPaused();
    await killAndRestart();
    afterRestart = await owner.pull();
  });

  it('has what it acknowledged, and nothing of that push', () => {
    expect(afterRestart.changes).toMatchObject([{ id: acknowledged.id }]);
  });

  it('passes the push on to other phones once it is repeated', async () => {
    await owner.push(cutShort);

    expect((await owner.pull(afterRestart.cursor)).changes).toMatchObject([{ id: cutShort.id }]);
  });
});

describe('a server that is killed during uploads', () => {
  const ids = {};

  beforeAll(async () => {
    const jpeg = await aJpeg(120, 80);
    ids.acknowledged = (await owner.upload(jpeg)).id;

    const arriving = slowUpload(owner);
    ids.arriving = arriving.id;
    await arriving.begin(jpeg.subarray(0, 200));
    await until(() => isReceivingFile(deployment.settings));

    ids.unconfirmed = randomUUID();
    await deployment.pauseWritesTo('files');
    owner.upload(jpeg, { id: ids.unconfirmed }).catch(() => {});
    await deployment.untilPaused();
    await killAndRestart();
  });

  it('serves the photo that it acknowledged', async () => {
    expect(await widthOfPhoto(ids.acknowledged)).toBe(120);
  });

  describe.each(['arriving', 'unconfirmed'])('the photo that was %s', (stage) => {
    it('is not served', async () => {
      expect((await owner.get(`/media/${ids[stage]}`)).status).toBe(404);
    });

    it('is served once it has been sent again', async () => {
      await owner.upload(await aJpeg(120, 80), { id: ids[stage] });

      expect(await widthOfPhoto(ids[stage])).toBe(120);
    });
  });
});

it('takes up the job that it was killed in', async () => {
  await deployment.pauseWritesTo('password_resets');
  await askForCode(owner);
  await deployment.untilPaused();

  await killAndRestart();
  await deployment.letJobsAge();
  await enqueue(deployment, freeAbandonedJobs);

  expect(await deployment.firstResetMailTo(owner)).toMatchObject(WITH_A_CODE);
});
