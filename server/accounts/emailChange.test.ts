import { PASSWORD, testServer } from '../test/testServer';
import {
  aConfirmedParent,
  anAddress,
  aParent,
  askForReset,
  changeEmail,
  confirm,
  lastCodeTo,
  onNewPhone,
  register,
  reset,
  signIn,
} from './test/parents';

const server = testServer();

let parent;

describe('an unconfirmed address', () => {
  beforeEach(async () => {
    parent = await aParent(server);
  });

  it('is changed only with the password', async () => {
    const reply = await parent.post('/account/email', { email: anAddress(), password: 'a guess' });

    expect(reply.body.code).toBe('wrong_password');
  });

  it('is replaced at once', async () => {
    const email = await changeEmail(parent);

    expect((await signIn(server, { email })).body.user.id).toBe(parent.id);
  });

  it('gives nothing to the owner of a second mistyped mailbox', async () => {
    const email = await changeEmail(parent);

    expect((await reset(server, onNewPhone(email))).status).toBe(400);
  });

  it('takes its confirmation code with it', async () => {
    await changeEmail(parent);

    expect((await confirm(server, parent, parent.email)).status).toBe(400);
  });

  it('takes its reset code with it', async () => {
    const sent = await askForReset(server, parent);

    await changeEmail(parent);

    expect((await parent.post('/auth/reset', sent)).status).toBe(400);
  });

  it('is then free for a new account on the same phone', async () => {
    await changeEmail(parent);

    const { body } = await register(server, { email: parent.email, phoneKey: parent.phoneKey });

    expect(body.user.id).not.toBe(parent.id);
  });

  it('can’t become one that another account has confirmed', async () => {
    const { email } = await aConfirmedParent(server);

    const reply = await parent.post('/account/email', { email, password: PASSWORD });

    expect(reply.body.code).toBe('email_taken');
  });
});

describe('a confirmed address', () => {
  let newEmail;
  beforeEach(async () => {
    parent = await aConfirmedParent(server);
    newEmail = await changeEmail(parent);
  });

  it('stays in force until the new one is confirmed', async () => {
    expect((await reset(server, onNewPhone(parent.email))).status).toBe(200);
  });

  it('gives nothing to the owner of a mistyped new one', async () => {
    expect((await reset(server, onNewPhone(newEmail))).status).toBe(400);
  });

  it('is replaced when the new one’s code is entered', async () => {
    await confirm(server, parent, newEmail);

    expect((await parent.pull()).user).toMatchObject({ email: newEmail, newEmail: null });
  });

  it('takes its reset code with it', async () => {
    const sent = await askForReset(server, parent);

    await confirm(server, parent, newEmail);

    expect((await parent.post('/auth/reset', sent)).status).toBe(400);
  });

  it('stays when the change is cancelled, whatever becomes of the code', async () => {
    const code = await lastCodeTo(server, newEmail);

    await parent.delete('/account/email/change');
    await parent.post('/account/email/confirm', { code });

    expect((await parent.pull()).user).toMatchObject({ email: parent.email, newEmail: null });
  });
});
