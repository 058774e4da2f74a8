import { cycleDayId } from '@plumlet/core/records/ids';
import {
  aBirthStory,
  aCareEntry,
  aCycleDay,
  aMemory,
  FIRST_JOURNAL,
} from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { readTimeline, readTimelineOnwards, readTypesInUse } from './timeline';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

const read = (page = {}) =>
  readTimeline(phone.account.database, FIRST_JOURNAL, { limit: 50, ...page });
const idsIn = async (page) => (await read(page)).map(({ id }) => id);
const memoryAt = (occurredAt) => phone.save('memory', aMemory({ occurredAt }));

it('merges every kind, newest first, with a measurement at the foot of its day', async () => {
  await phone.save('birthStory', aBirthStory(), 'birthStory');
  await phone.save('growthEntry', { date: '2026-03-23', weightG: 3600 });
  await phone.save('careEntry', aCareEntry({ start: '2026-03-23T02:10:00+01:00' }));
  await memoryAt('2026-03-23T18:05:00+01:00');

  const entries = await read({ types: ['birthStory', 'feed', 'growthEntry', 'moment'] });

  expect(entries.map(({ kind }) => kind)).toEqual([
    'memory',
    'careEntry',
    'growthEntry',
    'birthStory',
  ]);
});

it('never shows a cycle day, a parent’s weight or a deleted memory', async () => {
  await phone.save('cycleDay', aCycleDay(), cycleDayId('2025-05-01'));
  await phone.save('weightEntry', { date: '2025-12-01', kg: 70 });
  await phone.save('memory', aMemory({ deletedAt: '2026-04-01T10:00:00Z' }));

  expect(await read()).toEqual([]);
});

it('neither skips nor repeats entries of the same moment across pages', async () => {
  for (let count = 0; count < 5; count++) await memoryAt('2026-03-23T18:05:00+01:00');

  const first = await read({ limit: 3 });
  const second = await read({ limit: 3, after: first.at(-1) });

  expect([...first, ...second]).toEqual(await read());
});

it('starts from the last minute of a chosen day', async () => {
  const lastMinute = await memoryAt('2026-04-13T23:59:59-08:00');
  await memoryAt('2026-04-14T00:00:00+01:00');

  expect(await idsIn({ lastDay: '2026-04-13' })).toEqual([lastMinute]);
});

it('reads on towards today from the first minute after a chosen day', async () => {
  await memoryAt('2026-04-13T23:59:59-08:00');
  const later = [
    await memoryAt('2026-04-14T00:00:00+01:00'),
    await memoryAt('2026-05-01T08:00:00Z'),
  ];

  const page = await readTimelineOnwards(phone.account.database, FIRST_JOURNAL, {
    limit: 50,
    lastDay: '2026-04-13',
  });

  expect(page.map(({ id }) => id)).toEqual(later);
});

it('keeps to the chosen types', async () => {
  const letter = await phone.save('memory', aMemory({ type: 'letter' }));
  await phone.save('memory', aMemory({ type: 'moment' }));

  expect(await idsIn({ types: ['letter'] })).toEqual([letter]);
});

it('knows which types the journal holds', async () => {
  await phone.save('memory', aMemory({ type: 'letter' }));

  expect(await readTypesInUse(phone.account.database, FIRST_JOURNAL)).toEqual(['letter']);
});
