import { plusDays, today } from '@plumlet/core/calendar/days';
import { cycleDayId } from '@plumlet/core/records/ids';
import { aCycleDay } from '@plumlet/core/test/builders';

import { FakeHealthSource } from '../../../dev/fakeHealthSource';
import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { refreshHealthImport, startHealthImport, stopHealthImport } from './healthImport';

const server = sharedServer();
const date = plusDays(today(), -3);
let phone, health;

beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden({ stage: 'trying', date: null });
  health = new FakeHealthSource([{ date, flow: 'heavy' }]);
});

it('changes nothing when it imports a second time', async () => {
  await startHealthImport(phone.account, health);
  const [imported] = await phone.account.records.latest('cycleDay');

  await refreshHealthImport(phone.account, health);

  expect(await phone.account.records.latest('cycleDay')).toEqual([imported]);
});

it('keeps a day that the owner typed', async () => {
  await phone.save('cycleDay', aCycleDay({ date, flow: 'light' }), cycleDayId(date));

  await startHealthImport(phone.account, health);

  expect(await phone.all('cycleDay')).toMatchObject([{ flow: 'light', source: 'manual' }]);
});

it('does not revive a day that the owner deleted', async () => {
  await startHealthImport(phone.account, health);
  await phone.save('cycleDay', null, cycleDayId(date));
  await phone.sync();

  await refreshHealthImport(phone.account, health);

  expect(await phone.all('cycleDay')).toEqual([]);
});

it('does not revive a deleted day on a new phone', async () => {
  await startHealthImport(phone.account, health);
  await phone.save('cycleDay', null, cycleDayId(date));
  await phone.sync();
  const newPhone = await phone.anotherPhone();

  await startHealthImport(newPhone.account, health);
  await newPhone.sync();

  expect(await newPhone.all('cycleDay')).toEqual([]);
});

it('picks up a day that was filled in later', async () => {
  await startHealthImport(phone.account, health);
  health.readings.push({ date: plusDays(date, -20), bbtC: 36.5 });

  await refreshHealthImport(phone.account, health);

  expect(await phone.all('cycleDay')).toMatchObject([{ flow: 'heavy' }, { bbtC: 36.5 }]);
});

it('skips a reading dated in the future', async () => {
  health.readings = [{ date: plusDays(today(), 1), flow: 'light' }];

  await startHealthImport(phone.account, health);

  expect(await phone.all('cycleDay')).toEqual([]);
});

it('reads nothing more once it is switched off', async () => {
  await startHealthImport(phone.account, health);
  await stopHealthImport(phone.account);
  health.readings.push({ date: today(), flow: 'light' });

  await refreshHealthImport(phone.account, health);

  expect(await phone.all('cycleDay')).toMatchObject([{ date }]);
});

it('switches itself off when access is taken away', async () => {
  await startHealthImport(phone.account, health);
  health.access = 'denied';

  expect(await refreshHealthImport(phone.account, health)).toBe('denied');
  expect(await refreshHealthImport(phone.account, health)).toBe('off');
});
