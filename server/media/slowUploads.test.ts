import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { BARE_FILE } from '@plumlet/core/api/media';
import { aClipFile } from '@plumlet/core/test/clips';

import { USUAL_SENDING } from '../http/connections';
import { testServer } from '../test/testServer';

const server = testServer();

let owner, file;
beforeEach(async () => {
  [owner, file] = [await server.anOwner(), await aClipFile()];
});

let timers;
beforeEach(() => {
  timers = jest.spyOn(globalThis, 'setTimeout');
});
afterEach(() => timers.mockRestore());

/** Sends part of a file, and lets the usual time run out once the server has dealt with that. */
async function dawdle(kind, token = owner.token) {
  const upload = request(`${server.url}/media?id=${randomUUID()}&kind=${kind}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': BARE_FILE },
  });
  const withFolder = jest.spyOn(server.dependencies.scratch, 'withFolder');
  const isRefused = jest.fn();
  upload.on('response', isRefused).on('error', () => {});
  upload.write(file.subarray(0, 100));
  while (withFolder.mock.calls.length + isRefused.mock.calls.length === 0) await sleep(5);
  withFolder.mockRestore();
  await sleep(100);

  const [runOut] = timers.mock.calls.findLast(([, ms]) => ms === USUAL_SENDING.timeoutMs);
  runOut();
  return upload;
}

const closing = (upload) => new Promise((resolve) => upload.socket.once('close', resolve));

it('waits longer than usual for a clip', async () => {
  const upload = await dawdle('video');

  upload.end(file.subarray(100));

  expect((await once(upload, 'response'))[0].statusCode).toBe(200);
});

it.each([
  ['a photo', 'photo', undefined],
  ['a clip from someone who isn’t signed in', 'video', 'no-token'],
])('hangs up on %s at the usual time', async (_, kind, token) => {
  const upload = await dawdle(kind, token);

  await closing(upload);

  expect(upload.socket.destroyed).toBe(true);
});
