import { setTimeout } from 'node:timers/promises';

import { aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { restorableServer } from '../../restore/test/restorableServer';
import { Caller } from '../../test/Caller';
import { aJpeg } from '../../test/pictures';
import { WAITS_BY_USER } from './routes';

const server = restorableServer();

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

const askForNews = (caller, query) => caller.get(`/sync/news?${new URLSearchParams(query)}`);

/** Opens a request that has no news yet. `outcome` is the marks that then change, or the refusal. */
async function startWaiting(caller, options) {
  const { body: known } = await askForNews(caller);
  const outcome = askForNews(caller, { ...known, ...options }).then(({ status, body }) =>
    status === 200 ? Object.keys(known).filter((name) => body[name] !== known[name]) : body.code,
  );
  // A request that isn't held by then gets the same answer, but wouldn't show that it is woken.
  await setTimeout(100);
  return { outcome };
}

async function newsOf(caller, change, options) {
  const { outcome } = await startWaiting(caller, options);
  await change();
  return outcome;
}

it('answers at once when something has changed since the last answer', async () => {
  const { body: known } = await askForNews(partner);
  await owner.write('careEntry', aCareEntry());

  expect((await askForNews(partner, known)).body.journal).not.toBe(known.journal);
});

it.each([
  ['an entry', () => owner.write('careEntry', aCareEntry())],
  ['a new name', () => owner.post('/account/name', { displayName: 'Kim' })],
  ['being removed', () => owner.delete('/family/partner')],
])('tells a waiting partner of %s', async (_, change) => {
  expect(await newsOf(partner, change)).toEqual(['journal']);
});

it('tells of a photo that has arrived', async () => {
  const id = crypto.randomUUID();
  await owner.write('memory', aMemory({ mediaIds: [id] }));

  expect(await newsOf(partner, async () => owner.upload(await aJpeg(), { id }))).toEqual(['files']);
});

it('tells of a photo that has arrived, though another is now awaited', async () => {
  const id = crypto.randomUUID();
  await owner.write('memory', aMemory({ mediaIds: [id] }));
  const { body: known } = await askForNews(partner);

  await owner.upload(await aJpeg(), { id });
  await partner.write('memory', aMemory({ mediaIds: [crypto.randomUUID()] }));

  expect((await askForNews(partner)).body.files).not.toBe(known.files);
});

it('tells of a notification', async () => {
  await partner.post('/notifications/collect', {});
  const send = () => server.dependencies.pushGateway.send(partner.id, { memoryIds: ['any'] });

  expect(await newsOf(partner, send)).toEqual(['notifications']);
});

it.each([
  [
    'a private memory',
    () => owner.write('memory', aMemory({ private: true, mediaIds: [crypto.randomUUID()] })),
  ],
  [
    'a former family’s entry',
    () => owner.write('careEntry', aCareEntry()),
    () => owner.delete('/family/partner'),
  ],
])('gives no sign of %s', async (_, change, before = () => {}) => {
  await before();

  expect(await newsOf(partner, change, { seconds: 0.5 })).toEqual([]);
});

it('refuses a waiting phone when its session ends', async () => {
  expect(await newsOf(partner, () => partner.post('/auth/logout', {}))).toBe('signed_out');
});

it('holds no connection of the pool while it waits', async () => {
  const { pool } = server.dependencies;
  const waits = [];
  for (let count = 0; count < pool.options.max; count++) waits.push(startWaiting(partner));
  const outcomes = (await Promise.all(waits)).map(({ outcome }) => outcome);

  await owner.write('careEntry', aCareEntry());

  expect(await Promise.all(outcomes)).toEqual(outcomes.map(() => ['journal']));
});

it('holds only so many requests for one user', async () => {
  const { body: known } = await askForNews(partner);

  const replies = Array.from({ length: WAITS_BY_USER + 1 }, () => askForNews(partner, known));

  expect((await Promise.race(replies)).status).toBe(429);
  await partner.post('/auth/logout', {}).then(() => Promise.all(replies));
});

it('stops counting a request once its phone has hung up', async () => {
  const { body: known } = await askForNews(partner);
  const hangingUp = () =>
    fetch(`${server.url}/sync/news?${new URLSearchParams(known)}`, {
      headers: { authorization: `Bearer ${partner.token}` },
      signal: AbortSignal.timeout(300),
    });
  await Promise.allSettled(Array.from({ length: WAITS_BY_USER }, hangingUp));
  await setTimeout(100);

  expect((await askForNews(partner)).status).toBe(200);
});

it('wakes phones again after losing its connection to the database', async () => {
  await newsOf(partner, () =>
    server.dependencies.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query = 'LISTEN wake_ups'`,
    ),
  );

  expect(await newsOf(partner, () => owner.write('careEntry', aCareEntry()))).toEqual(['journal']);
});

describe('on another instance', () => {
  let other, caller;
  beforeEach(async () => {
    other = await server.anotherInstance();
    caller = new Caller(other.url, partner);
  });

  it('tells of an entry', async () => {
    const news = await newsOf(caller, () => owner.write('careEntry', aCareEntry()));
    await other.stop();

    expect(news).toEqual(['journal']);
  });

  it('answers with no news when that shuts down', async () => {
    expect(await newsOf(caller, other.stop)).toEqual([]);
  });
});
