import { randomUUID } from 'node:crypto';

import { Pool } from 'pg';

import { testServer } from '../test/testServer';
import { clearExpiredRateLimits, clientAddress, countTry } from './rateLimits';

const server = testServer();

const THREE_TRIES = { name: 'three', tries: 3, minutes: 10 };

const isAllowed = (subject, pool = server.dependencies.pool) =>
  countTry(pool, THREE_TRIES, subject).then(
    () => true,
    () => false,
  );

async function aSubjectOutOfTries() {
  const subject = `${randomUUID()}@example.com`;
  for (let count = 0; count < 3; count++) await isAllowed(subject);
  return subject;
}

const query = (sql) => server.dependencies.pool.query(sql);
const letTheWindowPass = () => query('UPDATE rate_limits SET expire = expire - 600001');

it('says how long to wait once the tries are used up', async () => {
  const subject = await aSubjectOutOfTries();

  await expect(countTry(server.dependencies.pool, THREE_TRIES, subject)).rejects.toMatchObject({
    status: 429,
    message: 'That’s a lot of tries. Please try again in 10 minutes.',
  });
});

it('allows no more than the limit when tries race on two instances', async () => {
  const otherInstance = new Pool({ connectionString: server.dependencies.settings.databaseUrl });
  const pools = Array(5).fill([server.dependencies.pool, otherInstance]).flat();

  const verdicts = await Promise.all(pools.map((pool) => isAllowed('racer', pool)));

  await otherInstance.end();
  expect(verdicts.filter(Boolean)).toHaveLength(3);
});

it('allows tries again once the window has passed', async () => {
  const subject = await aSubjectOutOfTries();

  await letTheWindowPass();

  expect(await isAllowed(subject)).toBe(true);
});

it('stores no address', async () => {
  await aSubjectOutOfTries();

  const { rows } = await query('SELECT key FROM rate_limits');

  expect(JSON.stringify(rows)).not.toContain('example.com');
});

it('clears counts whose window has passed', async () => {
  await aSubjectOutOfTries();
  await letTheWindowPass();

  await clearExpiredRateLimits.run(undefined, server.dependencies);

  expect((await query('SELECT FROM rate_limits')).rowCount).toBe(0);
});

it.each([
  ['2001:db8:1:2::1', '2001:db8:1:2:ffff::9', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('takes %s and %s for one caller: %s', (one, other, isSame) => {
  expect(clientAddress({ ip: one }) === clientAddress({ ip: other })).toBe(isSame);
});
