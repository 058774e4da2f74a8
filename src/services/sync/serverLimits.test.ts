import { readFile } from 'node:fs/promises';

import { aBirthStory, aMemory } from '@plumlet/core/test/builders';

import { unzip } from '../../../server/export/test/unzip';
import { UPLOADS_BY_USER } from '../../../server/media/routes';
import { PUSHES_BY_USER } from '../../../server/sync/limitPushBodies';
import { fillFiles, fillRecords, leaveTries } from '../../../server/test/limits';
import { testServer } from '../../../server/test/testServer';
import { obstacleText, readBackup } from '../journal/backup';
import { deleteForGood, deleteMemory } from '../journal/recentlyDeleted';
import { exportFrom } from '../test/exportFrom';
import { moveClock } from '../test/faults';
import { savePhotoMemory } from '../test/photoMemory';
import { online, onlyFor, TestPhone } from '../test/TestPhone';

// It runs in this process, so `moveClock` moves its clock too.
const server = testServer();

const ALL_BACKED_UP = { entries: 0, files: 0, rejectedEntries: [] };

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});
afterEach(() => jest.restoreAllMocks());

const backup = () => readBackup(phone.account);
const textsOn = async (each) => (await each.all('memory')).map(({ text }) => text).sort();

async function syncAfter(minutes) {
  moveClock(minutes * 60_000);
  await phone.sync();
}

describe.each([
  ['/sync/push', PUSHES_BY_USER, 'recordsFailure'],
  ['/media', UPLOADS_BY_USER, 'uploadsFailure'],
])('past the rate of %s', (route, rate, failure) => {
  beforeEach(async () => {
    await savePhotoMemory(phone);
    await phone.sync();
    await leaveTries(server, rate, 0);
    await savePhotoMemory(phone);
    await phone.trySync(online);
  });

  it('Backup says that the phone was asked to wait', () => {
    expect(obstacleText(phone.account.sync[failure].get())).toContain('asked this phone to wait');
  });

  it('the phone leaves the server alone for as long as it is told', async () => {
    const call = jest.fn(online);
    moveClock((rate.minutes - 1) * 60_000);

    await phone.trySync(onlyFor(route, call));

    expect(call).not.toHaveBeenCalled();
  });

  it('the phone then sends everything', async () => {
    await syncAfter(rate.minutes);

    expect(await backup()).toMatchObject(ALL_BACKED_UP);
  });
});

describe('when records fill the account', () => {
  const STORY = 'She laughed at the rain. '.repeat(100);

  let partner, storyId, unsentId;
  beforeEach(async () => {
    storyId = await phone.save('memory', aMemory({ text: STORY }));
    partner = await phone.addPartner();
    await fillRecords(server, phone.account.userId);
    unsentId = await phone.save('memory', aMemory({ text: 'A first tooth' }));
    await phone.sync();
  });

  async function lengthenStory() {
    await phone.account.records.update('memory', storyId, { text: `${STORY}All day.` });
    await phone.sync();
  }

  it('a new memory stays on the phone through a restart', async () => {
    await phone.restart();
    await phone.sync();

    expect(await textsOn(phone)).toContain('A first tooth');
  });

  it('Backup names the memory and the cause', async () => {
    expect((await backup()).rejectedEntries).toMatchObject([
      { id: unsentId, rejection: expect.stringContaining('backup is full') },
    ]);
  });

  it('the memory goes by itself once a deletion makes room', async () => {
    await deleteForGood(phone.account, storyId);
    await phone.sync();

    await syncAfter(1);
    await partner.sync();

    expect(await textsOn(partner)).toEqual(['A first tooth']);
  });

  it('Backup is clear again once there is room', async () => {
    await fillRecords(server, phone.account.userId, 0);

    await syncAfter(1);

    expect(await backup()).toMatchObject(ALL_BACKED_UP);
  });

  it('a refused edit outlives the partner’s edit of the same record', async () => {
    const id = 'birthStory';
    await fillRecords(server, phone.account.userId, 0);
    await phone.save(id, aBirthStory({ text: 'At dawn', placeType: 'hospital' }), id);
    await phone.sync();
    await partner.sync();
    await fillRecords(server, phone.account.userId);
    await phone.account.records.update(id, id, { text: 'At dawn, in the snow' });
    await phone.sync();
    await partner.account.records.update(id, id, { placeType: 'home' });
    await partner.sync();
    await phone.sync();
    await fillRecords(server, phone.account.userId, 0);

    await syncAfter(1);

    expect(await phone.all(id)).toMatchObject([
      { text: 'At dawn, in the snow', placeType: 'home' },
    ]);
  });

  it.each([
    ['made private', ({ records }, id) => records.update('memory', id, { private: true })],
    ['deleted', deleteMemory],
    ['deleted for good', deleteForGood],
  ])('a memory with a refused edit leaves the partner’s phone when %s', async (_, hide) => {
    await lengthenStory();

    await hide(phone.account, storyId);
    await phone.sync();
    await partner.sync();

    expect(await textsOn(partner)).toEqual([]);
  });

  it('another phone can still read the journal', async () => {
    expect(await textsOn(await phone.anotherPhone())).toEqual([STORY]);
  });

  it('an export holds both what the server took and what it refused', async () => {
    const { fromServer, fromPhone } = await exportFrom(phone);

    const textIn = async ({ uri }) => Object.values(await unzip(await readFile(uri))).join();
    expect(await textIn(fromServer)).toContain(STORY);
    expect(await textIn(fromPhone[0])).toContain('A first tooth');
  });
});

describe('when files fill the account', () => {
  let upload, storedMemoryId, photoId;
  beforeEach(async () => {
    await savePhotoMemory(phone);
    await phone.sync();
    [{ id: storedMemoryId }] = await phone.account.records.latest('memory');
    await fillFiles(server, phone.account.userId);
    photoId = await savePhotoMemory(phone);
    await savePhotoMemory(phone);
    upload = jest.fn(online);
    await phone.trySync(onlyFor('/media', upload));
  });

  it('Backup names the cause for each waiting photo', async () => {
    const failed = { problem: expect.stringContaining('no room for more photos') };

    expect(await phone.account.uploads.failed()).toMatchObject([failed, failed]);
  });

  it('the photos aren’t each sent to be refused', () => {
    expect(upload).toHaveBeenCalledTimes(1);
  });

  it('a photo stays on the phone through a restart', async () => {
    await phone.restart();
    await phone.sync();

    expect(phone.mediaFiles()).toContain(`${photoId}.jpg`);
  });

  it('words are still backed up', async () => {
    expect(await backup()).toMatchObject({ entries: 0, files: 2 });
  });

  it('deleting a photo for good lets a waiting one go by itself', async () => {
    await deleteMemory(phone.account, storedMemoryId);
    await deleteForGood(phone.account, storedMemoryId);
    await phone.sync();

    await syncAfter(5);

    expect(await backup()).toMatchObject({ files: 1 });
  });
});
