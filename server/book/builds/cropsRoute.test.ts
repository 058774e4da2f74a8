import { randomUUID } from 'node:crypto';

import { photosIn } from '@plumlet/core/api/bookPages';
import { cropOf } from '@plumlet/core/book/buildRequest';

import { cropsFolder } from '../../files/keys';
import { jobsDone } from '../../test/jobsDone';
import { testServer } from '../../test/testServer';
import { until } from '../../test/until';
import { cropKey } from '../press/crops';
import { Press } from '../press/Press';
import { PressPool } from '../press/PressPool';
import { askForBuild, previewOf, writePhotoMemory } from '../test/books';
import { cropAheadJob } from './cropJobs';

const server = testServer({}, { log: { level: 'silent' } });

afterEach(() => jest.restoreAllMocks());

const aCrop = (photoId) => ({ photoId, box: { width: 20, height: 20 }, focus: { x: 0, y: 0 } });
const cropsOf = (photoId) => server.dependencies.files.list(cropsFolder(photoId));

async function crop(parent, crops) {
  await parent.post('/book/crops', { crops });
  await jobsDone(server);
}

async function aParentWithAPhoto(fields) {
  const family = await server.aFamily();
  const [photoId] = (await writePhotoMemory(family.owner, fields)).data.mediaIds;
  return { ...family, photoId };
}

async function letAWeekPass() {
  await server.dependencies.pool.query(
    `UPDATE graphile_worker._private_jobs SET run_at = run_at - interval '7 days';
     SELECT pg_notify('jobs:insert', '{"count":3}')`,
  );
  await jobsDone(server);
}

it('stores a crop where the build of its page will look', async () => {
  const { owner } = await aParentWithAPhoto();
  const [placed] = photosIn((await previewOf(owner)).volume);

  await crop(owner, [cropOf(placed)]);

  expect(await server.dependencies.files.stat(cropKey(placed))).not.toBeNull();
});

it('doesn’t crop the other parent’s private photo', async () => {
  const { partner, photoId } = await aParentWithAPhoto({ private: true });

  await crop(partner, [aCrop(photoId)]);

  expect(await cropsOf(photoId)).toEqual([]);
});

it('crops the rest when one photo isn’t uploaded yet', async () => {
  const { owner, photoId } = await aParentWithAPhoto();

  await crop(owner, [aCrop(randomUUID()), aCrop(photoId)]);

  expect(await cropsOf(photoId)).toHaveLength(1);
});

it('keeps no crop of a photo that was deleted while it was being made', async () => {
  const { owner, photoId } = await aParentWithAPhoto();
  const { pool, files } = server.dependencies;
  jest.spyOn(Press.prototype, 'crop').mockImplementation(async ([wanted]) => {
    await pool.query('DELETE FROM record_files WHERE file_id = $1', [photoId]);
    await pool.query('DELETE FROM files WHERE id = $1', [photoId]);
    await files.put(cropKey(wanted), Buffer.from('a crop'));
  });

  await crop(owner, [aCrop(photoId)]);

  expect(await cropsOf(photoId)).toEqual([]);
});

it('stops cropping at a shutdown', async () => {
  const { photoId } = await aParentWithAPhoto();
  const presses = new PressPool(1, server.dependencies.settings);
  const shutdown = new AbortController();
  const crops = Array.from({ length: 300 }, (_, index) => ({
    ...aCrop(photoId),
    focus: { x: index / 300, y: 0 },
  }));
  const helpers = { abortSignal: shutdown.signal };
  const job = cropAheadJob(presses).run({ crops }, server.dependencies, helpers);
  await until(async () => (await cropsOf(photoId)).length > 0);

  shutdown.abort();
  await job;
  await presses.close();

  expect((await cropsOf(photoId)).length).toBeLessThan(crops.length);
});

it('removes a crop after a week', async () => {
  const { owner, photoId } = await aParentWithAPhoto();
  await crop(owner, [aCrop(photoId)]);

  await letAWeekPass();

  expect(await cropsOf(photoId)).toEqual([]);
});

it('removes a build’s crops after a week', async () => {
  const { owner, photoId } = await aParentWithAPhoto();
  await askForBuild(owner);
  await jobsDone(server);

  await letAWeekPass();

  expect(await cropsOf(photoId)).toEqual([]);
});

it('starts a build before the crops that were asked for earlier', async () => {
  const { owner, photoId } = await aParentWithAPhoto();
  const work = [];
  jest.spyOn(Press.prototype, 'print').mockImplementation(async () => void work.push('print'));
  jest.spyOn(Press.prototype, 'crop').mockImplementation(async () => {
    if (work.length === 0) await askForBuild(owner);
    work.push('crop');
  });

  await crop(owner, Array(50).fill(aCrop(photoId)));

  expect(work).toEqual(['crop', 'print', 'crop']);
});

it('refuses more than 10,000 crops in an hour', async () => {
  const owner = await server.anOwner();
  const crops = Array.from({ length: 4_000 }, () => aCrop(randomUUID()));
  await owner.post('/book/crops', { crops });
  await owner.post('/book/crops', { crops });

  expect((await owner.post('/book/crops', { crops })).status).toBe(429);
});
