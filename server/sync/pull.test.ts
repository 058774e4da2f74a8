import { aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { aChange } from '../test/Caller';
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

it('refuses a cursor that it didn’t write', async () => {
  const owner = await server.anOwner();

  expect((await owner.get('/sync/pull?since=yesterday')).status).toBe(400);
});
