import { aMemory } from '@plumlet/core/test/builders';

import { anEdit, at, Caller } from '../test/Caller';
import { jobsDone } from '../test/jobsDone';
import { PASSWORD, testServer } from '../test/testServer';

const server = testServer();

const collect = async (phone, timeZone = 'Europe/Berlin') =>
  (await phone.post('/notifications/collect', { timeZone })).body.messages;

async function anotherPhoneOf({ email }) {
  const { body } = await server.signedOut().post('/auth/login', { email, password: PASSWORD });
  return new Caller(server.url, body);
}

async function writeSpecial(author) {
  const memory = await author.write('memory', aMemory({ special: true }));
  await jobsDone(server);
  return memory;
}

async function aListeningFamily() {
  const family = await server.aFamily();
  await collect(family.partner);
  return family;
}

it('hands a phone its message', async () => {
  const { owner, partner } = await aListeningFamily();

  const { id } = await writeSpecial(owner);

  expect(await collect(partner)).toEqual([{ memoryIds: [id] }]);
});

it('doesn’t hand it over again once the phone says that it has it', async () => {
  const { owner, partner } = await aListeningFamily();
  await writeSpecial(owner);
  const first = await partner.post('/notifications/collect', { receivedIds: [] });

  const second = await partner.post('/notifications/collect', { receivedIds: first.body.ids });

  expect(second.body.messages).toEqual([]);
});

it('doesn’t hand it twice to a format 1 app', async () => {
  const { owner, partner } = await aListeningFamily();
  await writeSpecial(owner);

  await collect(partner);

  expect(await collect(partner)).toEqual([]);
});

it('tells each of the partner’s phones', async () => {
  const { owner, partner } = await aListeningFamily();
  const tablet = await anotherPhoneOf(partner);
  await collect(tablet);
  const { id } = await writeSpecial(owner);

  await collect(partner);

  expect(await collect(tablet)).toEqual([{ memoryIds: [id] }]);
});

it('tells a new phone nothing from before it signed in', async () => {
  const { owner, partner } = await aListeningFamily();
  await writeSpecial(owner);

  expect(await collect(await anotherPhoneOf(partner))).toEqual([]);
});

it.each([
  ['turns private', { private: true }],
  ['is deleted', { deletedAt: '2026-03-24T10:00:00+01:00' }],
])('withdraws the message when the memory %s before collection', async (_, fields) => {
  const { owner, partner } = await aListeningFamily();
  const memory = await writeSpecial(owner);

  await owner.push(anEdit(memory, fields));

  expect(await collect(partner)).toEqual([]);
});

it('folds several days’ messages into one', async () => {
  const { owner, partner } = await aListeningFamily();
  const memoryIds = [];

  while (memoryIds.length < 4) {
    memoryIds.push((await writeSpecial(owner)).id);
    await server.dependencies.pool.query(
      `UPDATE special_moments SET sent_at = sent_at - interval '1 day'`,
    );
  }

  expect(await collect(partner)).toEqual([{ memoryIds }]);
});

it('keeps the last time zone that it knows', async () => {
  const user = await server.aUser();
  await collect(user, 'Asia/Calcutta');

  await collect(user, 'Mars/Olympus');

  const { rows } = await server.dependencies.pool.query(
    'SELECT time_zone FROM users WHERE id = $1',
    [user.id],
  );
  expect(rows).toEqual([{ time_zone: 'Asia/Calcutta' }]);
});

it('tells of a moment that was made private before it was collected, and is shared again', async () => {
  const { owner, partner } = await aListeningFamily();
  const madePrivate = anEdit(await writeSpecial(owner), { private: true });
  await owner.push(madePrivate);
  await collect(partner);

  await owner.push(anEdit(madePrivate, { private: false }, at(2)));
  await jobsDone(server);

  expect(await collect(partner)).toEqual([{ memoryIds: [madePrivate.id] }]);
});
