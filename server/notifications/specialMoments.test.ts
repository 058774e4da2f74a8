import { aMemory } from '@plumlet/core/test/builders';

import { RecordingPushGateway } from '../../dev/server/RecordingPushGateway';
import { anEdit, at } from '../test/Caller';
import { jobsDone } from '../test/jobsDone';
import { testServer } from '../test/testServer';
import { sendWaitingMoments } from './sendWaitingMoments';

const pushGateway = new RecordingPushGateway();
const server = testServer({}, { pushGateway, log: { level: 'silent' } });

const writeSpecial = (author, fields) =>
  author.write('memory', aMemory({ special: true, ...fields }));

async function sentTo(user) {
  await jobsDone(server);
  return pushGateway.sentTo(user.id);
}

async function writeSpecialInTurn(author, count) {
  const memories = [];
  while (memories.length < count) {
    memories.push(await writeSpecial(author));
    await jobsDone(server);
  }
  return memories;
}

function sendTomorrowMorning(user) {
  const tomorrowMorning = new Date(new Date().setUTCHours(24 + 9));
  return sendWaitingMoments(server.dependencies, user.id, tomorrowMorning);
}

it('tells the partner of a special memory, with nothing but its id', async () => {
  const { owner, partner } = await server.aFamily();

  const { id } = await writeSpecial(owner);

  expect(await sentTo(partner)).toEqual([{ memoryIds: [id] }]);
});

it('tells the owner of the partner’s', async () => {
  const { owner, partner } = await server.aFamily();

  await writeSpecial(partner);

  expect(await sentTo(owner)).toHaveLength(1);
});

it('doesn’t tell its author', async () => {
  const { partner } = await server.aFamily();

  await writeSpecial(partner);

  expect(await sentTo(partner)).toEqual([]);
});

it.each([
  ['an ordinary', { special: false }],
  ['a private', { private: true }],
  ['a deleted', { deletedAt: '2026-03-24T10:00:00+01:00' }],
])('tells nobody of %s memory', async (_, fields) => {
  const { owner, partner } = await server.aFamily();

  await writeSpecial(owner, fields);

  expect(await sentTo(partner)).toEqual([]);
});

it('tells the partner when a private special memory is shared', async () => {
  const { owner, partner } = await server.aFamily();
  const memory = await writeSpecial(owner, { private: true });

  await owner.push(anEdit(memory, { private: false }));

  expect(await sentTo(partner)).toEqual([{ memoryIds: [memory.id] }]);
});

it('tells of a memory once, even when it is unmarked and marked again', async () => {
  const { owner, partner } = await server.aFamily();
  const [memory] = await writeSpecialInTurn(owner, 1);
  const unmarked = anEdit(memory, { special: false });

  await owner.push(unmarked);
  await owner.push(anEdit(unmarked, { special: true }, at(2)));

  expect(await sentTo(partner)).toHaveLength(1);
});

it('tells nothing to a partner who turned notifications off', async () => {
  const { owner, partner } = await server.aFamily();
  await partner.write('settings', { notifications: false }, { id: 'settings' });

  await writeSpecial(owner);

  expect(await sentTo(partner)).toEqual([]);
});

it('sends three messages for six moments that arrive together', async () => {
  const { owner, partner } = await server.aFamily();

  await Promise.all(Array.from({ length: 6 }, () => writeSpecial(owner)));

  expect(await sentTo(partner)).toHaveLength(3);
});

it('sends the rest as one message the next morning', async () => {
  const { owner, partner } = await server.aFamily();
  const memories = await writeSpecialInTurn(owner, 5);

  await sendTomorrowMorning(partner);

  expect((await sentTo(partner)).slice(3)).toEqual([
    { memoryIds: [memories[3].id, memories[4].id] },
  ]);
});

it('leaves a memory that has turned private out of the batch', async () => {
  const { owner, partner } = await server.aFamily();
  const memories = await writeSpecialInTurn(owner, 5);
  await owner.push(anEdit(memories[3], { private: true }));

  await sendTomorrowMorning(partner);

  expect((await sentTo(partner)).slice(3)).toEqual([{ memoryIds: [memories[4].id] }]);
});

it('shares the memory although its notification fails', async () => {
  const { owner, partner } = await server.aFamily();
  pushGateway.unreachable.add(partner.id);

  await writeSpecialInTurn(owner, 1);

  expect(await partner.sees('memory')).toHaveLength(1);
});

it('drops a message that failed', async () => {
  const { owner, partner } = await server.aFamily();
  pushGateway.unreachable.add(partner.id);
  await writeSpecialInTurn(owner, 1);

  await sendTomorrowMorning(partner);

  expect(await sentTo(partner)).toHaveLength(1);
});
