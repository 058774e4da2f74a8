import { once } from 'node:events';

import { createDatabaseIfMissing, databaseUrlFor, dropDatabase } from '../../dev/server/databases';
import { startThrowawayServer } from '../../dev/server/throwawayServer';
import { PRINT_SHOP } from '../../server/book/test/books';
import { openDatabase } from '../../server/database/openDatabase';

const templateUrl = databaseUrlFor(`plumlet_template_${process.pid}`);
const runEnded = Promise.race(['disconnect', 'SIGINT', 'SIGTERM'].map((end) => once(process, end)));

async function serve() {
  const migrated = await openDatabase(templateUrl);
  await migrated.end();
  const server = await startThrowawayServer(
    { printShop: PRINT_SHOP },
    { templateUrl, beforeListening: (app) => app.get('/caught-mail', async () => server.mail) },
  );
  const { databaseUrl } = server.dependencies.settings;
  process.send({
    TEST_API_URL: server.url,
    TEST_DATABASE_URL: databaseUrl,
    TEST_TEMPLATE_URL: templateUrl,
  });
  await runEnded;
  await server.stop();
}

createDatabaseIfMissing(templateUrl).then(() => serve().finally(() => dropDatabase(templateUrl)));
