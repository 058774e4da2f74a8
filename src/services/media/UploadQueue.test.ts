import { once } from 'node:events';

import { sharedServer } from '../../../server/test/testServer';
import { LeftTheApp } from '../api/LeftTheApp';
import { moveClock } from '../test/faults';
import { savePhotoMemory } from '../test/photoMemory';
import { answering, offline, online, onlyFor, TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});
afterEach(() => jest.restoreAllMocks());
afterEach(() => jest.useRealTimers());

/** Uploads everything, the first file over a network that can move the timers on. */
async function uploadFirstOver(network) {
  const first = (request, send) => {
    const reply = network(request, send);
    jest.useRealTimers();
    return reply;
  };
  phone.network = jest.fn(online).mockImplementationOnce(first);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await phone.account.uploads.sendAll();
}

it('moves on from an upload that hangs for 20 seconds', async () => {
  await savePhotoMemory(phone);
  await savePhotoMemory(phone);

  await uploadFirstOver((request) => {
    const reply = once(request.signal, 'abort').then(() => offline(request));
    jest.advanceTimersByTime(20_000);
    return reply;
  });

  expect((await phone.account.uploads.waiting()).count).toBe(1);
});

it('stays with a slow upload that makes progress', async () => {
  await savePhotoMemory(phone);

  await uploadFirstOver((request) => {
    for (let step = 0; step < 4; step++) {
      jest.advanceTimersByTime(15_000);
      request.onUploadProgress();
    }
    return answering(200)(request);
  });

  expect((await phone.account.uploads.waiting()).count).toBe(0);
});

it('stays with an upload that went on while the app slept', async () => {
  await savePhotoMemory(phone);

  await uploadFirstOver((request) => {
    jest.setSystemTime(Date.now() + 600_000);
    jest.advanceTimersByTime(20_000);
    return answering(200)(request);
  });

  expect((await phone.account.uploads.waiting()).count).toBe(0);
});

it('counts leaving the app as no attempt', async () => {
  await savePhotoMemory(phone);

  await phone.trySync(onlyFor('/media', () => Promise.reject(new LeftTheApp())));

  expect(await phone.account.uploads.failed(1)).toEqual([]);
});

it('retries an upload that failed while the clock was years ahead', async () => {
  await savePhotoMemory(phone);
  const clock = moveClock(5 * 365 * 86_400_000);
  await phone.trySync(onlyFor('/media', answering(500)));
  clock.mockRestore();

  await phone.sync();

  expect((await phone.account.uploads.waiting()).count).toBe(0);
});
