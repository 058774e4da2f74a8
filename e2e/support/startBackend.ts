import { fork } from 'node:child_process';
import { once } from 'node:events';

/** One real server for all the screen tests, in its own process. Each test has its own users. */
export default async function startBackend() {
  const backend = fork(require.resolve('./backendProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const [addresses] = await Promise.race([once(backend, 'message'), once(backend, 'exit')]);
  if (backend.exitCode !== null) throw new Error('The server for the screen tests did not start');
  process.env.TEST_API_URL = addresses.url;
  process.env.TEST_DATABASE_URL = addresses.databaseUrl;
  globalThis.backend = backend;
}
