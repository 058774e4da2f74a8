import { FORMAT_HEADER } from '@plumlet/core/api/formats';
import { aCareEntry, aMemory, FIRST_JOURNAL } from '@plumlet/core/test/builders';

import { purgeAfterDays } from '../../../server/purge/test/purgeAfterDays';
import { testServer } from '../../../server/test/testServer';
import { readTimeline } from '../journal/timeline';
import { onlyOnThisPhone } from '../session/onlyOnThisPhone';
import { answering, losingReplies, offline, onlyFor, TestPhone } from '../test/TestPhone';

const server = testServer();

let phone, tablet;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  tablet = await phone.anotherPhone();
});
afterEach(() => jest.restoreAllMocks());

async function syncBoth() {
  for (const device of [phone, tablet, phone]) await device.sync();
}

async function aMemoryOnBoth(fields) {
  const id = await phone.save('memory', aMemory(fields));
  await syncBoth();
  return id;
}

const edit = (device, id, fields) => device.account.records.update('memory', id, fields);
const textsOn = async (device) => (await device.all('memory')).map(({ text }) => text).sort();
const during = (route, action) =>
  onlyFor(route, async (_request, send) => {
    const reply = await send();
    await action();
    return reply;
  });

it('sends what was saved offline after a restart', async () => {
  await phone.save('memory', aMemory({ text: 'In the tunnel' }));
  await phone.trySync(offline);

  await phone.restart();
  await syncBoth();

  expect(await textsOn(tablet)).toEqual(['In the tunnel']);
});

it.each([400, 408, 429, 503])(
  'keeps the queue when a whole push is answered with %i',
  async (status) => {
    await phone.save('memory', aMemory());

    await phone.trySync(answering(status));
    await syncBoth();

    expect(await tablet.all('memory')).toHaveLength(1);
  },
);

it('splits a batch that is too large', async () => {
  for (const ml of [10, 20, 30]) await phone.save('careEntry', aCareEntry({ ml }));
  const takesOneAtATime = (request, send) =>
    JSON.parse(request.data).changes.length > 1 ? answering(413)(request) : send();

  await phone.trySync(onlyFor('/sync/push', takesOneAtATime));

  expect(await onlyOnThisPhone(phone.account)).toMatchObject({ entries: 0 });
});

it('sends an edit made while the push was in flight', async () => {
  const id = await phone.save('memory', aMemory({ text: 'First' }));
  const editOnce = jest.fn().mockImplementationOnce(() => edit(phone, id, { text: 'Second' }));

  await phone.trySync(during('/sync/push', editOnce));
  await tablet.sync();

  expect(await textsOn(tablet)).toEqual(['Second']);
});

it('doesn’t let a pull overwrite an unsent edit', async () => {
  const id = await aMemoryOnBoth();
  await edit(tablet, id, { text: 'From the tablet' });
  await tablet.sync();

  await phone.trySync(during('/sync/pull', () => edit(phone, id, { text: 'From the phone' })));

  expect(await textsOn(phone)).toEqual(['From the phone']);
});

it('makes no second copy when a reply is lost and the edit goes on', async () => {
  const id = await phone.save('memory', aMemory({ text: 'Half a thought' }));
  await phone.trySync(losingReplies);

  await edit(phone, id, { text: 'A whole thought' });
  await syncBoth();

  expect(await textsOn(tablet)).toEqual(['A whole thought']);
});

it('applies an edit from a phone whose clock is a day behind', async () => {
  const id = await aMemoryOnBoth();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 24 * 60 * 60_000);
  await edit(tablet, id, { text: 'Reworded' });
  jest.restoreAllMocks();

  await syncBoth();

  expect(await textsOn(phone)).toEqual(['Reworded']);
});

it('keeps both texts when two phones edit a memory apart', async () => {
  const id = await aMemoryOnBoth();
  await edit(phone, id, { text: 'From the phone' });
  await edit(tablet, id, { text: 'From the tablet' });

  await syncBoth();

  expect(await textsOn(phone)).toEqual(['From the phone', 'From the tablet']);
});

it('keeps both texts when a sync arrives under an open editor', async () => {
  const id = await aMemoryOnBoth();
  const opened = await phone.account.records.get('memory', id);
  await edit(tablet, id, { text: 'From the tablet' });
  await syncBoth();

  const data = { ...opened.data, text: 'From the editor' };
  await phone.account.records.save({ kind: 'memory', id, data, base: opened.data });
  await phone.sync();

  expect(await textsOn(phone)).toEqual(['From the editor', 'From the tablet']);
});

it('keeps a memory that turned private on its author’s other phone', async () => {
  const id = await aMemoryOnBoth();

  await edit(phone, id, { private: true });
  await syncBoth();

  expect(await tablet.account.records.get('memory', id)).toMatchObject({ space: 'personal' });
});

it('sends back untouched the fields that a newer app wrote', async () => {
  const id = await aMemoryOnBoth({ mood: 'sleepy' });

  await tablet.save('memory', aMemory({ text: 'Reworded' }), id);
  await syncBoth();

  expect(await phone.all('memory')).toMatchObject([{ text: 'Reworded', mood: 'sleepy' }]);
});

it('keeps a kind that only a newer app knows', async () => {
  const id = await phone.save('memory', aMemory());
  await phone.sync();
  await server.dependencies.pool.query(`UPDATE records SET kind = 'video' WHERE id = $1`, [id]);

  await tablet.sync();

  expect(await tablet.all('video')).toHaveLength(1);
});

describe('an item that the server rejects', () => {
  const tooDeep = JSON.parse('['.repeat(40) + ']'.repeat(40));

  it('stays on the phone with its reason', async () => {
    const id = await aMemoryOnBoth({ tooDeep });

    const { rejection } = await phone.account.records.get('memory', id);

    expect(rejection).toBe('This is nested over 16 deep');
  });

  it('is sent again once it is edited', async () => {
    const id = await aMemoryOnBoth({ tooDeep });

    await edit(phone, id, { tooDeep: null });
    await syncBoth();

    expect(await tablet.all('memory')).toHaveLength(1);
  });
});

it('keeps the other phone’s words when an open editor shows a version with the same stamp', async () => {
  const id = await aMemoryOnBoth();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 86_400_000);
  await edit(phone, id, { text: 'From the phone' });
  await edit(tablet, id, { text: 'From the tablet' });
  const opened = await tablet.account.records.get('memory', id);
  await syncBoth();

  const data = { ...opened.data, text: 'From the tablet, again' };
  await tablet.account.records.save({ kind: 'memory', id, data, base: opened.data });
  await syncBoth();

  expect(await textsOn(phone)).toContain('From the phone');
});

it('uploads a photo again when an offline edit brings back a memory that was purged', async () => {
  const id = await aMemoryOnBoth({ mediaIds: [(await phone.addPhoto()).id] });
  await edit(tablet, id, { deletedAt: new Date().toISOString() });
  await tablet.sync();
  await purgeAfterDays(server, 30);

  await edit(phone, id, { text: 'Still wanted' });
  await phone.sync();

  expect((await phone.anotherPhone()).mediaFiles()).toHaveLength(1);
});

it('never shares a memory that turned private before it was sent', async () => {
  const partner = await phone.addPartner();
  await edit(phone, await phone.save('memory', aMemory()), { private: true });

  await phone.trySync(losingReplies);
  await partner.sync();

  expect(await partner.all('memory')).toEqual([]);
});

it('lists records that it pulled before an update taught it their kind', async () => {
  await aMemoryOnBoth();
  await tablet.account.database.query('UPDATE records SET is_indexed = false, entry_type = NULL');

  await tablet.restart();

  expect(await readTimeline(tablet.account.database, FIRST_JOURNAL, { limit: 9 })).toHaveLength(1);
});

describe('an app that is too old for the server', () => {
  beforeEach(async () => {
    await phone.save('memory', aMemory());
    await phone.trySync((request, send) => {
      request.headers.set(FORMAT_HEADER, 0);
      return send();
    });
  });

  it('learns that it must update', () => {
    expect(phone.account.sync.recordsFailure.get()).toMatchObject({ kind: 'outdated' });
  });

  it('sends what it kept once it has', async () => {
    await syncBoth();

    expect(await tablet.all('memory')).toHaveLength(1);
  });
});

it('leaves a memory shared that was edited, deleted and brought back while offline', async () => {
  const id = await aMemoryOnBoth();
  for (const fields of [
    { text: 'Reworded' },
    { deletedAt: '2026-03-24T10:00:00Z' },
    { deletedAt: null },
  ])
    await edit(phone, id, fields);

  await syncBoth();

  expect(await tablet.account.records.get('memory', id)).toMatchObject({ space: 'shared' });
});

it('never shares an edit of a memory that turned private before the edit was sent', async () => {
  const partner = await phone.addPartner();
  const id = await aMemoryOnBoth();
  for (const fields of [{ text: 'Too much' }, { private: true }]) await edit(phone, id, fields);

  await phone.trySync(losingReplies);
  await partner.sync();

  expect(await partner.all('memory')).toEqual([]);
});
