import { randomUUID } from 'node:crypto';

import { aBirthStory, aCareEntry, aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { aChange, anEdit, at } from '../test/Caller';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

it.each([
  ['a cycle day', 'cycleDay', aCycleDay(), { id: 'cycleDay:2025-05-01' }],
  ['a weight', 'weightEntry', { date: '2026-01-05', kg: 68 }, {}],
  ['a private memory', 'memory', aMemory({ private: true }), {}],
  ['a private care entry', 'careEntry', aCareEntry({ private: true }), {}],
  ['a memory deleted before it was sent', 'memory', null, {}],
])('gives the partner no trace of %s', async (_, kind, data, fields) => {
  await owner.write(kind, data, fields);

  expect((await partner.pull()).changes).toEqual([]);
});

describe('a memory turned private', () => {
  let memory, turnedPrivate;
  beforeEach(async () => {
    memory = await owner.write('memory', aMemory());
    turnedPrivate = anEdit(memory, { private: true }, at(1));
  });

  it('reaches the partner as a tombstone', async () => {
    await owner.push(turnedPrivate);

    expect((await partner.pull()).changes).toMatchObject([{ id: memory.id, data: null }]);
  });

  it('reaches its author’s other phones in the personal space', async () => {
    await owner.push(turnedPrivate);

    expect(await owner.sees('memory')).toMatchObject([{ id: memory.id, space: 'personal' }]);
  });

  it('isn’t shared again by a later edit from a stale base', async () => {
    await owner.push(turnedPrivate);

    await owner.push(anEdit(memory, { title: 'From the tablet' }, at(2)));

    expect(await partner.sees('memory')).toEqual([]);
  });

  it('turns private even when that later edit reached the server first', async () => {
    await owner.push(anEdit(memory, { title: 'From the tablet' }, at(2)));

    await owner.push(turnedPrivate);

    expect(await partner.sees('memory')).toEqual([]);
  });

  it('can be shared again on purpose', async () => {
    await owner.push(turnedPrivate);

    await owner.push(anEdit(turnedPrivate, { private: false }, at(2)));

    expect(await partner.sees('memory')).toHaveLength(1);
  });
});

it('doesn’t let the partner’s edit bring back a care entry that turned private', async () => {
  const entry = await owner.write('careEntry', aCareEntry());
  await owner.push(anEdit(entry, { private: true }, at(1)));

  const [result] = await partner.push(anEdit(entry, { ml: 90 }, at(2)));

  expect(result).toMatchObject({ status: 'stale', current: { data: null } });
});

it('doesn’t let one parent make the other’s care entry private', async () => {
  const entry = await owner.write('careEntry', aCareEntry());

  const [result] = await partner.push(anEdit(entry, { private: true }));

  expect(result).toMatchObject({ status: 'rejected', code: 'not_author' });
});

describe('a change written in a former family', () => {
  const familyId = randomUUID();

  it('is stored as private', async () => {
    await owner.write('memory', aMemory(), { familyId });

    expect(await owner.sees('memory')).toMatchObject([
      { space: 'personal', data: { private: true } },
    ]);
  });

  it('becomes a private memory when it is a birth story', async () => {
    await owner.write('birthStory', aBirthStory({ text: 'At dawn' }), { familyId });

    expect(await owner.sees('memory')).toMatchObject([
      { space: 'personal', data: { text: 'At dawn' } },
    ]);
  });

  it('leaves the present family’s name for the baby alone', async () => {
    await partner.write('child', { name: 'Juno' }, { id: 'child' });

    await owner.write('child', { name: 'Otto' }, { id: 'child', familyId, updatedAt: at(1) });

    expect(await partner.sees('child')).toMatchObject([{ data: { name: 'Juno' } }]);
  });
});

it('doesn’t share words added in private by an edit that never saw them', async () => {
  const memory = await owner.write('memory', aMemory({ private: true }));
  await owner.push(anEdit(memory, { text: 'For my eyes only' }, at(1)));

  await owner.push(anEdit(memory, { private: false }, at(2)));

  expect(await partner.sees('memory')).toEqual([]);
});

it('takes no memory in the other parent’s name on a server that was never restored', async () => {
  const fields = { resentFrom: 'shared', firstAuthorId: owner.id };

  await partner.push(aChange('memory', aMemory(), fields));

  expect(await owner.sees('memory')).toEqual([]);
});

describe('a memory’s photo that is also in the birth story', () => {
  let memory, mediaIds;
  beforeEach(async () => {
    mediaIds = [await owner.uploadPhoto()];
    memory = await owner.write('memory', aMemory({ mediaIds }));
  });

  it('turns private with the memory if the partner had put it there', async () => {
    await partner.write('birthStory', aBirthStory({ mediaIds }));

    await owner.push(anEdit(memory, { private: true }));

    expect((await partner.get(`/media/${mediaIds[0]}`)).status).toBe(404);
  });

  it('leaves the partner’s story when the memory is deleted for good in one push', async () => {
    await partner.write('birthStory', aBirthStory({ mediaIds }));

    await owner.push(anEdit(memory, null));

    expect((await partner.get(`/media/${mediaIds[0]}`)).status).toBe(404);
  });

  it('stays in the story if its owner had put it there', async () => {
    await owner.write('birthStory', aBirthStory({ mediaIds }));

    await owner.push(anEdit(memory, { private: true }));

    expect((await partner.get(`/media/${mediaIds[0]}`)).status).toBe(200);
  });
});
