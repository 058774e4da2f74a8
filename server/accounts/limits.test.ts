import { randomUUID } from 'node:crypto';

import { PASSWORD, testServer, withSignUps } from '../test/testServer';
import { aParent, askForReset, NEW_PASSWORD } from './test/parents';

const HOME = '192.0.2.1';
const ELSEWHERE = '198.51.100.7';

const times = (length, call) => Promise.all(Array.from({ length }, (_, index) => call(index)));

const callerAt = (server, address) => (route, body) =>
  server.signedOut().call('POST', route, body, { 'x-forwarded-for': address });

const mistypeTenTimes = (post, email) =>
  times(10, () => post('/auth/login', { email, password: 'not this one' }));

describe('behind the operator’s proxy', () => {
  const server = withSignUps(testServer({ trustedProxies: ['127.0.0.1'] }));
  const [fromHome, fromElsewhere] = [HOME, ELSEWHERE].map((address) => callerAt(server, address));

  it('pauses sign-in after ten wrong passwords, and says for how long', async () => {
    const { email } = await server.aUser();
    await mistypeTenTimes(fromHome, email);

    const reply = await fromHome('/auth/login', { email, password: PASSWORD });

    expect(reply.status).toBe(429);
    expect(Number(reply.headers.get('retry-after'))).toBeCloseTo(600, -2);
  });

  it('lifts the pause when the password is reset, even from another network', async () => {
    const parent = await aParent(server);
    await mistypeTenTimes(fromHome, parent.email);

    await fromElsewhere('/auth/reset', await askForReset(server, parent));

    const reply = await fromHome('/auth/login', { email: parent.email, password: NEW_PASSWORD });
    expect(reply.status).toBe(200);
  });

  it('lets a parent in while someone elsewhere is paused', async () => {
    const { email } = await server.aUser();
    await mistypeTenTimes(fromElsewhere, email);

    expect((await fromHome('/auth/login', { email, password: PASSWORD })).status).toBe(200);
  });

  it('lets a parent in while a neighbour on the same network is paused', async () => {
    const { email } = await server.aUser();
    await mistypeTenTimes(fromHome, 'neighbour@example.com');

    expect((await fromHome('/auth/login', { email, password: PASSWORD })).status).toBe(200);
  });

  it('believes only the address that the proxy added', async () => {
    const { email } = await server.aUser();
    await mistypeTenTimes(fromHome, email);

    const claimingAnother = callerAt(server, `${ELSEWHERE}, ${HOME}`);

    expect((await claimingAnother('/auth/login', { email, password: PASSWORD })).status).toBe(429);
  });

  it('sends one network three codes for an address, and no more', async () => {
    const replies = await times(4, () => fromHome('/auth/reset-code', { email: 'a@example.com' }));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429]);
  });

  it('sends an address ten codes, however many networks ask', async () => {
    const replies = await times(12, (index) =>
      callerAt(server, `203.0.113.${index}`)('/auth/reset-code', { email: 'b@example.com' }),
    );

    expect(replies.filter(({ status }) => status === 200)).toHaveLength(10);
  });
});

describe('with no proxy', () => {
  const server = withSignUps(testServer());

  it('ignores a forwarded address', async () => {
    const { email } = await server.aUser();
    await mistypeTenTimes(callerAt(server, HOME), email);

    const reply = await callerAt(server, ELSEWHERE)('/auth/login', { email, password: PASSWORD });

    expect(reply.status).toBe(429);
  });

  it('sends a phone three codes for signing up, and no more', async () => {
    const asked = { email: 'c@example.com', phoneKey: randomUUID() };

    const replies = await times(4, () => server.signedOut().post('/auth/sign-up-code', asked));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429]);
  });

  it.each([
    ['POST', '/account/reset-code', 3],
    ['POST', '/account/email/code', 9],
    ['POST', '/account/email', 30],
    ['POST', '/account/email/confirm', 30],
    ['DELETE', '/account/email/change', 30],
  ])('pauses a new account’s %s %s after %d calls', async (method, route, allowed) => {
    const user = await server.aUser();

    const replies = await times(allowed + 1, () => user.call(method, route));

    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it('pauses a signed-in phone that keeps mistyping the current password', async () => {
    const user = await server.aUser();
    const change = (currentPassword) =>
      user.post('/account/password', { currentPassword, newPassword: 'a ripe plum' });

    await times(10, () => change('not this one'));

    expect((await change(PASSWORD)).status).toBe(429);
  });
});
