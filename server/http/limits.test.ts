import { randomUUID } from 'node:crypto';

import { openRequest } from '../test/slowUpload';
import { PASSWORD, testServer, withSignUps } from '../test/testServer';

const server = withSignUps(testServer());
let owner;

beforeEach(async () => {
  owner = await server.anOwner();
});

describe('a limit of size', () => {
  const TOO_LARGE = { status: 413, body: { code: 'too_large' } };

  it('refuses a body over 64 KB', async () => {
    const reply = await owner.post('/account/name', { displayName: 'a'.repeat(64 * 1024) });

    expect(reply).toMatchObject(TOO_LARGE);
  });

  const aPushOf = (bytes) =>
    openRequest(owner, '/sync/push', {
      'content-type': 'application/json',
      'content-length': bytes,
    });

  it('refuses a push over 8 MB by its headers alone', async () => {
    const { request, reply } = aPushOf(8 * 1024 * 1024 + 1);

    expect(await reply.finally(() => request.destroy())).toMatchObject(TOO_LARGE);
  });

  it('lets a phone finish sending such a push, so that it gets to read the refusal', async () => {
    const body = Buffer.alloc(40 * 1024 * 1024);
    const { request, send } = aPushOf(body.length);

    expect(await send(body).finally(() => request.end())).toBe(true);
  });

  it('refuses an offer of more than 1,000 files', async () => {
    const ids = Array.from({ length: 1001 }, () => randomUUID());

    expect(await owner.post('/sync/files', { ids })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('1000') },
    });
  });

  it('refuses headers over 16 KB', async () => {
    expect((await owner.get('/health', { padding: 'a'.repeat(17 * 1024) })).status).toBe(431);
  });

  it('refuses a part of a path over 100 characters', async () => {
    const reply = await owner.get(`/media/${'a'.repeat(101)}`);

    expect(reply).toMatchObject({ status: 414, body: { code: 'invalid' } });
  });
});

describe('a limit of rate', () => {
  const query = (sql, values) => server.dependencies.pool.query(sql, values);
  const anyAccount = () => ({
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Kim',
  });
  const signUp = () => owner.post('/auth/register', anyAccount());
  const signIn = () => owner.post('/auth/login', { email: owner.email, password: 'a guess' });
  const askForCode = () => owner.post('/auth/reset-code', anyAccount());
  const enterInvite = () => owner.post('/invites/redeem', { code: 'AAAAAAAA' });
  const askForBook = () => owner.post('/book/builds', {});

  afterEach(() => query('DELETE FROM rate_limits'));

  describe.each([
    ['sign-up', 2000, signUp],
    ['sign-in', 1000, signIn],
    ['sign-in-email', 100, signIn],
    ['reset', 300, askForCode],
    ['invites', 30, () => owner.post('/invites')],
    ['invite-codes-address', 300, enterInvite],
    ['export', 10, () => owner.get('/export')],
    ['book-build', 30, askForBook],
  ])('on %s, of %i tries', (name, tries, call) => {
    let last, next;

    beforeAll(async () => {
      owner = await server.anOwner();
      await call();
      await query('UPDATE rate_limits SET points = $2 WHERE key LIKE $1', [`${name}:%`, tries - 1]);
      last = await call();
      next = await call();
      await query('DELETE FROM rate_limits');
    });

    it('allows the last one', () => {
      expect(last.status).not.toBe(429);
    });

    it('refuses the next', () => {
      expect(next.status).toBe(429);
    });

    it('says how long to wait', () => {
      expect(next.headers.has('retry-after')).toBe(true);
    });
  });
});
