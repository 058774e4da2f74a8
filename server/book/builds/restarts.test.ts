import { setTimeout } from 'node:timers/promises';

import { startServerProcess } from '../../../dev/server/serverProcess';
import { testServer } from '../../test/testServer';
import { aQuickBuild, askForBuild, bookFilesOf, untilBuild, writePhotoMemory } from '../test/books';
import { endBuild, leaseNextBuild } from './leases';
import { startBuilder } from './startBuilder';

// This instance only answers requests. Each test starts the builders that it needs.
const server = testServer();
beforeAll(() => server.builder.stop());

const query = (sql) => server.dependencies.pool.query(sql);
const aBuilder = () => startBuilder(server.dependencies, server.app.log);
const letLeasesLapse = () =>
  query(`UPDATE book_builds SET leased_until = leased_until - interval '15 seconds'`);

afterEach(() => query('DELETE FROM book_builds'));

async function aHalfWrittenBuild() {
  const owner = await server.anOwner();
  await writePhotoMemory(owner);
  const { id } = (await askForBuild(owner)).body;
  while ((await bookFilesOf(server.dependencies.settings, owner)).length === 0) await setTimeout(5);
  return { owner, id };
}

async function queueBuild() {
  await aQuickBuild(server, await server.anOwner());
  await query(`UPDATE book_builds SET status = 'building'`);
}

it('finishes on another instance the build of one that was killed', async () => {
  const { settings } = server.dependencies;
  const doomed = await startServerProcess(settings);
  const { owner, id } = await aHalfWrittenBuild();

  await doomed.stop('SIGKILL');
  await letLeasesLapse();
  const survivor = aBuilder();
  await untilBuild(owner, id).finally(survivor.stop);

  const { rows } = await query('SELECT status, attempts FROM book_builds');
  expect(rows).toEqual([{ status: 'ready', attempts: 2 }]);
  expect(await bookFilesOf(settings, owner)).toEqual(['cover.pdf', 'interior.pdf']);
});

it('hands its build straight back when it shuts down, with nothing half written', async () => {
  const builder = aBuilder();
  const { owner, id } = await aHalfWrittenBuild();

  await builder.stop();

  expect(await leaseNextBuild(server.dependencies.pool)).toMatchObject({ id, attempts: 1 });
  expect(await bookFilesOf(server.dependencies.settings, owner)).toEqual([]);
});

it('gives a build to only one of the instances that ask together', async () => {
  await queueBuild();

  const leases = await Promise.all([1, 2, 3].map(() => leaseNextBuild(server.dependencies.pool)));

  expect(leases.filter(Boolean)).toHaveLength(1);
});

it('does not let an instance finish a build that has passed to another', async () => {
  const { pool } = server.dependencies;
  await queueBuild();
  const stalled = await leaseNextBuild(pool);

  await letLeasesLapse();
  await leaseNextBuild(pool);

  expect(await endBuild(pool, stalled, 'ready')).toBe(false);
});
