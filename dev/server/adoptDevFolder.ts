import { openDatabase } from '../../server/database/openDatabase';
import { openFiles } from '../../server/files/openFiles';
import { readStoreId } from '../../server/files/storeId';
import { adoptStore, storeIdOf } from '../../server/restore/claimStore';
import { SetupError, type Settings } from '../../server/settings';

/** Checkouts share a database, but each has its own `.data/`, which the server would refuse. */
export async function adoptDevFolder(settings: Settings) {
  const { files } = await openFiles(settings);
  const pool = await openDatabase(settings.databaseUrl);
  try {
    const [inDatabase, inFolder] = [await storeIdOf(pool), await readStoreId(files)];
    if (inFolder && !inDatabase) {
      throw new SetupError('.data/ is left from another database. Delete it to start afresh.');
    }
    if (!inFolder || inFolder !== inDatabase) await adoptStore({ pool, files });
  } finally {
    await pool.end();
  }
}
