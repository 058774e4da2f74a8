import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aCareEntry } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { answerWithEnd, readForgottenTimer } from './forgottenTimers';
import { logCare, undoCare } from './logCare';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

const log = (action) =>
  logCare(phone.account, { childId: FIRST_CHILD_ID, action, at: '2026-03-23T09:00:00+01:00' });

describe('a feed whose timer has run for days', () => {
  const start = '2026-03-20T02:10:00+01:00';
  const question = () => readForgottenTimer(phone.account.database);
  let id;
  beforeEach(async () => {
    id = await phone.save('careEntry', aCareEntry({ feedType: 'breastL', ml: null, start }));
  });

  it.each(['stopFeed', 'right'])('is asked about after "%s", and has no length', async (action) => {
    await log(action);

    expect(await question()).toMatchObject({ id, data: { start, end: start } });
  });

  it('is still asked about after a restart', async () => {
    await log('stopFeed');

    await phone.restart();

    expect(await question()).toMatchObject({ id });
  });

  it('is asked about only once', async () => {
    await log('stopFeed');

    await answerWithEnd(phone.account, id, null);

    expect(await question()).toBeNull();
  });

  it('takes the end that the other parent gave it offline', async () => {
    const end = '2026-03-20T02:30:00+01:00';
    const partner = await phone.addPartner();
    for (const each of [phone, partner]) await each.sync();
    await logCare(partner.account, { childId: FIRST_CHILD_ID, action: 'stopFeed', at: end });

    await log('stopFeed');
    for (const each of [phone, partner, phone]) await each.sync();

    expect(await phone.all('careEntry')).toMatchObject([{ end }]);
  });

  it('runs again after Undo', async () => {
    await undoCare(phone.account, [await log('stopFeed')]);

    expect(await phone.all('careEntry')).toMatchObject([{ end: null }]);
  });
});
