import { randomUUID } from 'node:crypto';

import { pagesOf, textOn } from '@plumlet/core/book/test/reading';
import { someLines } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { readBookInput } from '../book/journal';
import { decideOnCameAlong } from '../family/cameAlong';
import { endPartnership } from '../family/changeFamily';
import { Draft } from '../store/Draft';
import { linesDraftName } from '../store/linesDrafts';
import { aSyncedMemory, edit, sync } from '../sync/test/restoreSteps';
import { TestPhone } from '../test/TestPhone';
import { readAddedLines } from './addedLines';
import { NO_FILTERS, searchStories } from './search';

const server = sharedServer();

let sam, robin, memoryId;
beforeEach(async () => {
  sam = await new TestPhone(server.url).startGarden();
  memoryId = await aSyncedMemory(sam);
  robin = await sam.addPartner('Robin');
});

const addLines = (phone, text) => phone.save('addedLines', someLines(memoryId, { text }));
const rewrite = (phone, id, text) => phone.account.records.update('addedLines', id, { text });

const linesOn = async ({ account }) =>
  (await readAddedLines(account.database, [memoryId])).map(({ data }) => data.text);

const privateTextsOn = async (phone) =>
  (await phone.all('memory')).filter((memory) => memory.private).map(({ text }) => text);

async function search({ account }, word) {
  const found = await searchStories(
    account.database,
    { ...NO_FILTERS, terms: [word] },
    { limit: 9 },
  );
  return found.map(({ id }) => id);
}

describe('lines that have reached the memory’s author', () => {
  let id;
  beforeEach(async () => {
    await search(sam, 'anything');
    id = await addLines(robin, 'A heron watched');
    await sync(robin, sam);
  });

  it('find the memory', async () => {
    expect(await search(sam, 'heron')).toEqual([memoryId]);
  });

  it('stop finding it once they are removed', async () => {
    await search(sam, 'heron');

    await robin.account.records.save({ kind: 'addedLines', id, data: null });
    await sync(robin, sam);

    expect(await search(sam, 'heron')).toEqual([]);
  });

  it('find nothing for their writer once the memory is private', async () => {
    await edit(sam, memoryId, { private: true });
    await sync(sam, robin);

    expect(await search(robin, 'heron')).toEqual([]);
  });

  it('are in the book under their writer’s name', async () => {
    expect(textOn(pagesOf(await readBookInput(sam.account)))).toContain('A heron watched ROBIN');
  });

  it('come back when their writer returns and shares what came along', async () => {
    await endPartnership(robin.account);
    await robin.join(sam);

    await decideOnCameAlong(robin.account, { isShared: true });
    await sync(robin, sam);

    expect(await linesOn(sam)).toEqual(['A heron watched']);
  });
});

it.each([
  ['left', () => endPartnership(robin.account)],
  [
    'deleted their account',
    () => robin.account.api.delete('/account', { data: robin.credentials }),
  ],
])('keeps unsent lines from the next partner once the memory’s author has %s', async (_, leave) => {
  const robinsMemoryId = await aSyncedMemory(robin);
  const tablet = await sam.anotherPhone();
  await tablet.save('addedLines', someLines(robinsMemoryId));
  await leave();
  const kim = await sam.addPartner('Kim');

  await sync(tablet, kim);

  expect(await kim.all('addedLines')).toEqual([]);
});

describe('one parent’s two phones, apart', () => {
  it('both add their lines', async () => {
    const tablet = await robin.anotherPhone();
    await addLines(robin, 'From the phone');
    await addLines(tablet, 'From the tablet');

    await sync(robin, tablet, sam);

    expect((await linesOn(sam)).sort()).toEqual(['From the phone', 'From the tablet']);
  });

  it('keep the words of both edits', async () => {
    const id = await addLines(robin, 'At first');
    await robin.sync();
    const tablet = await robin.anotherPhone();
    await rewrite(robin, id, 'From the phone');
    await rewrite(tablet, id, 'From the tablet');

    await sync(robin, tablet, robin);

    const kept = [...(await linesOn(robin)), ...(await privateTextsOn(robin))];
    expect(kept.sort()).toEqual(['From the phone', 'From the tablet']);
  });
});

describe('unsaved lines', () => {
  const keptId = randomUUID();

  async function typeLines(text) {
    const draft = await Draft.open(robin.account.database, linesDraftName(memoryId));
    const values = { ...someLines(memoryId, { text }), id: null, keptId };
    await draft.keep({ base: null, values, mediaIds: [] });
  }

  it.each([
    ['the memory turns private', () => edit(sam, memoryId, { private: true })],
    ['their writer is removed', () => endPartnership(sam.account)],
  ])('become a private memory when %s', async (_, withdraw) => {
    await typeLines('I held');

    await withdraw();
    await sync(sam, robin);

    expect(await privateTextsOn(robin)).toEqual(['I held']);
  });

  it('stay one private memory while typing goes on', async () => {
    await typeLines('I held');
    await edit(sam, memoryId, { private: true });
    await sync(sam, robin);

    await typeLines('I held the towel');
    await robin.sync();

    expect(await privateTextsOn(robin)).toEqual(['I held the towel']);
  });
});
