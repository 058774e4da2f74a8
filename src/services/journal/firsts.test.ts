import { journalOf } from '@plumlet/core/family/journals';
import { aMemory } from '@plumlet/core/test/builders';
import { isFirst, SUGGESTED_FIRSTS } from '@plumlet/core/writing/firsts';

import { daysAgo, endPregnancyOn, expectBean } from '../../../e2e/support/loss';
import { sharedServer } from '../../../server/test/testServer';
import { addChildren } from '../family/children';
import { readJournals } from '../store/journals';
import { TestPhone } from '../test/TestPhone';
import { readFirsts } from './firsts';

const server = sharedServer();
const aPhone = () => new TestPhone(server.url).startGarden();

async function firstsOn({ account: { database } }, childId?) {
  const journals = await readJournals(database);
  const firsts = await readFirsts(database, journals, journalOf(journals, childId), { limit: 100 });
  return firsts.map(({ data }) => data.title);
}

it('lists marked memories in the order that they happened', async () => {
  const phone = await aPhone();
  await phone.save('memory', aMemory({ title: 'The sea', first: true, occurredAt: daysAgo(1) }));
  await phone.save('memory', aMemory({ title: 'Carrot', first: true, occurredAt: daysAgo(2) }));
  await phone.save('memory', aMemory({ title: 'A nap' }));

  expect(await firstsOn(phone)).toEqual(['Carrot', 'The sea']);
});

it('takes the same titles for firsts as the editor does', async () => {
  const phone = await aPhone();
  const typed = [' FIRST  steps! 👣', 'First steps 2', 'First bathroom', 'At first', ''];
  const titles = [...SUGGESTED_FIRSTS, ...typed];
  for (const title of titles) await phone.save('memory', aMemory({ title }));

  expect((await firstsOn(phone)).sort()).toEqual(
    titles.filter((title) => isFirst({ title })).sort(),
  );
});

it('drops a suggestion’s title once it is unmarked', async () => {
  const phone = await aPhone();
  const id = await phone.save('memory', aMemory({ title: 'First bath' }));

  await phone.account.records.update('memory', id, { first: false });

  expect(await firstsOn(phone)).toEqual([]);
});

it('keeps siblings’ firsts apart', async () => {
  const phone = await aPhone();
  await phone.save('memory', aMemory({ title: 'First bath' }));
  const otto = await addChildren(phone.account, {
    stage: 'baby',
    date: '2024-01-05',
    names: ['Otto'],
  });
  await phone.save('memory', aMemory({ title: 'First word', childIds: [otto] }));

  expect([await firstsOn(phone), await firstsOn(phone, otto)]).toEqual([
    ['First bath'],
    ['First word'],
  ]);
});

it('leaves out those of a pregnancy that ended', async () => {
  const phone = await expectBean(new TestPhone(server.url));
  await phone.save('memory', aMemory({ title: 'First kick', occurredAt: daysAgo(100) }));

  await endPregnancyOn(phone);

  expect(await firstsOn(phone)).toEqual([]);
});
