import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aCareEntry } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { addTwin } from '../family/children';
import { letChildRest } from '../family/rest';
import { deleteEntries } from '../journal/deleteEntries';
import { TestPhone } from '../test/TestPhone';
import { readCareOnDay } from './careOnDay';
import { readCareStatus, readRunningTimers } from './careStatus';
import { logCare, undoCare } from './logCare';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

const at = (time) => `2026-03-23T${time}:00+01:00`;
const log = (device, action, time, ml) =>
  logCare(device.account, { childId: FIRST_CHILD_ID, action, at: at(time), ml });
const statusOn = (device) => readCareStatus(device.account.database, FIRST_CHILD_ID);
const aSleep = (fields) => aCareEntry({ kind: 'sleep', feedType: null, ml: null, ...fields });

async function syncWith(partner) {
  for (const device of [phone, partner, phone]) await device.sync();
}

describe('timers', () => {
  it('keeps one running from its stored start after the app is killed', async () => {
    await log(phone, 'left', '02:10');

    await phone.restart();

    expect((await statusOn(phone)).feed).toMatchObject({ start: at('02:10'), end: null });
  });

  it('ends one side when the other begins', async () => {
    await log(phone, 'left', '02:10');

    await log(phone, 'right', '02:22');

    expect(await phone.all('careEntry')).toMatchObject([
      { feedType: 'breastR', end: null },
      { feedType: 'breastL', end: at('02:22') },
    ]);
  });

  it('lets a sleep run on when a feed stops', async () => {
    await log(phone, 'sleep', '19:30');
    await log(phone, 'left', '22:00');

    await log(phone, 'stopFeed', '22:10');

    expect((await statusOn(phone)).sleep.end).toBeNull();
  });

  it('finds one that is running beneath later entries', async () => {
    await log(phone, 'left', '02:10');
    await log(phone, 'bottle', '06:00', 90);

    expect((await statusOn(phone)).feed.feedType).toBe('breastL');
  });

  it('stops one that a phone with a fast clock started', async () => {
    await log(phone, 'nap', '13:05');

    await log(phone, 'stopSleep', '13:02');

    expect(await phone.all('careEntry')).toMatchObject([{ end: at('13:05') }]);
  });

  it('keeps a private one private when it stops', async () => {
    const partner = await phone.addPartner();
    await phone.save('careEntry', aSleep({ private: true }));
    await syncWith(partner);

    await log(phone, 'stopSleep', '06:00');
    await syncWith(partner);

    expect(await phone.all('careEntry')).toMatchObject([{ private: true, end: at('06:00') }]);
    expect(await partner.all('careEntry')).toEqual([]);
  });

  it('does nothing when there is none to stop', async () => {
    expect(await log(phone, 'stopSleep', '06:00')).toBeNull();
  });
});

it('lets one twin’s feed run on when the other’s stop arrives by sync', async () => {
  await addTwin(phone.account, await phone.journal(), 'Ben');
  const partner = await phone.addPartner();
  const childId = (await phone.journal()).children[1].id;
  await log(phone, 'left', '02:10');
  await logCare(partner.account, { childId, action: 'left', at: at('02:11') });
  await logCare(partner.account, { childId, action: 'stopFeed', at: at('02:30') });

  await syncWith(partner);

  expect((await statusOn(phone)).feed).toMatchObject({ start: at('02:10'), end: null });
});

it('ends the timers of a twin who rests, and not the other’s', async () => {
  await addTwin(phone.account, await phone.journal(), 'Ben');
  const childId = (await phone.journal()).children[1].id;
  await log(phone, 'sleep', '19:30');
  await logCare(phone.account, { childId, action: 'sleep', at: at('19:40') });

  await letChildRest(phone.account, childId, '2026-03-24');

  const running = await readRunningTimers(phone.account.database);
  expect(running).toMatchObject([{ childId: FIRST_CHILD_ID }]);
});

describe('when both parents start a sleep offline', () => {
  let partner;
  beforeEach(async () => {
    partner = await phone.addPartner();
    await log(phone, 'sleep', '19:30');
    await log(partner, 'sleep', '19:32');
    await syncWith(partner);
  });

  it('shows both of them the same one timer', async () => {
    expect((await statusOn(phone)).sleep.start).toBe(at('19:30'));
    expect((await statusOn(partner)).sleep.start).toBe(at('19:30'));
  });

  it('ends it for both with one Stop', async () => {
    await log(partner, 'stopSleep', '23:00');
    await syncWith(partner);

    expect(await readRunningTimers(phone.account.database, FIRST_CHILD_ID)).toEqual([]);
    expect(await readRunningTimers(partner.account.database, FIRST_CHILD_ID)).toEqual([]);
  });

  it('leaves one entry, from the earlier start', async () => {
    await log(partner, 'stopSleep', '23:00');
    await syncWith(partner);

    expect(await phone.all('careEntry')).toMatchObject([{ start: at('19:30'), end: at('23:00') }]);
  });

  it('leaves one entry when both of them tap Stop', async () => {
    await log(partner, 'stopSleep', '23:00');
    await log(phone, 'stopSleep', '23:00');
    await syncWith(partner);

    expect(await partner.all('careEntry')).toMatchObject([{ start: at('19:30') }]);
  });
});

describe('when the other parent times a whole nap before this one’s timer reaches them', () => {
  let partner;
  beforeEach(async () => {
    partner = await phone.addPartner();
    await log(partner, 'nap', '13:02');
    await log(partner, 'stopSleep', '14:00');
  });

  it.each([
    ['13:00', '13:00'],
    ['13:05', '13:02'],
  ])('makes one nap of it and a timer begun at %s', async (begun, start) => {
    await log(phone, 'nap', begun);

    await syncWith(partner);
    await syncWith(partner);

    expect(await phone.all('careEntry')).toMatchObject([{ start: at(start), end: at('14:00') }]);
    expect(await partner.all('careEntry')).toEqual(await phone.all('careEntry'));
  });

  it('keeps a note that they add to their nap meanwhile', async () => {
    await partner.sync();
    await log(phone, 'nap', '13:00');
    const [{ id }] = await partner.account.records.latest('careEntry');
    await partner.account.records.update('careEntry', id, { note: 'In the pram' });

    await phone.sync();
    await syncWith(partner);

    expect((await phone.all('careEntry')).map(({ note }) => note)).toContain('In the pram');
  });
});

it.each([
  ['the later has a note', {}, { note: 'Fell asleep halfway' }],
  ['the later is private', {}, { private: true }],
  ['the earlier is private', { private: true }, {}],
  ['they time different sides', {}, { feedType: 'breastR' }],
  ['they began hours apart', {}, { start: at('04:00') }],
])('keeps both of two running timers when %s', async (_name, earlier, later) => {
  const aFeed = (fields) => aCareEntry({ feedType: 'breastL', ml: null, ...fields });
  await phone.save('careEntry', aFeed({ start: at('02:10'), ...earlier }));
  await phone.save('careEntry', aFeed({ start: at('02:12'), ...later }));

  await log(phone, 'stopFeed', '04:20');

  expect(await phone.all('careEntry')).toMatchObject([{ end: at('04:20') }, { end: at('04:20') }]);
});

describe('the last of each', () => {
  const [earlier, later] = ['2026-11-01T01:50:00-04:00', '2026-11-01T01:10:00-05:00'];
  beforeEach(async () => {
    await phone.save('careEntry', aCareEntry({ start: later, ml: 60 }));
    await phone.save('careEntry', aCareEntry({ start: earlier, ml: 90 }));
  });

  it('goes by the true instant when the clocks go back', async () => {
    expect((await statusOn(phone)).feed.start).toBe(later);
  });

  it('heads that day’s log', async () => {
    const entries = await readCareOnDay(phone.account, FIRST_CHILD_ID, '2026-11-01');

    expect(entries.map(({ data }) => data.start)).toEqual([later, earlier]);
  });

  it('remembers the last bottle’s amount past other feeds', async () => {
    await logCare(phone.account, {
      childId: FIRST_CHILD_ID,
      action: 'solids',
      at: '2026-11-01T08:00:00-05:00',
    });

    expect((await statusOn(phone)).lastBottleMl).toBe(60);
  });
});

describe('Undo', () => {
  it('puts a change of sides back as it was', async () => {
    await log(phone, 'left', '02:10');
    const logged = await log(phone, 'right', '02:22');

    await undoCare(phone.account, [logged]);

    expect(await phone.all('careEntry')).toMatchObject([{ feedType: 'breastL', end: null }]);
  });

  it('doesn’t share a stopped entry that has turned private since', async () => {
    const { addedId } = await log(phone, 'nap', '13:00');
    const stop = await log(phone, 'stopSleep', '14:00');
    await phone.account.records.update('careEntry', addedId, { private: true });

    await undoCare(phone.account, [stop]);

    expect(await phone.all('careEntry')).toMatchObject([{ private: true, end: null }]);
  });

  it('brings a deleted entry back for both parents, even after a sync', async () => {
    const partner = await phone.addPartner();
    const id = await phone.save('careEntry', aCareEntry());
    await syncWith(partner);
    const restore = await deleteEntries(partner.account, 'careEntry', [id]);
    await syncWith(partner);

    await restore();
    await syncWith(partner);

    expect(await phone.all('careEntry')).toEqual([aCareEntry()]);
  });
});

it('keeps a timer stopped when a form that opened before the Stop saves a note', async () => {
  const opened = await phone.account.records.get(
    'careEntry',
    await phone.save('careEntry', aSleep()),
  );
  await log(phone, 'stopSleep', '06:00');

  await phone.account.records.save({ ...opened, base: opened.data, data: { note: 'In the pram' } });

  expect(await phone.all('careEntry')).toMatchObject([{ note: 'In the pram', end: at('06:00') }]);
});

it('doesn’t share an entry that turned private while its form was open', async () => {
  const id = await phone.save('careEntry', aCareEntry());
  const opened = await phone.account.records.get('careEntry', id);
  await phone.account.records.update('careEntry', id, { private: true });

  await phone.account.records.save({
    ...opened,
    base: opened.data,
    data: { ml: 90, private: false },
  });

  expect(await phone.all('careEntry')).toMatchObject([{ ml: 90, private: true }]);
});
