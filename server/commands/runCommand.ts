import { openDatabase } from '../database/openDatabase';
import type { Dependencies } from '../dependencies';
import { openFiles } from '../files/openFiles';
import { readSettings, SetupError } from '../settings';

export type CommandParts = Pick<Dependencies, 'settings' | 'pool' | 'files'>;

/** Runs one of the operator's commands on the database and the store that the settings name. */
export function runCommand(command: (parts: CommandParts) => Promise<void>) {
  async function run() {
    const settings = readSettings(process.env);
    const { files } = await openFiles(settings);
    const pool = await openDatabase(settings.databaseUrl);
    await command({ settings, pool, files });
    await pool.end();
  }

  run().catch((error: unknown) => {
    console.error(error instanceof SetupError ? `Stopped. ${error.message}` : error);
    process.exit(1);
  });
}
