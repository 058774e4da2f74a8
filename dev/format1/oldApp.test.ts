import { randomUUID } from 'node:crypto';

import { seen } from './test/stored';
import { startStoredServer } from './test/storedServer';

// Apps update later than servers. These tests call today's server as an app of format 1 does.

let server, sam, robin;
beforeEach(async () => {
  server = await startStoredServer();
  [sam, robin] = [await server.signIn('sam'), await server.signIn('robin')];
  sam.format = null;
});
afterEach(() => server.stop());

const dataOf = async (user, kind) =>
  (await user.sees(kind)).filter(({ space }) => space === 'shared').map(({ data }) => data);

function anEditOf(kind, data) {
  const { updatedAt: baseUpdatedAt } = seen.pulls.sam.find(({ id }) => id === kind);
  return {
    kind,
    id: kind,
    data,
    baseUpdatedAt,
    editId: randomUUID(),
    updatedAt: '2030-01-01T00:00:00.000Z',
  };
}

describe('the stored phone’s push', () => {
  let results;
  beforeEach(async () => {
    results = await sam.push(...seen.phone.push);
  });

  it('is applied, and answered under the ids that it sent', () => {
    expect(results).toMatchObject(seen.phone.push.map(({ id }) => ({ id, status: 'applied' })));
  });

  it('renames the child for a partner who has updated', async () => {
    expect(await dataOf(robin, 'child')).toEqual([{ name: 'Juno', birthDate: '2026-03-14' }]);
  });

  it('merges its note with the end that the partner gave the nap', async () => {
    expect(await dataOf(robin, 'careEntry')).toMatchObject([
      { note: 'In the pram', end: '2026-06-04T13:00:00+02:00' },
    ]);
  });

  it('leaves no copy of the words that it knowingly replaced', async () => {
    expect((await sam.sees('memory')).filter(({ data }) => data.keptFromId)).toEqual([]);
  });
});

it('hears of a birth date that an updated partner corrects', async () => {
  const child = (await robin.sees('child')).find(({ id }) => id === 'child');
  const data = { ...child.data, birthDate: '2026-03-15' };
  await robin.push({ ...child, base: child.data, data, updatedAt: '2030-01-01T00:00:00.000Z' });

  const { changes } = await sam.pull(seen.phone.cursor);

  expect(changes).toContainEqual(
    expect.objectContaining({ id: 'birthDate', data: { date: '2026-03-15' } }),
  );
});

it('removes the birth date and leaves the name', async () => {
  await sam.push(anEditOf('birthDate', null));

  expect(await dataOf(robin, 'child')).toEqual([{ name: 'Bean', birthDate: null }]);
});

it('changes the name and the birth date in one save', async () => {
  await sam.push(
    anEditOf('babyName', { name: 'Juno' }),
    anEditOf('birthDate', { date: '2026-03-15' }),
  );

  expect(await dataOf(robin, 'child')).toEqual([{ name: 'Juno', birthDate: '2026-03-15' }]);
});

it('is asked to update when it asks for a PDF', async () => {
  const { body } = await sam.post('/book/builds', { volume: 1, fingerprint: '0'.repeat(64) });

  expect(body.message).toContain('update the app to make a PDF');
});

describe('once an updated partner has added a child', () => {
  beforeEach(() => robin.write('child', { name: 'Ben' }));

  it('is asked to update before it can misread the sibling’s records', async () => {
    const { body } = await sam.get(`/sync/pull?since=${seen.phone.cursor}`);

    expect(body.code).toBe('update_needed');
  });

  it('still backs up its own changes', async () => {
    await sam.push(anEditOf('babyName', { name: 'Juno' }));

    expect(await dataOf(robin, 'child')).toContainEqual({ name: 'Juno', birthDate: '2026-03-14' });
  });
});
