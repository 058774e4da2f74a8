import { cpSync } from 'node:fs';

import { Client } from 'pg';

import { PRINT_SHOP } from '../../../server/book/test/books';
import { startServer } from '../../../server/startServer';
import { Caller } from '../../../server/test/Caller';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../seed/demoPeople';
import { throwawaySurroundings } from '../../server/throwawayServer';
import { storedPath, storedText } from './stored';

// The dump grows older with every run, and the hourly jobs would clear what has expired in it.
const AS_IF_DUMPED_TODAY = `
  UPDATE public.records SET deleted_at = now() WHERE deleted_at IS NOT NULL;
  UPDATE public.book_builds SET wanted_at = now();
  UPDATE public.book_orders SET status_at = now()`;

/** Today's server, started on a copy of the stored database and media, which `sql` can alter first. */
export async function startStoredServer(sql = '') {
  const { settings, remove } = await throwawaySurroundings({ printShop: PRINT_SHOP });
  cpSync(storedPath('server/media'), settings.mediaDir, { recursive: true });
  const client = new Client({ connectionString: settings.databaseUrl });
  await client.connect();
  await client.query(storedText('server/database.sql') + AS_IF_DUMPED_TODAY);
  await client.query(sql);
  await client.end();
  const server = await startServer(settings, { log: { level: 'error' } });

  async function signIn(name) {
    const credentials = { email: DEMO_PEOPLE[name].email, password: DEMO_PASSWORD };
    const { body } = await new Caller(server.url).post('/auth/login', credentials);
    return new Caller(server.url, body);
  }

  return { ...server, signIn, stop: () => server.stop().then(remove) };
}
