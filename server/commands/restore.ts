import { countOf } from '@plumlet/core/calendar/wording';

import { openDatabase } from '../database/openDatabase';
import { openFiles } from '../files/openFiles';
import { readSettings, SetupError } from '../settings';
import { finishRestore } from './finishRestore';

async function main() {
  const settings = readSettings(process.env);
  const { files } = await openFiles(settings);
  const pool = await openDatabase(settings.databaseUrl);
  const { replayedCount, missingFileCount } = await finishRestore({ pool, files });
  await pool.end();

  console.log(`Replayed ${countOf(replayedCount, 'ledger entry', 'ledger entries')}.`);
  console.log(`${countOf(missingFileCount, 'file is', 'files are')} missing from MEDIA_DIR.`);
  console.log('Everyone is signed out. Start the server, and phones will send what they have.');
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `The restore stopped. ${error.message}` : error);
  process.exit(1);
});
