import { problemText } from '../../src/services/problemText';
import { onlyOnThisPhone } from '../../src/services/session/onlyOnThisPhone';
import { fillUp } from '../../src/services/test/faults';
import { TestPhone } from '../../src/services/test/TestPhone';
import { openStoredPhone } from './test/storedPhone';

describe('a full phone that has just updated', () => {
  let phone, makeRoom;
  beforeEach(async () => {
    phone = new TestPhone();
    makeRoom = await fillUp(phone);
    await openStoredPhone(phone);
  });

  it('says that it needs room', () => {
    expect(problemText(phone.session.state.get().error)).toMatch('too full for Plumlet to finish');
  });

  it('has all its unsent work once there is room', async () => {
    const neverFull = await openStoredPhone(new TestPhone());
    await makeRoom();

    await phone.session.resume();

    expect(await onlyOnThisPhone(phone.account)).toEqual(await onlyOnThisPhone(neverFull.account));
  });
});

it('opens when SQLite has no room for the index of its log', async () => {
  const phone = new TestPhone();
  const noIndex = { execute: () => Promise.reject(new Error('disk I/O error')), close: jest.fn() };
  jest.spyOn(phone.services.databases, 'open').mockResolvedValueOnce(noIndex);

  const { database } = (await openStoredPhone(phone)).account;

  expect(await database.query('PRAGMA locking_mode')).toEqual([{ locking_mode: 'exclusive' }]);
});
