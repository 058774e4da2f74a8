import { aMemory, someLines } from '@plumlet/core/test/builders';

import { jsonIn, namesIn, unzip } from '../export/test/unzip';
import { anEdit } from '../test/Caller';
import { PASSWORD, sharedServer } from '../test/testServer';

const server = sharedServer();

const [MEMORY_WORDS, LINES] = ['Perfectly still', 'I held the towel'];

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

async function twoVoices(author, writer, text = LINES) {
  const memory = await author.write('memory', aMemory({ text: MEMORY_WORDS }));
  return { memory, lines: await writer.write('addedLines', someLines(memory.id, { text })) };
}

const exportOf = async (parent) => unzip((await parent.get('/export')).body);
const allTextOf = async (parent) => Object.values(await exportOf(parent)).join();
const chapterIn = (files) => files[namesIn(files, 'chapters')[0]].toString();
const deleteAccountOf = (parent) => parent.delete('/account', { password: PASSWORD });
const invite = async (user) => user.post('/invites/redeem', (await owner.post('/invites')).body);

it.each([
  ['change', { text: 'Forged' }],
  ['remove', null],
])('doesn’t let the memory’s author %s the other’s lines', async (_, fields) => {
  const { lines } = await twoVoices(owner, partner);

  expect(await owner.push(anEdit(lines, fields))).toMatchObject([{ code: 'not_author' }]);
});

it('exports lines after their memory, as text under their writer’s name', async () => {
  await twoVoices(owner, partner, '<b>Splash</b>');

  expect(chapterIn(await exportOf(owner))).toMatch(
    new RegExp(`${MEMORY_WORDS}.*${partner.displayName} adds.*&lt;b&gt;Splash`, 's'),
  );
});

describe.each([
  ['turns private', (memory) => partner.push(anEdit(memory, { private: true }))],
  ['is deleted', (memory) => partner.push(anEdit(memory, { deletedAt: '2026-03-25T10:00:00Z' }))],
  ['leaves with its author', () => partner.delete('/family/partner')],
  ['goes with its author’s account', () => deleteAccountOf(partner)],
])('when the memory %s', (_, withdraw) => {
  let memory;
  beforeEach(async () => {
    ({ memory } = await twoVoices(partner, owner));
    await withdraw(memory);
  });

  it('keeps the lines in their writer’s export', async () => {
    const files = await exportOf(owner);

    expect(files['added-lines.html'].toString()).toContain(LINES);
    expect(jsonIn(files, 'addedLines')).toMatchObject([{ data: { text: LINES } }]);
  });

  it('exports nothing of the memory with them', async () => {
    expect(await allTextOf(owner)).not.toMatch(new RegExp(`${MEMORY_WORDS}|${memory.id}`));
  });
});

it('leaves the other’s lines out of an export once their memory is deleted', async () => {
  const { memory } = await twoVoices(owner, partner);

  await owner.push(anEdit(memory, null));

  expect(await allTextOf(owner)).not.toContain(LINES);
});

it.each([
  ['is removed', () => owner.delete('/family/partner')],
  ['deletes their account', () => deleteAccountOf(partner)],
])('takes a partner’s lines from the family when the partner %s', async (_, part) => {
  await twoVoices(owner, partner);

  await part();

  expect(await owner.sees('addedLines')).toEqual([]);
});

it.each([
  ['removes them', () => owner.delete('/family/partner')],
  ['deletes the garden', () => deleteAccountOf(owner)],
])('leaves a partner their lines, once, when the owner %s', async (_, part) => {
  await twoVoices(owner, partner);

  await part();

  const { changes } = await partner.pull();
  expect(changes.filter(({ data }) => data?.text === LINES)).toMatchObject([
    { kind: 'addedLines', space: 'personal' },
  ]);
});

describe('the owner’s lines on a former partner’s memory', () => {
  beforeEach(async () => {
    await twoVoices(partner, owner);
    await partner.delete('/family/partner');
  });

  it('become the owner’s alone when a new partner joins', async () => {
    await invite(await server.aUser());

    expect(await owner.sees('addedLines')).toMatchObject([{ space: 'personal' }]);
  });

  it('are still there for that partner when they return', async () => {
    await invite(partner);

    expect(await partner.sees('addedLines')).toHaveLength(1);
  });
});
