import { readSettings, SetupError } from './settings';
import { startServer } from './startServer';

async function main() {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stop());
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `Plumlet can’t start. ${error.message}` : error);
  process.exit(1);
});
