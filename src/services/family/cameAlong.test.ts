import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { countCameAlong, decideOnCameAlong } from './cameAlong';

const server = sharedServer();

let owner, joiner, sharedId;
beforeEach(async () => {
  owner = await new TestPhone(server.url).startGarden();
  joiner = await new TestPhone(server.url).startGarden();
  await joiner.save('growthEntry', { date: '2026-04-14', weightG: 4400 });
  sharedId = await joiner.save('memory', aMemory({ text: 'For the family' }));
  await joiner.save('memory', aMemory({ text: 'For me', private: true }));
  await joiner.save('chapterDetails', { opening: 'Nobody slept.' }, 'chapter:month-1');
  await joiner.join(owner);
});

async function shareAll() {
  await decideOnCameAlong(joiner.account, { isShared: true });
  await joiner.sync();
  await owner.sync();
}

it('shares the growth that came along', async () => {
  await shareAll();

  expect(await owner.all('growthEntry')).toMatchObject([{ weightG: 4400 }]);
});

it('shares no memory that was private already', async () => {
  await shareAll();

  expect(await owner.all('memory')).toMatchObject([{ text: 'For the family' }]);
});

it('shares no memory that was since shared and made private again', async () => {
  for (const isPrivate of [false, true])
    await joiner.account.records.update('memory', sharedId, { private: isPrivate });

  await shareAll();

  expect(await owner.all('memory')).toEqual([]);
});

it('stops offering what the parent keeps private', async () => {
  await decideOnCameAlong(joiner.account, { isShared: false });

  expect(await countCameAlong(joiner.account.database)).toBe(0);
});

it('keeps the words of the closed garden’s chapters in sight', async () => {
  expect((await joiner.all('memory')).map(({ text }) => text)).toContain('Nobody slept.');
});
