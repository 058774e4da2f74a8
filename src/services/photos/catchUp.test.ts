import { chosenMemories, NO_CHOICES } from '@plumlet/core/photos/catchUpChoices';
import { planCatchUp } from '@plumlet/core/photos/planCatchUp';
import { FIRST_JOURNAL, someLines } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { deleteMemory, restoreMemory } from '../journal/recentlyDeleted';
import { aLibraryPhoto, photoStandIn } from '../test/photoStandIn';
import { TestPhone } from '../test/TestPhone';
import { catchUp, fingerprintsInJournal } from './catchUp';
import { KeptReview } from './KeptReview';

const server = sharedServer();

let phone, source;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  phone.library = [20, 20, 21, 21, 21].map((day, index) =>
    aLibraryPhoto({ taken: `2026:03:${day} 10:0${index}:00` }),
  );
  source = photoStandIn(phone);
});

async function bringInLibrary({ stopAfter = Infinity } = {}) {
  const inJournal = await fingerprintsInJournal(phone.account);
  const known = { journal: await phone.journal(), inJournal, givenDates: {} };
  const { days } = planCatchUp(await source.pickFromLibrary(), known);
  const stopper = new AbortController();
  const onProgress = ({ photosTried }) => photosTried >= stopAfter && stopper.abort();
  await catchUp(phone.account, source, {
    memories: chosenMemories(days, NO_CHOICES),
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

describe('a memory that was deleted and brought in again', () => {
  let deleted;
  beforeEach(async () => {
    await bringInLibrary();
    [deleted] = await phone.account.records.latest('memory');
    await deleteMemory(phone.account, deleted.id);
    await bringInLibrary();
    await phone.sync();
  });

  it('has its photos in the journal again', async () => {
    expect(await photoCounts()).toEqual([2, 3, 3]);
  });

  it('is one memory after a restore, with the words that were written meanwhile', async () => {
    const { records } = phone.account;
    const copy = (await records.latest('memory')).find(({ id }) => id !== deleted.id);
    await records.update('memory', copy.id, { text: 'At the lake.' });

    await restoreMemory(phone.account, deleted.id);
    await phone.sync();

    expect(await (await phone.anotherPhone()).all('memory')).toMatchObject([
      { mediaIds: deleted.data.mediaIds, text: 'At the lake.', deletedAt: null },
      { text: '' },
    ]);
  });

  it('leaves the copy whole if the other parent has added lines to it', async () => {
    const partner = await phone.addPartner();
    const [copy] = await partner.account.records.latest('memory');
    await partner.save('addedLines', someLines(copy.id));
    await partner.sync();
    await phone.sync();

    await restoreMemory(phone.account, deleted.id);

    expect(await phone.account.records.get('memory', copy.id)).toMatchObject({ data: copy.data });
  });
});

it('leaves a photo in both memories that had it before one was deleted and restored', async () => {
  await bringInLibrary();
  const id = await phone.save('memory', (await phone.all('memory'))[0]);
  await deleteMemory(phone.account, id);

  await restoreMemory(phone.account, id);

  expect(await photoCounts()).toEqual([2, 3, 3]);
});

describe('a review that waits on the phone', () => {
  let kept, picked;
  beforeEach(async () => {
    picked = (await source.pickFromLibrary()).map((photo, n) => ({ ...photo, uri: `copy-${n}` }));
    kept = new KeptReview(phone.account, source, FIRST_JOURNAL.id);
    await kept.addPhotos(picked);
  });

  it('counts the copies that the system has cleared', async () => {
    source.hasCopy = async ({ uri }) => uri === 'copy-0';

    expect(await kept.readRoll()).toMatchObject({ photos: [{ uri: 'copy-0' }], clearedCount: 4 });
  });

  it('takes a photo that was picked twice once', async () => {
    await kept.addPhotos([{ ...picked[0], uri: 'again' }]);

    expect((await kept.readRoll()).photos).toHaveLength(5);
  });

  it('deletes the picker’s copies when it is over', async () => {
    source.discard = jest.fn();

    await kept.clear();

    expect(source.discard).toHaveBeenCalledTimes(5);
  });

  it('isn’t offered in a sibling’s journal', async () => {
    expect((await new KeptReview(phone.account, source, 'sibling').readRoll()).photos).toEqual([]);
  });
});
