import { randomUUID } from 'node:crypto';

import { aBirthStory, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { readLookBack } from './lookingBack';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

const memoryOn = (day, fields) =>
  phone.save('memory', aMemory({ occurredAt: `${day}T12:00:00+01:00`, ...fields }));
const withPhoto = () => ({ type: 'photo', mediaIds: [randomUUID()] });

async function shownOn(today) {
  const journal = await phone.journal();
  return (await readLookBack(phone.account, [journal], journal, today))?.id ?? null;
}

it.each([
  ['2026-08-14', '2027-08-14'],
  ['2026-12-01', '2027-01-01'],
  ['2026-08-31', '2026-09-30'],
  ['2024-02-29', '2027-02-28'],
  ['2024-02-29', '2028-02-29'],
])('brings a memory of %s back on %s', async (day, today) => {
  const id = await memoryOn(day);

  expect(await shownOn(today)).toBe(id);
});

it.each([
  ['2026-08-14', '2026-08-14'],
  ['2026-08-14', '2026-07-14'],
  ['2026-08-14', '2027-08-15'],
  ['2026-08-31', '2026-10-30'],
  ['2026-09-30', '2026-10-31'],
  ['2024-02-29', '2028-02-28'],
])('shows nothing for a memory of %s on %s', async (day, today) => {
  await memoryOn(day);

  expect(await shownOn(today)).toBeNull();
});

it('goes by the day where it happened', async () => {
  const id = await phone.save('memory', aMemory({ occurredAt: '2026-08-14T23:30:00-08:00' }));

  expect(await shownOn('2027-08-14')).toBe(id);
});

it('prefers a whole year to a month', async () => {
  const yearAgo = await memoryOn('2025-12-14');
  await memoryOn('2026-11-14', withPhoto());

  expect(await shownOn('2026-12-14')).toBe(yearAgo);
});

it('prefers a photo to words alone', async () => {
  const photo = await memoryOn('2026-08-14', withPhoto());
  await memoryOn('2026-11-14');

  expect(await shownOn('2026-12-14')).toBe(photo);
});

it('passes over one that may not be shown for the next', async () => {
  await memoryOn('2025-12-14', { private: true });
  const shared = await memoryOn('2026-11-14');

  expect(await shownOn('2026-12-14')).toBe(shared);
});

it('never brings the birth story back unasked', async () => {
  await phone.save('birthStory', aBirthStory(), 'birthStory');

  expect(await shownOn('2027-03-14')).toBeNull();
});
