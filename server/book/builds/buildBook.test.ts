import { once } from 'node:events';

import { startServerProcess } from '../../../dev/server/serverProcess';
import { startBackgroundWork } from '../../backgroundWork';
import { cropsFolder, mediaFolder } from '../../files/keys';
import { clearExpiredRateLimits } from '../../http/rateLimits';
import { freeAbandonedJobs } from '../../jobs/abandonedJobs';
import { enqueue } from '../../jobs/job';
import { isStored } from '../../test/isStored';
import { testServer } from '../../test/testServer';
import { until } from '../../test/until';
import { Press } from '../press/Press';
import { askForBuild, bookFilesOf, untilBuild, writePhotoMemory } from '../test/books';
import { queueBuild, queueNameOf } from './buildBook';

// This instance only answers requests. Each test starts the workers that it needs.
const server = testServer({}, { log: { level: 'silent' } });
beforeAll(() => server.backgroundWork.stop());

const query = (sql, values) => server.dependencies.pool.query(sql, values);
const workers = [];

function startWorker() {
  const worker = startBackgroundWork(server.dependencies, server.app.log);
  workers.push(worker);
  return worker;
}

afterEach(async () => {
  await Promise.all(workers.splice(0).map((worker) => worker.stop()));
  jest.restoreAllMocks();
  await query('DELETE FROM book_builds; DELETE FROM graphile_worker._private_jobs');
});

const jobsNamed = async (name) =>
  (await query('SELECT * FROM graphile_worker.jobs WHERE task_identifier = $1', [name])).rows;
const runningBuilds = async () => (await jobsNamed('buildBook')).filter((job) => job.locked_at);
const untilNoJob = (name) => until(async () => (await jobsNamed(name)).length === 0);
const changeJobs = (changes) => query(`UPDATE graphile_worker._private_jobs SET ${changes}`);

async function aQueuedBuild() {
  const owner = await server.anOwner();
  const [photoId] = (await writePhotoMemory(owner)).data.mediaIds;
  return { owner, photoId, id: (await askForBuild(owner)).body.id };
}

/** Resolves once its press has started a book, which it works on until it is cancelled. */
async function startSlowWorker() {
  const print = jest.spyOn(Press.prototype, 'print').mockImplementation(async ({ signal }) => {
    if (!signal.aborted) await once(signal, 'abort');
    signal.throwIfAborted();
  });
  const worker = startWorker();
  await until(() => print.mock.calls.length > 0);
  return worker;
}

describe('while a book is being built', () => {
  let build, worker;
  beforeEach(async () => {
    build = await aQueuedBuild();
    worker = await startSlowWorker();
  });

  async function queueCopiesAndRunASmallJob(familyIds) {
    for (const familyId of familyIds) {
      const { rows } = await query(
        `INSERT INTO book_builds (user_id, family_id, fingerprint, title, volume, page_count, layout)
         SELECT user_id, family_id, '', title, volume, page_count, layout FROM book_builds WHERE id = $1
         RETURNING id`,
        [build.id],
      );
      await queueBuild(server.dependencies.pool, { id: rows[0].id, familyId });
    }
    await enqueue(server.dependencies.pool, clearExpiredRateLimits);
    await untilNoJob(clearExpiredRateLimits.name);
  }

  it('a small job doesn’t wait for the builds ahead of it', async () => {
    await queueCopiesAndRunASmallJob(['Ito', 'Khan', 'Silva']);

    expect(await jobsNamed('buildBook')).toHaveLength(4);
  });

  it('another family’s starts, while more of its own family’s wait', async () => {
    const { familyId } = build.owner;

    await queueCopiesAndRunASmallJob([familyId, familyId, 'Ito']);

    await until(async () => (await runningBuilds()).length > 1);
    const queues = (await runningBuilds()).map((job) => job.queue_name);
    expect(queues.sort()).toEqual([familyId, 'Ito'].map(queueNameOf).sort());
  });

  it('a shutdown leaves it for the next instance to finish', async () => {
    await worker.stop();
    jest.restoreAllMocks();

    startWorker();

    expect((await untilBuild(build.owner, build.id)).status).toBe('ready');
  });

  it('a shutdown doesn’t count as an attempt', async () => {
    await worker.stop();

    expect(await jobsNamed('buildBook')).toMatchObject([{ attempts: 0, locked_at: null }]);
  });

  it('deleting it stops the press', async () => {
    const [{ signal }] = Press.prototype.print.mock.lastCall;

    await query('DELETE FROM book_builds');

    await expect(until(() => signal.aborted)).resolves.toBe(true);
  });

  it('no crop outlives a photo that is deleted', async () => {
    const { files } = server.dependencies;
    await query('DELETE FROM record_files WHERE file_id = $1', [build.photoId]);
    await query('DELETE FROM files WHERE id = $1', [build.photoId]);
    await files.removeFolder(mediaFolder(build.photoId));
    await files.put(`${cropsFolder(build.photoId)}/late.jpg`, Buffer.from('a crop'));

    await worker.stop();

    expect(await isStored(server, build.photoId)).toBe(false);
  });
});

it('finishes on another instance the build of one that was killed', async () => {
  const instance = await startServerProcess(server.dependencies.settings);
  const { owner, photoId, id } = await aQueuedBuild();
  await until(async () => (await server.dependencies.files.list(cropsFolder(photoId))).length > 0);

  await instance.stop('SIGKILL');
  await changeJobs(`locked_at = locked_at - interval '1 minute'`);
  await query(`UPDATE job_runners SET seen_at = seen_at - interval '1 minute'`);
  await freeAbandonedJobs.run(undefined, server.dependencies);
  startWorker();

  expect((await untilBuild(owner, id)).status).toBe('ready');
});

it('fails a build that has killed three instances', async () => {
  const { owner, id } = await aQueuedBuild();
  await changeJobs('attempts = 3');

  startWorker();

  expect((await untilBuild(owner, id)).status).toBe('failed');
});

it('tries again after an attempt that fails', async () => {
  const { owner, id } = await aQueuedBuild();
  jest.spyOn(Press.prototype, 'print').mockRejectedValueOnce(new Error('jam'));

  startWorker();

  expect((await untilBuild(owner, id)).status).toBe('ready');
});

describe('a build whose third attempt fails after storing a file', () => {
  let build;
  beforeEach(async () => {
    build = await aQueuedBuild();
    await changeJobs('attempts = 2');
    jest.spyOn(Press.prototype, 'print').mockImplementation(async ({ interiorKey }) => {
      await server.dependencies.files.put(interiorKey, Buffer.from('%PDF'));
      throw new Error('The cover failed');
    });
    startWorker();
    await until(async () => (await jobsNamed('buildBook'))[0].last_error);
  });

  it('is reported as failed', async () => {
    expect((await build.owner.get(`/book/builds/${build.id}`)).body.status).toBe('failed');
  });

  it('keeps no file', async () => {
    expect(await bookFilesOf(server, build.owner)).toEqual([]);
  });
});
