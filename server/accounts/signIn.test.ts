import { FULL_HASHING, PASSWORD, testServer, withSignUps } from '../test/testServer';

const server = withSignUps(testServer({}, FULL_HASHING));

const register = (fields) =>
  server.signedOut().post('/auth/register', { displayName: 'Sam', password: PASSWORD, ...fields });
const logIn = (email, password = PASSWORD) =>
  server.signedOut().post('/auth/login', { email, password });
const query = async (sql, values) => (await server.dependencies.pool.query(sql, values)).rows[0];

it('treats an address as the same whatever its case and spaces', async () => {
  const registered = await register({ email: 'parent@example.com' });

  const { body } = await logIn(' Parent@Example.com');

  expect(body.user.id).toBe(registered.body.user.id);
});

it('refuses a second account for one address', async () => {
  const { email } = await server.aUser();

  expect(await register({ email })).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

it('says how long a password must be', async () => {
  const reply = await register({ email: 'short@example.com', password: 'plum' });

  expect(reply).toMatchObject({ status: 400, body: { message: 'Use at least 8 characters' } });
});

it('answers a wrong password and an unknown address alike', async () => {
  const { email } = await server.aUser();

  const [wrong, unknown] = [await logIn(email, 'not this one'), await logIn('nobody@example.com')];

  expect(wrong.status).toBe(401);
  expect(wrong.body).toEqual(unknown.body);
});

it('stores the password as an argon2id hash, at the cost that OWASP advises', async () => {
  const { id } = await server.aUser();

  const user = await query('SELECT password_hash FROM users WHERE id = $1', [id]);

  expect(user.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('stores only a hash of the session token', async () => {
  const { id, token } = await server.aUser();

  const session = await query('SELECT user_id FROM sessions WHERE token_hash = sha256($1)', [
    token,
  ]);

  expect(session.user_id).toBe(id);
});

it('ends the session on logging out', async () => {
  const user = await server.aUser();

  await user.post('/auth/logout');

  expect((await user.get('/sync/pull')).status).toBe(401);
});
