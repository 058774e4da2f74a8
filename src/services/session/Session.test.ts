import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { answering, offline, TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).registerWithGarden();
  await phone.save('memory', aMemory());
});

it('opens on local data when offline', async () => {
  phone.network = offline;

  await phone.restart();

  expect(await phone.all('memory')).toHaveLength(1);
});

it('signs out when the server answers 401', async () => {
  await phone.trySync(answering(401));

  expect(phone.session.state.get()).toEqual({ status: 'signedOut', wasExpired: true });
});

it('sends what a 401 held back once the user signs in again', async () => {
  await phone.trySync(answering(401));

  await phone.session.signIn(phone.credentials);
  await phone.sync();

  expect(await (await phone.anotherPhone()).all('memory')).toHaveLength(1);
});

it('shows the next user of the phone nothing of the last one’s', async () => {
  await phone.session.signOut();

  await phone.session.register({ ...new TestPhone(server.url).credentials, displayName: 'Robin' });

  expect(await phone.all('memory')).toEqual([]);
});

it('doesn’t take a locked keychain for a missing key', async () => {
  const { get } = phone.services.secrets;
  phone.services.secrets.get = (name) =>
    name === 'session' ? get(name) : Promise.reject(new Error('Locked'));
  await phone.restart();
  phone.services.secrets.get = get;

  await phone.restart();

  expect(await phone.all('memory')).toHaveLength(1);
});

describe('a database that has lost its key', () => {
  beforeEach(async () => {
    await phone.sync();
    await phone.services.secrets.remove(`database-key.${phone.account.userId}`);
    await phone.restart();
  });

  it('starts afresh', async () => {
    expect(await phone.all('memory')).toEqual([]);
  });

  it('fills again at the next sync', async () => {
    await phone.sync();

    expect(await phone.all('memory')).toHaveLength(1);
  });
});
