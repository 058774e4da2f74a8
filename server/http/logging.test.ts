import { aMemory } from '@plumlet/core/test/builders';

import { aChange } from '../test/Caller';
import { testServer, withSignUps } from '../test/testServer';

let log = '';
const server = withSignUps(testServer({}, { log: { stream: { write: (line) => (log += line) } } }));

it.each(['email', 'token'])('logs a sign-up without its %s', async (field) => {
  const user = await server.aUser();
  await user.pull();

  expect(log).toContain('/auth/register');
  expect(log).not.toContain(user[field]);
});

it.each(['/listen/OurToken', '/listen/OurToken/unknown', '/listen/OurToken%', '/health?OurToken'])(
  'logs a call of %s without the secret in its address',
  async (address) => {
    log = '';

    await server.signedOut().get(address);

    expect(log).toContain('incoming request');
    expect(log).not.toContain('OurToken');
  },
);

it('logs a database error without the row that it quotes', async () => {
  const owner = await server.anOwner();
  await server.dependencies.pool.query(
    `ALTER TABLE records ADD CHECK ((data ->> 'title')::integer > 0)`,
  );

  await owner.post('/sync/push', {
    changes: [aChange('memory', aMemory({ title: 'Our secret' }))],
  });

  expect(log).toContain('DatabaseError');
  expect(log).not.toContain('Our secret');
});
