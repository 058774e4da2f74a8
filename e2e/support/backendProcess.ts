import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { nodeServices } from '../../dev/node/nodeServices';
import { createDatabaseIfMissing, databaseUrlFor, dropDatabase } from '../../dev/server/databases';
import { startThrowawayServer } from '../../dev/server/throwawayServer';
import { LIMITS } from '../../server/accounts/limits';
import { PRINT_SHOP } from '../../server/book/test/books';
import { openDatabase } from '../../server/database/openDatabase';
import { CODES_PER_ADDRESS } from '../../server/family/routes';
import { removeFolder } from '../../server/files/removeFolder';
import { forgetTries } from '../../server/http/rateLimits';
import { hashQuickly } from '../../server/test/hashQuickly';
import { seedParent } from '../../server/test/seedParent';
import { openDatabase as openPhoneDatabase } from '../../src/services/store/openDatabase';

const templateUrl = databaseUrlFor(`plumlet_template_${process.pid}`);
const runEnded = Promise.race(['disconnect', 'SIGINT', 'SIGTERM'].map((end) => once(process, end)));

/** An empty, migrated database for test phones to copy. */
async function writePhoneTemplate(folder) {
  const file = path.join(folder, 'phone-template.db');
  const database = await openPhoneDatabase(nodeServices('', folder), 'nobody');
  await database.query('VACUUM INTO ?', [file]);
  await database.close();
  return file;
}

/** A run makes more accounts and families than one address is allowed. */
async function forgetAddress(pool) {
  for (const limit of [LIMITS.signUpsByNetwork, CODES_PER_ADDRESS]) {
    await forgetTries(pool, limit, '127.0.0.1');
  }
}

async function serve(folder) {
  const migrated = await openDatabase(templateUrl);
  await migrated.end();
  const phoneTemplate = await writePhoneTemplate(folder);
  const server = await startThrowawayServer(
    { printShop: PRINT_SHOP },
    {
      templateUrl,
      hashSecret: hashQuickly,
      beforeListening(app) {
        app.get('/caught-mail', async () => server.mail);
        app.post('/seeded-parent', ({ body }) => seedParent(server.dependencies.pool, body));
      },
    },
  );
  process.send({
    TEST_API_URL: server.url,
    TEST_SETTINGS: JSON.stringify(server.dependencies.settings),
    TEST_DATABASE_URL: server.dependencies.settings.databaseUrl,
    TEST_TEMPLATE_URL: templateUrl,
    TEST_PHONE_TEMPLATE: phoneTemplate,
    TEST_FOLDER: folder,
  });
  const timer = setInterval(() => forgetAddress(server.dependencies.pool), 2_000);
  await runEnded;
  clearInterval(timer);
  await server.stop();
}

async function main() {
  await createDatabaseIfMissing(templateUrl);
  const folder = mkdtempSync(path.join(tmpdir(), 'plumlet-tests-'));
  try {
    await serve(folder);
  } finally {
    await Promise.all([dropDatabase(templateUrl), removeFolder(folder)]);
  }
}

main();
