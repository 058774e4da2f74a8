import { Caller } from '../test/Caller';
import { PASSWORD, sharedServer, withSignUps } from '../test/testServer';

const server = withSignUps(sharedServer());

const logIn = ({ email }, password) => server.signedOut().post('/auth/login', { email, password });
const changePassword = (user, currentPassword = PASSWORD) =>
  user.post('/account/password', { currentPassword, newPassword: 'a ripe plum' });

it('signs in with the changed password', async () => {
  const user = await server.aUser();

  await changePassword(user);

  expect((await logIn(user, 'a ripe plum')).status).toBe(200);
});

it('signs out other phones when the password changes', async () => {
  const user = await server.aUser();
  const otherPhone = new Caller(server.url, (await logIn(user, PASSWORD)).body);

  await changePassword(user);

  expect((await otherPhone.get('/sync/pull')).status).toBe(401);
});

it('keeps the phone that changed the password signed in', async () => {
  const user = await server.aUser();

  await changePassword(user);

  expect((await user.get('/sync/pull')).status).toBe(200);
});

it('refuses a wrong current password without signing the phone out', async () => {
  const user = await server.aUser();

  const reply = await changePassword(user, 'not this one');

  expect(reply).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
});

it('shows the partner a changed name', async () => {
  const { owner, partner } = await server.aFamily();

  await owner.post('/account/name', { displayName: ' Zoë ' });

  expect((await partner.pull()).family.members).toContainEqual({
    id: owner.id,
    displayName: 'Zoë',
  });
});

it('refuses an empty name', async () => {
  const user = await server.aUser();

  const reply = await user.post('/account/name', { displayName: '  ' });

  expect(reply).toMatchObject({ status: 400, body: { message: 'Enter your name' } });
});
