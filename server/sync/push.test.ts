import { aCareEntry, aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { aChange, anEdit, at } from '../test/Caller';
import { sharedServer } from '../test/testServer';

const server = sharedServer();

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

const statuses = (results) => results.map(({ status }) => status);

describe('stamps', () => {
  it('applies a later write with its stamp unaltered, even from a clock years ahead', async () => {
    const entry = await owner.write('careEntry', aCareEntry());
    const updatedAt = '2040-01-01T00:00:00.123Z';

    await partner.push(anEdit(entry, { ml: 90 }, updatedAt));

    expect(await owner.sees('careEntry')).toMatchObject([{ updatedAt, data: { ml: 90 } }]);
  });

  it.each([
    ['an earlier', at(-1)],
    ['an equal', at(0)],
  ])('answers %s write with its own row', async (_, updatedAt) => {
    const entry = await owner.write('careEntry', aCareEntry({ ml: 120 }));

    const [result] = await partner.push(anEdit(entry, { ml: 90 }, updatedAt));

    expect(result).toMatchObject({ status: 'stale', current: { data: { ml: 120 } } });
  });

  it('doesn’t let an earlier edit revive what was deleted', async () => {
    const entry = await owner.write('careEntry', aCareEntry());
    await owner.push(anEdit(entry, null, at(5)));

    await partner.push(anEdit(entry, { ml: 90 }, at(2)));

    expect(await owner.sees('careEntry')).toEqual([]);
  });
});

describe('a day from the health store', () => {
  const day = (source, updatedAt) =>
    aChange('cycleDay', source && aCycleDay({ source }), { id: 'cycleDay:2025-05-01', updatedAt });

  it('never replaces a typed one', async () => {
    const results = await owner.push(day('manual', at(0)), day('health', at(1)));

    expect(statuses(results)).toEqual(['applied', 'stale']);
  });

  it('never revives a deleted one', async () => {
    await owner.push(day(null, at(0)), day('health', at(1)));

    expect(await owner.sees('cycleDay')).toEqual([]);
  });

  it('gives way to one typed earlier on a phone that was offline', async () => {
    await owner.push(day('health', at(1)), day('manual', at(0)));

    expect(await owner.sees('cycleDay')).toMatchObject([{ data: { source: 'manual' } }]);
  });

  it('gives way to that phone’s correction too', async () => {
    const imported = { ...day('health', at(2)), base: {} };
    const typed = { ...day('manual', at(0)), base: {} };
    const corrected = { ...anEdit(typed, { flow: 'heavy' }, at(1)), base: typed.data };

    await owner.push(imported, typed, corrected);

    expect(await owner.sees('cycleDay')).toMatchObject([{ data: { flow: 'heavy' } }]);
  });

  it('gives way to one typed earlier that is sent again after a restore', async () => {
    const resent = (change) => ({ ...change, resentFrom: 'personal' });

    await owner.push(resent(day('health', at(1))), resent(day('manual', at(0))));

    expect(await owner.sees('cycleDay')).toMatchObject([{ data: { source: 'manual' } }]);
  });
});

describe('a batch', () => {
  const nested = JSON.parse('['.repeat(40) + ']'.repeat(40));

  it.each([
    ['a value out of range', aChange('careEntry', aCareEntry({ ml: 500 }))],
    ['an unknown kind', aChange('constructor', {})],
    [
      'a stamp that is no date',
      aChange('memory', aMemory(), { updatedAt: '2026-13-40T00:00:00Z' }),
    ],
    ['data that is a list', aChange('settings', [], { id: 'settings' })],
    ['data nested too deep', aChange('memory', aMemory({ nested }))],
    ['a record over 1 MB', aChange('memory', aMemory({ extra: 'a'.repeat(1_100_000) }))],
    ['something that is no change at all', null],
  ])('goes on past %s', async (_, bad) => {
    const results = await owner.push(bad, aChange('memory', aMemory()));

    expect(statuses(results)).toEqual(['rejected', 'applied']);
  });

  it('keeps the words around a NUL and half an emoji', async () => {
    await owner.write('memory', aMemory({ text: 'So\0 small \ud83d' }));

    expect(await owner.sees('memory')).toMatchObject([{ data: { text: 'So small \ufffd' } }]);
  });

  it('takes the later of two changes to one id', async () => {
    const entry = aChange('careEntry', aCareEntry());

    await owner.push(entry, anEdit(entry, { ml: 60 }));

    expect(await owner.sees('careEntry')).toMatchObject([{ data: { ml: 60 } }]);
  });

  it('is refused whole past 500 changes', async () => {
    const changes = Array.from({ length: 501 }, () => aChange('careEntry', aCareEntry()));

    expect((await owner.post('/sync/push', { changes })).status).toBe(413);
  });
});

it('stores fields that it doesn’t know', async () => {
  await owner.write('memory', aMemory({ mood: { sleepy: true } }));

  expect(await partner.sees('memory')).toMatchObject([{ data: { mood: { sleepy: true } } }]);
});

it.each([
  ['edit', { text: 'Mine now' }],
  ['delete', null],
])('doesn’t let the partner %s a memory', async (_, fields) => {
  const memory = await owner.write('memory', aMemory());

  const [result] = await partner.push(anEdit(memory, fields));

  expect(result).toMatchObject({ status: 'rejected', code: 'not_author' });
});

it('doesn’t let a care entry take over a memory’s id', async () => {
  const { id } = await owner.write('memory', aMemory());

  const [result] = await partner.push(aChange('careEntry', aCareEntry(), { id, updatedAt: at(1) }));

  expect(result.status).toBe('rejected');
});
