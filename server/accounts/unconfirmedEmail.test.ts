import { Caller } from '../test/Caller';
import { PASSWORD, testServer, withSignUps } from '../test/testServer';
import {
  aConfirmedParent,
  aParent,
  askForReset,
  changeEmail,
  confirm,
  lastCodeTo,
  mailTo,
  onNewPhone,
  register,
  reset,
  signIn,
} from './test/parents';

const server = withSignUps(testServer());

let parent;
beforeEach(async () => {
  parent = await aParent(server);
});

describe('a reset', () => {
  it('fails for a stranger who owns the mailbox', async () => {
    expect((await reset(server, onNewPhone(parent.email))).status).toBe(400);
  });

  it('fails with no phone key, though the account was made with none', async () => {
    const { email } = await server.aUser();

    expect((await reset(server, { email })).status).toBe(400);
  });

  it('fails on a phone that has only tried to sign in', async () => {
    const stranger = onNewPhone(parent.email);
    await signIn(server, { ...stranger, password: 'a guess' });

    expect((await reset(server, stranger)).status).toBe(400);
  });

  it('is asked for by a stranger with the usual reply', async () => {
    const reply = await server.signedOut().post('/auth/reset-code', onNewPhone(parent.email));

    expect(reply.body).toEqual({ resetId: expect.any(String) });
  });

  it('is answered on a strange phone by a mail that says why there is no code', async () => {
    await askForReset(server, onNewPhone(parent.email));

    expect(mailTo(server, parent.email).at(-1).body).toContain('never confirmed');
  });

  it('works on a phone that signed in without its key, and signed out with it', async () => {
    const tablet = onNewPhone(parent.email);
    const { body } = await signIn(server, { email: parent.email });
    await new Caller(server.url, body).post('/auth/logout', { phoneKey: tablet.phoneKey });

    expect((await reset(server, tablet)).status).toBe(200);
  });

  it('works on the phone that signed up, after it has signed out', async () => {
    await parent.post('/auth/logout');

    expect((await reset(server, parent)).status).toBe(200);
  });

  it('works on a phone that signed in later', async () => {
    const tablet = onNewPhone(parent.email);
    await signIn(server, tablet);

    expect((await reset(server, tablet)).status).toBe(200);
  });

  it('works on any phone once the address is confirmed', async () => {
    await confirm(server, parent);

    expect((await reset(server, onNewPhone(parent.email))).status).toBe(200);
  });
});

describe('an app of format 1, which sends its phone’s key only at sign-up', () => {
  it('is told by the sign-up mail to update for the code', () => {
    expect(mailTo(server, parent.email)[0].body).toContain('update Plumlet');
  });

  it('is told by mail to update for a reset, and gets no code', async () => {
    await askForReset(server, { email: parent.email });

    expect(mailTo(server, parent.email).at(-1)).toMatchObject({
      body: expect.stringContaining('Update Plumlet'),
      code: undefined,
    });
  });
});

describe('the code mailed at sign-up', () => {
  it('confirms the address', async () => {
    await confirm(server, parent);

    expect((await parent.pull()).user.isUnconfirmed).toBe(false);
  });

  it('comes without the parent’s name', () => {
    expect(mailTo(server, parent.email)[0].body).not.toContain(parent.displayName);
  });

  it('is of no use to another account', async () => {
    const stranger = await aParent(server);

    expect((await confirm(server, stranger, parent.email)).status).toBe(400);
  });

  it('is of no use for signing up', async () => {
    const code = await lastCodeTo(server, parent.email);

    expect((await register(server, { ...onNewPhone(parent.email), code })).status).toBe(400);
  });

  it('is void after five wrong ones', async () => {
    const code = (await lastCodeTo(server, parent.email)) === '00000000' ? '11111111' : '00000000';
    await Promise.all([1, 2, 3, 4, 5].map(() => parent.post('/account/email/confirm', { code })));

    expect((await confirm(server, parent)).status).toBe(400);
  });

  it('is void after a day', async () => {
    await server.dependencies.pool.query(
      `UPDATE email_codes SET expires_at = expires_at - interval '24 hours'`,
    );

    expect((await confirm(server, parent)).status).toBe(400);
  });
});

describe('the owner of a mailbox that was taken by mistake', () => {
  const OWN_PASSWORD = 'a different pear';

  async function signUpWithCode(email, fields = {}) {
    const asker = { ...onNewPhone(email), password: OWN_PASSWORD, ...fields };
    await server.signedOut().post('/auth/sign-up-code', asker);
    return register(server, { ...asker, code: await lastCodeTo(server, email) });
  }

  it('gets an account of their own with a mailed code', async () => {
    await signUpWithCode(parent.email);

    const { user } = (await signIn(server, { email: parent.email, password: OWN_PASSWORD })).body;

    expect(user).toMatchObject({ id: expect.not.stringMatching(parent.id), isUnconfirmed: false });
  });

  it('can move an account that they have to it', async () => {
    const owner = await aParent(server);

    await confirm(server, owner, await changeEmail(owner, parent.email));

    expect((await owner.pull()).user).toMatchObject({ email: parent.email, isUnconfirmed: false });
  });

  it('leaves the first account able to sign in, even after a reset', async () => {
    await signUpWithCode(parent.email);
    await reset(server, onNewPhone(parent.email));

    expect((await signIn(server, onNewPhone(parent.email))).body.user.id).toBe(parent.id);
  });

  it('gets no more guesses at the first account by resetting their own', async () => {
    await signUpWithCode(parent.email);
    const guess = () => signIn(server, { email: parent.email, password: 'a guess' });
    await Promise.all(Array.from({ length: 10 }, guess));

    await reset(server, onNewPhone(parent.email));

    expect((await guess()).status).toBe(429);
  });

  it('gets no second account with the first one’s password', async () => {
    expect((await signUpWithCode(parent.email, { password: PASSWORD })).body.code).toBe(
      'email_taken',
    );
  });

  it('gets no second account on the first one’s phone', async () => {
    const { email, phoneKey } = parent;

    expect((await signUpWithCode(email, { phoneKey })).body.code).toBe('email_taken');
  });

  it('gets no second account at a confirmed address', async () => {
    const { email } = await aConfirmedParent(server);

    expect((await signUpWithCode(email)).body.code).toBe('email_taken');
  });
});
