import { randomUUID } from 'node:crypto';

import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../test/testServer';
import { jsonIn, namesIn, unzip } from './test/unzip';

const server = sharedServer();
const ben = randomUUID();
let files;

beforeAll(async () => {
  const owner = await server.anOwner();
  await owner.write('child', { name: 'Ada', birthDate: '2025-03-14' }, { id: 'child' });
  await owner.write('child', { name: 'Ben', birthDate: '2026-12-20' }, { id: ben });
  await owner.write(
    'memory',
    aMemory({ childIds: ['child', ben], occurredAt: '2026-12-24T18:00:00+01:00' }),
  );
  files = await unzip((await owner.get('/export')).body);
});

it('lists the children', () => {
  expect(
    jsonIn(files, 'child')
      .map(({ data }) => data.name)
      .sort(),
  ).toEqual(['Ada', 'Ben']);
});

it.each([
  ['ada', '21 months old'],
  ['ben', '4 days old'],
])('shows a memory of both in %s’s chapter, at %s', (name, age) => {
  const page = namesIn(files, 'chapters').find((path) => path.includes(name));

  expect(String(files[page])).toContain(age);
});
