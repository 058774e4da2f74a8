import { plusDays, today, toInstant } from '@plumlet/core/calendar/days';
import { FIRST_JOURNAL } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { addChildren } from '../family/children';
import { TestPhone } from '../test/TestPhone';
import {
  countKick,
  startContraction,
  startKickSession,
  stopContraction,
  stopKickSession,
} from './timers';

const server = sharedServer();
const secondsAgo = (seconds) => toInstant(new Date(Date.now() - seconds * 1000));
let phone;

beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden({
    stage: 'pregnant',
    date: plusDays(today(), 5),
  });
});

describe('a kick session', () => {
  it('counts every one of a burst of taps', async () => {
    await startKickSession(phone.account, FIRST_JOURNAL);

    await Promise.all(Array.from({ length: 12 }, () => countKick(phone.account, 1)));

    expect(await phone.all('kickSession')).toMatchObject([{ kicks: 12, end: null }]);
  });

  it.each([
    [999, 1],
    [0, -1],
  ])('stays at %i after a step of %i', async (kicks, step) => {
    await phone.save('kickSession', { start: secondsAgo(60), end: null, kicks });

    await countKick(phone.account, step);

    expect(await phone.all('kickSession')).toMatchObject([{ kicks }]);
  });

  it('starts afresh when the last was left unfinished months ago', async () => {
    await phone.save('kickSession', { start: secondsAgo(200 * 86_400), end: null, kicks: 4 });

    await startKickSession(phone.account, FIRST_JOURNAL);
    await countKick(phone.account, 1);

    expect(await phone.all('kickSession')).toMatchObject([{ kicks: 1 }, { kicks: 4 }]);
  });

  it('starts afresh for another pregnancy’s baby', async () => {
    const childId = await addChildren(phone.account, {
      stage: 'pregnant',
      date: today(),
      names: [''],
    });
    await phone.save('kickSession', { start: secondsAgo(60), end: null, kicks: 4 });

    await startKickSession(phone.account, await phone.journal(childId));
    await countKick(phone.account, 1);

    expect(await phone.all('kickSession')).toMatchObject([{ childId, kicks: 1 }, { kicks: 4 }]);
  });

  it('takes no tap after it has stopped', async () => {
    await startKickSession(phone.account, FIRST_JOURNAL);
    await stopKickSession(phone.account);

    await countKick(phone.account, 1);

    expect(await phone.all('kickSession')).toMatchObject([{ kicks: 0, end: expect.any(String) }]);
  });
});

describe('a contraction', () => {
  it('starts once on a double tap', async () => {
    await Promise.all([
      startContraction(phone.account, FIRST_JOURNAL),
      startContraction(phone.account, FIRST_JOURNAL),
    ]);

    expect(await phone.all('contraction')).toHaveLength(1);
  });

  it('that both parents started offline ends on both phones with one Stop', async () => {
    const partner = await phone.addPartner();
    await startContraction(phone.account, FIRST_JOURNAL);
    await startContraction(partner.account, FIRST_JOURNAL);
    await phone.sync();
    await partner.sync();

    await stopContraction(partner.account, FIRST_JOURNAL);
    await partner.sync();
    await phone.sync();

    expect(await phone.all('contraction')).toMatchObject(
      Array(2).fill({ end: expect.any(String) }),
    );
  });

  it('stops though it was started by a clock that runs ahead', async () => {
    const start = secondsAgo(-90);
    await phone.save('contraction', { start, end: null });

    await stopContraction(phone.account, FIRST_JOURNAL);

    expect(await phone.all('contraction')).toEqual([{ start, end: start }]);
  });
});
