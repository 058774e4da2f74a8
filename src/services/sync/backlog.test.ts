import { randomUUID } from 'node:crypto';

import { MAX_CHANGES_PER_PUSH } from '@plumlet/core/api/sync';
import { aBirthStory, aCareEntry } from '@plumlet/core/test/builders';

import { takeBackBirth } from '../pregnancy/birthStory';
import { countUnsent } from '../store/outbox';
import { losingReplies, offline, online, onlyFor, TestPhone } from '../test/TestPhone';

let phone;
beforeEach(async () => {
  phone = await new TestPhone(process.env.TEST_API_URL).startGarden();
});

async function saveEntries(count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  await phone.account.records.save(
    ...ids.map((id) => ({ kind: 'careEntry', id, data: aCareEntry() })),
  );
  return ids;
}

/** Syncs with these networks for the first pushes, in turn. Returns the changes of each push. */
async function syncOver(...networks) {
  const push = jest.fn(online);
  networks.forEach((network) => push.mockImplementationOnce(network));
  await phone.trySync(onlyFor('/sync/push', push));
  return push.mock.calls.map(([request]) => JSON.parse(request.data).changes);
}

const unsentCount = () => countUnsent(phone.account.database, ['careEntry']);

describe('a backlog', () => {
  let ids;
  beforeEach(async () => {
    ids = await saveEntries(3 * MAX_CHANGES_PER_PUSH);
  });

  it('has its first batch crossed off though the next ones fail', async () => {
    await syncOver(online, offline, offline);

    expect(await unsentCount()).toBe(2 * MAX_CHANGES_PER_PUSH);
  });

  it('goes on two batches at a time, which may arrive in either order', async () => {
    let release;
    const overtaken = new Promise((resolve) => (release = resolve));

    await syncOver(
      online,
      (_, send) => overtaken.then(send),
      (_, send) => send().finally(release),
    );

    expect(await unsentCount()).toBe(0);
  });

  it.each([
    ['earlier', [offline, online]],
    ['later', [online, offline]],
  ])('keeps only the batch that failed, if it is the %s of two', async (_, networks) => {
    await syncOver(online, ...networks);

    expect(await unsentCount()).toBe(MAX_CHANGES_PER_PUSH);
  });

  it('sends a second save only once it knows what the first became', async () => {
    const { records } = phone.account;
    const first = await records.get('careEntry', ids[MAX_CHANGES_PER_PUSH]);
    const saveAgain = (_, send) =>
      records.update('careEntry', first.id, { note: 'Again' }).then(send);

    const pushes = await syncOver(online, saveAgain);

    expect(pushes.flat().filter(({ id }) => id === first.id)).toMatchObject([
      { baseUpdatedAt: null },
      { baseUpdatedAt: first.updatedAt, data: { note: 'Again' } },
    ]);
  });
});

it('lets no batch overtake one that holds a child', async () => {
  await saveEntries(MAX_CHANGES_PER_PUSH);
  await phone.save('child', { name: 'Wren', birthDate: null });
  await saveEntries(2 * MAX_CHANGES_PER_PUSH);

  expect(await syncOver(online, offline)).toHaveLength(2);
});

it('deletes no birth story ahead of the memory that takes over its photos', async () => {
  const partner = await phone.addPartner();
  const photo = await partner.addPhoto();
  const story = aBirthStory({ mediaIds: [photo.id], photos: [photo] });
  await partner.save('birthStory', story, 'birthStory');
  await partner.save('child', { birthDate: null }, 'child');
  await partner.sync();
  await phone.sync();
  // The memory ends the second batch, and the story's deletion begins the third.
  await saveEntries(2 * MAX_CHANGES_PER_PUSH - 1);
  await takeBackBirth(phone.account, await phone.journal());
  await saveEntries(MAX_CHANGES_PER_PUSH - 1);

  await syncOver(online, offline);
  await phone.sync();

  expect(await countUnsent(phone.account.database, ['memory'])).toBe(0);
});

describe('the pull after a push', () => {
  async function pulledIds() {
    const ids = [];
    await phone.trySync(
      onlyFor('/sync/pull', async (_, send) => {
        const reply = await send();
        ids.push(...JSON.parse(reply.data).changes.map(({ id }) => id));
        return reply;
      }),
    );
    return ids;
  }

  it('brings back only the last of the new entries', async () => {
    const ids = await saveEntries(3);

    expect(await pulledIds()).toEqual(ids.slice(-1));
  });

  it('brings them all if the first reply was lost', async () => {
    const ids = await saveEntries(3);
    await syncOver(losingReplies);

    expect(await pulledIds()).toEqual(ids);
  });
});
