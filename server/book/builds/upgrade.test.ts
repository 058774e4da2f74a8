import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { storedText } from '../../../dev/format1/test/stored';
import {
  createDatabaseIfMissing,
  databaseUrlFor,
  dropDatabase,
} from '../../../dev/server/databases';
import { openDatabase } from '../../database/openDatabase';

const databaseUrl = databaseUrlFor(`plumlet_throwaway_${randomBytes(6).toString('hex')}`);

beforeAll(() => createDatabaseIfMissing(databaseUrl));
afterAll(() => dropDatabase(databaseUrl));

it('queues a build that a format 1 server had under way', async () => {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(storedText('server/database.sql'));
  const {
    rows: [build],
  } = await client.query('SELECT id FROM public.book_builds');
  await client.query(`UPDATE public.book_builds SET status = 'building' WHERE id = $1`, [build.id]);
  await client.end();

  const pool = await openDatabase(databaseUrl);

  const jobs = await pool.query('SELECT payload FROM graphile_worker._private_jobs');
  await pool.end();
  expect(jobs.rows).toContainEqual({ payload: { buildId: build.id } });
});
