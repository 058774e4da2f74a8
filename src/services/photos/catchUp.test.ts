import { planCatchUp } from '@plumlet/core/photos/planCatchUp';

import { sharedServer } from '../../../server/test/testServer';
import { aLibraryPhoto, photoStandIn } from '../test/photoStandIn';
import { TestPhone } from '../test/TestPhone';
import { catchUp, fingerprintsInJournal } from './catchUp';

const server = sharedServer();

let phone, source;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  phone.library = [20, 20, 21, 21, 21].map((day) =>
    aLibraryPhoto({ taken: `2026:03:${day} 10:00:00` }),
  );
  source = photoStandIn(phone);
});

async function bringInLibrary({ stopAfter = Infinity } = {}) {
  const kept = await fingerprintsInJournal(phone.account);
  const { memories } = planCatchUp(await source.pickFromLibrary(), kept, new Map());
  const stopper = new AbortController();
  const onProgress = ({ photosTried }) => photosTried >= stopAfter && stopper.abort();
  await catchUp(phone.account, source, {
    memories,
    isPrivate: false,
    signal: stopper.signal,
    onProgress,
  });
}

const photoCounts = async () =>
  (await phone.all('memory')).map(({ photos }) => photos.length).reverse();

it('keeps the finished memories when it is stopped', async () => {
  await bringInLibrary({ stopAfter: 3 });

  expect(await photoCounts()).toEqual([2]);
});

it('adds only what is missing when the same photos are picked again', async () => {
  await bringInLibrary({ stopAfter: 3 });
  await phone.restart();

  await bringInLibrary();

  expect(await photoCounts()).toEqual([2, 3]);
});

it('keeps the finished memories when the disk fills up', async () => {
  const { prepare } = source;
  let room = 3;
  source.prepare = (photo) => (room-- > 0 ? prepare(photo) : Promise.reject(new Error('Full')));

  await expect(bringInLibrary()).rejects.toThrow('Full');

  expect(await photoCounts()).toEqual([2]);
});

it('decodes one photo at a time', async () => {
  const { prepare } = source;
  const open = { now: 0, most: 0 };
  source.prepare = (photo) => {
    open.most = Math.max(open.most, ++open.now);
    return prepare(photo).finally(() => open.now--);
  };

  await bringInLibrary();

  expect(open.most).toBe(1);
});

it('brings a photo in again after its memory was deleted', async () => {
  await bringInLibrary();
  const [latest] = await phone.account.records.latest('memory');
  await phone.account.records.update('memory', latest.id, { deletedAt: new Date().toISOString() });

  await bringInLibrary();

  expect(await photoCounts()).toEqual([2, 3, 3]);
});
