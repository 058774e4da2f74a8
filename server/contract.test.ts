import { aBirthStory, aMemory } from '@plumlet/core/test/builders';

import { aChange, anEdit, at } from './test/Caller';
import { aPicture } from './test/pictures';
import { sharedServer, withSignUps } from './test/testServer';

// These tests call the server as a client other than the app would, with only the required fields.

const server = withSignUps(sharedServer());

const [START, END] = ['2026-03-23T09:00:00+01:00', '2026-03-23T08:10:00.000Z'];

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

const withoutBase = (change) => ({ ...change, baseUpdatedAt: undefined });
const textsOf = async (user) => (await user.sees('memory')).map(({ data }) => data.text).sort();

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'takes a POST with no body that is labelled %s',
  async (type) => {
    const { body } = await owner.call('POST', '/family', undefined, { 'content-type': type });

    expect(body.id).toBe(owner.familyId);
  },
);

it('takes a DELETE with no body that is labelled as JSON', async () => {
  const headers = { 'content-type': 'application/json' };

  const { status } = await owner.call('DELETE', '/family/partner', undefined, headers);

  expect(status).toBe(200);
});

it('applies each kind of log with none of its optional fields', async () => {
  const cycleDay = { date: '2025-05-01', flow: 'light', symptoms: [], source: 'manual' };
  const changes = [
    aChange('careEntry', { kind: 'sleep', start: START }),
    aChange('growthEntry', { date: '2026-03-23', weightG: 3400 }),
    aChange('kickSession', { start: START, end: END, kicks: 10 }),
    aChange('contraction', { start: START, end: END }),
    aChange('weightEntry', { date: '2026-01-05', kg: 68 }),
    aChange('cycleDay', cycleDay, { id: 'cycleDay:2025-05-01' }),
  ];

  const results = await owner.push(...changes);

  expect(results).toEqual(changes.map(({ id }) => ({ id, status: 'applied' })));
});

it.each(['png', 'jpeg'])('shares a %s that a memory lists by its id alone', async (format) => {
  const { id } = await owner.upload(await aPicture(60, 40).toFormat(format).toBuffer());

  await owner.write('memory', aMemory({ mediaIds: [id] }));

  expect((await partner.get(`/media/${id}?size=thumb`)).status).toBe(200);
});

describe('edits that name no base', () => {
  it('replace a memory’s text, and leave no copy', async () => {
    const memory = await owner.write('memory', aMemory());

    await owner.push(withoutBase(anEdit(memory, { text: 'Reworded' })));

    expect(await textsOf(owner)).toEqual(['Reworded']);
  });

  it('share a memory that began as private', async () => {
    const memory = await owner.write('memory', aMemory({ private: true }));

    await owner.push(withoutBase(anEdit(memory, { private: false })));

    expect(await partner.sees('memory')).toHaveLength(1);
  });

  it('don’t share a memory that an edit with a base has turned private', async () => {
    const memory = await owner.write('memory', aMemory());
    await owner.push(anEdit(memory, { private: true }, at(1)));

    await owner.push(withoutBase(anEdit(memory, { text: 'Reworded' }, at(2))));

    expect(await partner.sees('memory')).toEqual([]);
  });

  it('keep both texts when each parent begins the birth story', async () => {
    await partner.write('birthStory', aBirthStory({ text: 'Robin’s telling' }));

    await owner.write('birthStory', aBirthStory({ text: 'Sam’s telling' }), { updatedAt: at(1) });

    expect(await textsOf(partner)).toEqual(['Robin’s telling']);
  });
});

it('lets a later change that names no base empty a field of the other parent’s entry', async () => {
  const entry = await owner.write('careEntry', { kind: 'sleep', start: START, end: END });

  await partner.push(withoutBase(anEdit(entry, { kind: 'diaper', diaper: 'wet', end: null })));

  expect(await owner.sees('careEntry')).toMatchObject([{ data: { kind: 'diaper', end: null } }]);
});

it('lets a later change that names no base put back a value that the other parent changed', async () => {
  const entry = await owner.write('growthEntry', { date: '2026-03-23', weightG: 3400 });
  await partner.push(withoutBase(anEdit(entry, { weightG: 3500 })));

  await owner.push(withoutBase(anEdit(entry, {}, at(2))));

  expect(await partner.sees('growthEntry')).toMatchObject([{ data: { weightG: 3400 } }]);
});

it('takes a change whose base is nonsense', async () => {
  const edit = anEdit(await owner.write('memory', aMemory()), { special: true });

  const [result] = await owner.push({ ...edit, base: { mediaIds: [{ toString: 1 }], photos: 7 } });

  expect(result.status).toBe('applied');
});
