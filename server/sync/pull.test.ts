import { aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { aChange, anEdit } from '../test/Caller';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

const many = (count, make) => Array.from({ length: count }, make);

it('gives the partner a shared memory with its author and space', async () => {
  const { owner, partner } = await server.aFamily();

  const memory = await owner.write('memory', aMemory());

  expect(await partner.sees('memory')).toEqual([
    { ...memory, space: 'shared', authorId: owner.id },
  ]);
});

it('gives a stranger nothing', async () => {
  const [owner, stranger] = [await server.anOwner(), await server.anOwner()];
  const { cursor } = await owner.pull();
  await owner.write('memory', aMemory());

  const { changes } = await stranger.pull(cursor);

  expect(changes).toEqual([]);
});

it('gives only what changed since the cursor', async () => {
  const owner = await server.anOwner();
  await owner.write('memory', aMemory());
  const { cursor } = await owner.pull();
  const newer = await owner.write('memory', aMemory({ private: true }));

  const { changes } = await owner.pull(cursor);

  expect(changes.map(({ id }) => id)).toEqual([newer.id]);
});

it('splits long letters over pages of a bounded size', async () => {
  const owner = await server.anOwner();
  await owner.push(...many(60, () => aChange('memory', aMemory({ text: 'a'.repeat(100_000) }))));

  const first = await owner.pull();
  const second = await owner.pull(first.cursor);

  expect(first.hasMore).toBe(true);
  expect(first.changes.length + second.changes.length).toBe(60);
});

it('gives no more rows than were asked for', async () => {
  const owner = await server.anOwner();
  await owner.push(...many(3, () => aChange('careEntry', aCareEntry())));

  const { body } = await owner.get('/sync/pull?limit=2');

  expect(body).toMatchObject({ changes: { length: 2 }, hasMore: true });
});

it('skips no row while both parents write at once', async () => {
  const { owner, partner } = await server.aFamily();
  const seen = new Set();
  let cursor = '';
  const pullOnce = async () => {
    const page = await owner.pull(cursor);
    page.changes.forEach(({ id }) => seen.add(id));
    cursor = page.cursor;
  };

  const writes = many(60, (_, n) => (n % 2 ? owner : partner).write('careEntry', aCareEntry()));
  for (let round = 0; round < 20; round++) await pullOnce();
  await Promise.all(writes);
  await pullOnce();

  expect(seen.size).toBe(60);
});

describe('a pull that names the sync which pushed', () => {
  const syncId = crypto.randomUUID();
  let owner, partner, cursor, entry, last;
  beforeEach(async () => {
    ({ owner, partner } = await server.aFamily());
    ({ cursor } = await owner.pull());
    [entry, last] = many(2, () => aChange('careEntry', aCareEntry()));
  });

  const push = (...changes) => owner.post('/sync/push', { changes: [...changes, last], syncId });
  const pull = async (since) =>
    (await owner.get(`/sync/pull?since=${since}&syncId=${syncId}`)).body;
  const pulledIds = async (since = cursor) => (await pull(since)).changes.map(({ id }) => id);

  it('leaves out its new records, but not what the partner wrote meanwhile', async () => {
    const theirs = await partner.write('careEntry', aCareEntry());
    await push(entry);

    expect(await pulledIds()).toEqual([theirs.id, last.id]);
  });

  it('moves the cursor past them', async () => {
    await push(entry);

    expect((await owner.pull((await pull(cursor)).cursor)).changes).toEqual([]);
  });

  it('has one that the partner has edited since', async () => {
    await push(entry);
    await partner.push(anEdit(entry, { note: 'Theirs' }), anEdit(last, { note: 'Theirs' }));

    expect(await pulledIds()).toContain(entry.id);
  });

  it('has one that the partner pushed under the same id', async () => {
    await partner.post('/sync/push', { changes: [entry], syncId });
    await push();

    expect(await pulledIds()).toContain(entry.id);
  });

  it('has one that the server amended', async () => {
    await push({ ...entry, data: aCareEntry({ note: 'No\0' }) });

    expect(await pulledIds()).toContain(entry.id);
  });

  it('has one whose author the phone doesn’t know', async () => {
    await push({ ...entry, firstAuthorId: partner.id });

    expect(await pulledIds()).toContain(entry.id);
  });

  it('has them all for a phone that hasn’t pulled this family before', async () => {
    await push(entry);

    expect(await pulledIds('')).toContain(entry.id);
  });

  it('has them all after a restore', async () => {
    await push(entry);
    const ofAnotherEpoch = crypto.randomUUID() + cursor.slice(36);

    expect(await pulledIds(ofAnotherEpoch)).toContain(entry.id);
  });
});

it('refuses a cursor that it didn’t write', async () => {
  const owner = await server.anOwner();

  expect((await owner.get('/sync/pull?since=yesterday')).status).toBe(400);
});
