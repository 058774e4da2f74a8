import { randomUUID } from 'node:crypto';

import { jobsDone } from '../test/jobsDone';
import { PASSWORD, testServer, withSignUps } from '../test/testServer';
import { aConfirmedParent, lastCodeTo } from './test/parents';

const server = withSignUps(testServer());

const NEW_PASSWORD = 'a ripe plum';

const post = (route, body) => server.signedOut().post(route, body);
const query = (sql, values) => server.dependencies.pool.query(sql, values);
const mailFor = (email) => server.mail.filter(({ to }) => to === email);
const reset = (fields) => post('/auth/reset', { newPassword: NEW_PASSWORD, ...fields });
const guessAt = ({ resetId, code }) =>
  reset({ resetId, code: code === '00000000' ? '11111111' : '00000000' });

async function askForCode(email) {
  const { body } = await post('/auth/reset-code', { email });
  await jobsDone(server);
  return { resetId: body.resetId, code: mailFor(email).at(-1)?.body.match(/\d{8}/)[0] };
}

async function aUserWithACode() {
  const user = await aConfirmedParent(server);
  return { user, sent: await askForCode(user.email) };
}

it('signs in the phone that brings the emailed code', async () => {
  const { user, sent } = await aUserWithACode();

  const { body } = await reset(sent);

  expect(body).toEqual({
    token: expect.any(String),
    user: expect.objectContaining({ id: user.id }),
  });
});

it.each([
  [NEW_PASSWORD, 200],
  [PASSWORD, 401],
])('answers a sign-in with “%s” afterwards with %d', async (password, status) => {
  const { user, sent } = await aUserWithACode();

  await reset(sent);

  expect((await post('/auth/login', { email: user.email, password })).status).toBe(status);
});

it('ends the other sessions', async () => {
  const { user, sent } = await aUserWithACode();

  await reset(sent);

  expect((await user.get('/sync/pull')).status).toBe(401);
});

it('takes a code that was copied with spaces', async () => {
  const { sent } = await aUserWithACode();

  const reply = await reset({ ...sent, code: ` ${sent.code.slice(0, 4)} ${sent.code.slice(4)}\n` });

  expect(reply.status).toBe(200);
});

it('takes a code once, even when it is sent twice together', async () => {
  const { sent } = await aUserWithACode();

  const replies = await Promise.all([reset(sent), reset(sent)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

it.each([
  [9, 200],
  [10, 400],
])('answers a code that is %d minutes old with %d', async (minutes, status) => {
  const { sent } = await aUserWithACode();

  await query('UPDATE password_resets SET expires_at = expires_at - make_interval(mins => $1)', [
    minutes,
  ]);

  expect((await reset(sent)).status).toBe(status);
});

it.each([
  [4, 200],
  [5, 400],
])('answers the right code after %d wrong ones with %d', async (length, status) => {
  const { sent } = await aUserWithACode();

  await Promise.all(Array.from({ length }, () => guessAt(sent)));

  expect((await reset(sent)).status).toBe(status);
});

it('checks only five of twenty guesses that arrive together', async () => {
  const { sent } = await aUserWithACode();

  await Promise.all(Array.from({ length: 20 }, () => guessAt(sent)));

  const { rows } = await query('SELECT tries FROM password_resets WHERE id = $1', [sent.resetId]);
  expect(rows).toEqual([{ tries: 5 }]);
});

it('keeps a parent’s code working while someone else guesses at another', async () => {
  const { user, sent } = await aUserWithACode();
  const another = await askForCode(user.email);

  await Promise.all(Array.from({ length: 5 }, () => guessAt(another)));

  expect((await reset(sent)).status).toBe(200);
});

it('voids a code once the password has been changed', async () => {
  const { user, sent } = await aUserWithACode();

  await user.post('/account/password', { currentPassword: PASSWORD, newPassword: 'another plum' });

  expect((await reset(sent)).status).toBe(400);
});

it('answers a request for an unknown address as for a known one', async () => {
  const reply = await post('/auth/reset-code', { email: `${randomUUID()}@example.com` });

  expect(reply.status).toBe(200);
  expect(reply.body).toEqual({ resetId: expect.any(String) });
});

it('answers a wrong code alike for a known and an unknown address', async () => {
  const known = await guessAt((await aUserWithACode()).sent);

  const unknown = await guessAt(await askForCode(`${randomUUID()}@example.com`));

  expect(unknown.status).toBe(known.status);
  expect(unknown.body).toEqual(known.body);
});

it('mails nothing to an unknown address', async () => {
  await askForCode('nobody@example.com');

  expect(mailFor('nobody@example.com')).toEqual([]);
});

it('stores the code as an argon2id hash', async () => {
  const { sent } = await aUserWithACode();

  const { rows } = await query('SELECT code_hash FROM password_resets WHERE id = $1', [
    sent.resetId,
  ]);

  expect(rows[0].code_hash).toMatch(/^\$argon2id\$/);
});

describe('while signed in', () => {
  async function askAs(user) {
    const { resetId } = (await user.post('/account/reset-code')).body;
    return { resetId, code: await lastCodeTo(server, user.email), newPassword: NEW_PASSWORD };
  }

  it('keeps the phone signed in', async () => {
    const user = await aConfirmedParent(server);

    await user.post('/account/reset', await askAs(user));

    expect((await user.get('/sync/pull')).status).toBe(200);
  });

  it('lifts the pause on a password that was mistyped ten times', async () => {
    const user = await aConfirmedParent(server);
    const remove = (password) => user.delete('/account', { password });
    await Promise.all(Array.from({ length: 10 }, () => remove('not this one')));

    await user.post('/account/reset', await askAs(user));

    expect((await remove(NEW_PASSWORD)).status).toBe(200);
  });

  it('refuses another account’s code', async () => {
    const [user, other] = [await aConfirmedParent(server), await server.aUser()];

    expect((await other.post('/account/reset', await askAs(user))).status).toBe(400);
  });
});
