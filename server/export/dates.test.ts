import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../test/testServer';
import { namesIn, unzip } from './test/unzip';

const server = sharedServer();

it.each([
  ['/export', '23 March 2026'],
  ['/export?dateOrder=monthFirst&clock=12h', 'March 23, 2026'],
])('dates a memory in %s as "%s"', async (route, date) => {
  const owner = await server.anOwner();
  await owner.write('memory', aMemory({ occurredAt: '2026-03-23T23:30:00-07:00' }));

  const files = await unzip((await owner.get(route)).body);

  expect(String(files[namesIn(files, 'chapters')[0]])).toContain(date);
});

it('refuses a date order that it doesn’t know', async () => {
  const owner = await server.anOwner();

  expect((await owner.get('/export?dateOrder=yearFirst')).status).toBe(400);
});
