import { aCareEntry, aMemory, FIRST_JOURNAL } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { readFoldedTimeline } from './foldedTimeline';
import { readLately } from './lately';

const server = sharedServer();
const DIAPER = { kind: 'diaper', diaper: 'wet', feedType: null, ml: null };

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

const read = (page) =>
  readFoldedTimeline(phone.account.database, FIRST_JOURNAL, {
    direction: 'earlier',
    limit: 50,
    ...page,
  });
const careAt = (day, time, fields) =>
  phone.save('careEntry', aCareEntry({ start: `${day}T${time}:00+01:00`, ...fields }));
const memoryAt = (day, time) =>
  phone.save('memory', aMemory({ occurredAt: `${day}T${time}:00+01:00` }));

it('gives a day’s care one place on a page, however many entries it has', async () => {
  for (const time of ['00:00', '09:00', '23:59']) await careAt('2026-03-23', time);
  await careAt('2026-03-23', '12:00', DIAPER);
  const id = await memoryAt('2026-03-22', '10:00');

  expect(await read({ limit: 2 })).toMatchObject([
    { kind: 'careDay', careKinds: ['feed', 'diaper'], onlyEntry: undefined },
    { id },
  ]);
});

it('carries a day’s only entry', async () => {
  const id = await careAt('2026-03-23', '09:00');

  expect(await read()).toMatchObject([{ onlyEntry: { id } }]);
});

it('keeps a memory in Lately through days of logging', async () => {
  await memoryAt('2026-03-20', '10:00');
  for (const day of [21, 22, 23, 24]) await careAt(`2026-03-${day}`, '09:00');

  const lately = await readLately(phone.account.database, [FIRST_JOURNAL], FIRST_JOURNAL);

  expect(lately.map(({ kind }) => kind)).toEqual(['memory', 'careDay', 'careDay', 'careDay']);
});

describe('over days of care, memories and measurements', () => {
  const ITEMS_A_DAY = 4;
  beforeEach(async () => {
    for (const day of ['2026-03-22', '2026-03-23', '2026-05-01']) {
      await phone.save('growthEntry', { date: day, weightG: 3600 });
      for (const time of ['00:00', '23:59']) {
        await careAt(day, time);
        await memoryAt(day, '00:00');
      }
    }
  });

  async function readOn(page) {
    const items = await read(page);
    if (items.length < page.limit) return items;
    return [...items, ...(await readOn({ ...page, after: items.at(-1) }))];
  }

  it.each([1, 3])('pages of %d neither skip nor repeat an item', async (limit) => {
    const paged = await readOn({ limit });

    expect(paged).toHaveLength(3 * ITEMS_A_DAY);
    expect(paged).toEqual(await read());
  });

  it.each([1, 3])('pages of %d on both sides of a jump make up the whole', async (limit) => {
    const jump = { limit, lastDay: '2026-03-22' };

    const later = await readOn({ ...jump, direction: 'later' });

    expect([...later.reverse(), ...(await readOn(jump))]).toEqual(await read());
  });
});
