import { once } from 'node:events';
import { get } from 'node:http';
import { finished } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

import { aMemory } from '@plumlet/core/test/builders';

import { mediaFolder, mediaKey } from '../files/keys';
import { scratchFiles } from '../test/slowUpload';
import { testServer } from '../test/testServer';

const server = testServer();

const MORE_THAN_SOCKETS_BUFFER = 12_000_000;
const ZIP64_END_SIGNATURE = Buffer.from('PK\x06\x06');

/** An export whose client has had the headers and reads no further. */
async function aStalledExport() {
  const owner = await server.anOwner();
  const fileIds = [await owner.uploadPhoto(), await owner.uploadPhoto()];
  await owner.write('memory', aMemory({ mediaIds: fileIds }));
  for (const id of fileIds) {
    await server.dependencies.files.put(
      mediaKey(id, 'full'),
      Buffer.alloc(MORE_THAN_SOCKETS_BUFFER),
    );
  }
  const headers = { authorization: `Bearer ${owner.token}` };
  const [response] = await once(get(`${server.url}/export`, { headers }), 'response');
  return { owner, response, fileIds };
}

async function scratchFoldersOnceSettled() {
  const list = () => scratchFiles(server.dependencies.settings);
  for (let tries = 0; tries < 500 && (await list()).length > 0; tries++) await setTimeout(10);
  return list();
}

it('ends as zip64', async () => {
  const { body } = await (await server.aUser()).get('/export');

  expect(body.includes(ZIP64_END_SIGNATURE)).toBe(true);
});

it('gives its length first, for the phone’s progress bar', async () => {
  const { body, headers } = await (await server.aUser()).get('/export');

  expect(Number(headers.get('content-length'))).toBe(body.length);
});

it('holds no transaction open while a client is slow', async () => {
  const { response } = await aStalledExport();

  const { rows } = await server.dependencies.pool.query(
    `SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
     WHERE datname = current_database() AND relation = 'records'::regclass`,
  );

  response.destroy();
  expect(rows).toEqual([]);
});

it('sends a family’s next export while its first is stalled', async () => {
  const { owner, response } = await aStalledExport();

  const { body, headers } = await owner.get('/export');

  response.destroy();
  expect(body.length).toBe(Number(headers.get('content-length')));
});

it('clears its working files when the client leaves', async () => {
  const { response } = await aStalledExport();

  response.destroy();

  expect(await scratchFoldersOnceSettled()).toEqual([]);
});

it('breaks off, and doesn’t pass for whole, when a file goes midway', async () => {
  const { response, fileIds } = await aStalledExport();

  for (const id of fileIds) await server.dependencies.files.removeFolder(mediaFolder(id));

  await expect(finished(response.resume())).rejects.toMatchObject({ message: 'aborted' });
});
