import { setTimeout as sleep } from 'node:timers/promises';

import { aBirthStory, aCareEntry, aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { anOrder, bookFilesOf, PRINT_SHOP } from '../book/test/books';
import { withFollowUps } from '../jobs/followUps';
import { isStored } from '../test/isStored';
import { aListeningLink } from '../test/listeningLinks';
import { PASSWORD, testServer, withSignUps } from '../test/testServer';
import { deleteAccount } from './deleteAccount';
import { deleteByEmail } from './deleteForGood';

const server = withSignUps(testServer({ printShop: PRINT_SHOP }));

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

const query = (sql, values) => server.dependencies.pool.query(sql, values);
const deleteAccountOf = (user, password = PASSWORD) => user.delete('/account', { password });

async function writeWithPhoto(user, kind, build) {
  const photoId = await user.uploadPhoto();
  await user.write(kind, build({ mediaIds: [photoId] }));
  return photoId;
}

async function tablesThatMention({ id, email }) {
  const tables = await query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const mentioning = [];
  for (const { tablename } of [...tables.rows, { tablename: 'graphile_worker._private_jobs' }]) {
    const found = await query(`SELECT FROM ${tablename} t WHERE t::text ~ $1`, [`${id}|${email}`]);
    if (found.rowCount > 0) mentioning.push(tablename);
  }
  return mentioning;
}

it('refuses a wrong password', async () => {
  const { status } = await deleteAccountOf(owner, 'not my password');

  expect(status).toBe(403);
});

it('keeps the user signed in after a wrong password', async () => {
  await deleteAccountOf(owner, 'not my password');

  expect((await owner.pull()).user.id).toBe(owner.id);
});

it('stops someone who keeps guessing the password', async () => {
  for (let guess = 0; guess < 10; guess++) await deleteAccountOf(owner, 'a guess');

  expect((await deleteAccountOf(owner)).status).toBe(429);
});

it.each(['owner', 'partner'])('leaves no row that names the %s', async (role) => {
  const user = { owner, partner }[role];
  await writeWithPhoto(user, 'memory', aMemory);
  await writeWithPhoto(user, 'birthStory', aBirthStory);
  await user.write('cycleDay', aCycleDay(), { id: 'cycleDay:2025-05-01' });
  await anOrder(server, user);
  await aListeningLink(server, user);

  await deleteAccountOf(user);

  expect(await tablesThatMention(user)).toEqual([]);
});

it('removes a photo that their memory lists', async () => {
  const photoId = await writeWithPhoto(owner, 'memory', aMemory);

  await deleteAccountOf(owner);

  expect(await isStored(server, photoId)).toBe(false);
});

it('removes a photo of theirs that nothing lists', async () => {
  const photoId = await owner.uploadPhoto();

  await deleteAccountOf(owner);

  expect(await isStored(server, photoId)).toBe(false);
});

it('removes their book files', async () => {
  await anOrder(server, owner);

  await deleteAccountOf(owner);

  expect(await bookFilesOf(server, owner)).toEqual([]);
});

it('has the job queue remove the files when the server fails after the commit', async () => {
  const photoId = await owner.uploadPhoto();
  const withoutStore = { ...server.dependencies, files: null };
  await withFollowUps(withoutStore, (operation) => deleteAccount(operation, owner.id));

  const erasures = `SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'eraseAccountFiles'`;
  await query(`SELECT graphile_worker.reschedule_jobs(array(${erasures}), run_at => now())`);
  while ((await query(erasures)).rowCount > 0) await sleep(50);

  expect(await isStored(server, photoId)).toBe(false);
});

describe('a phone with no session', () => {
  const askAbout = async ({ id }) => (await server.signedOut().get(`/deleted-accounts/${id}`)).body;
  beforeEach(() => deleteAccountOf(partner));

  it('is told that an account was deleted', async () => {
    expect(await askAbout(partner)).toEqual({ isDeleted: true });
  });

  it('is told that another wasn’t', async () => {
    expect(await askAbout(owner)).toEqual({ isDeleted: false });
  });
});

describe('when the owner deletes', () => {
  it('gives the partner their own memories, and nothing of the owner’s', async () => {
    await owner.write('memory', aMemory());
    await owner.write('careEntry', aCareEntry());
    const photoId = await writeWithPhoto(partner, 'memory', aMemory);

    await deleteAccountOf(owner);

    expect(await partner.pull()).toMatchObject({
      parting: 'closed',
      changes: [{ space: 'personal', data: { mediaIds: [photoId] } }],
    });
  });

  it('keeps the partner’s photos', async () => {
    await owner.write('memory', aMemory());
    await partner.write('careEntry', aCareEntry());
    const photoId = await writeWithPhoto(partner, 'memory', aMemory);

    await deleteAccountOf(owner);

    expect(await isStored(server, photoId)).toBe(true);
  });

  it('gives the partner their own photos from the birth story', async () => {
    const theirs = await partner.uploadPhoto();
    const owners = await writeWithPhoto(owner, 'memory', aMemory);
    await partner.write('birthStory', aBirthStory({ mediaIds: [owners, theirs] }));

    await deleteAccountOf(owner);

    expect(await partner.sees('memory')).toMatchObject([{ data: { mediaIds: [theirs] } }]);
  });
});

describe('when the partner deletes', () => {
  it('removes their memories from the family', async () => {
    await partner.write('memory', aMemory());

    await deleteAccountOf(partner);

    expect(await owner.sees('memory')).toEqual([]);
  });

  it('removes their memories’ photos', async () => {
    const photoId = await writeWithPhoto(partner, 'memory', aMemory);

    await deleteAccountOf(partner);

    expect(await isStored(server, photoId)).toBe(false);
  });

  it('tells the owner’s phone that what stays has no author', async () => {
    const story = await partner.write('birthStory', aBirthStory());
    const { cursor } = await owner.pull();

    await deleteAccountOf(partner);

    expect((await owner.pull(cursor)).changes).toMatchObject([{ ...story, authorId: null }]);
  });

  it('keeps their photos in the birth story, even long after they left', async () => {
    const photoId = await writeWithPhoto(partner, 'birthStory', aBirthStory);
    await partner.delete('/family/partner');

    await deleteAccountOf(partner);

    expect((await owner.get(`/media/${photoId}`)).status).toBe(200);
  });

  it('removes those photos once the owner deletes as well', async () => {
    const photoId = await writeWithPhoto(partner, 'birthStory', aBirthStory);
    await deleteAccountOf(partner);

    await deleteAccountOf(owner);

    expect(await isStored(server, photoId)).toBe(false);
  });
});

describe('at the operator’s command', () => {
  const setConfirmed = (isConfirmed) =>
    query('UPDATE users SET is_email_confirmed = $2 WHERE id = $1', [partner.id, isConfirmed]);

  it('deletes the account of a confirmed address', async () => {
    await setConfirmed(true);

    await deleteByEmail(server.dependencies, partner.email.toUpperCase());

    expect((await query('SELECT FROM users WHERE id = $1', [partner.id])).rowCount).toBe(0);
  });

  it('refuses an unconfirmed address, which may be a stranger’s', async () => {
    await setConfirmed(false);

    await expect(deleteByEmail(server.dependencies, partner.email)).rejects.toThrow('No account');
  });
});
