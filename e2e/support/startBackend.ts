import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the server that tests share, in its own process, and the database that the others clone. */
export default async function startBackend() {
  const backend = fork(require.resolve('./backendProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const [addresses] = await Promise.race([once(backend, 'message'), once(backend, 'exit')]);
  if (backend.exitCode !== null) throw new Error('The tests’ shared server did not start');
  Object.assign(process.env, addresses);
  globalThis.backend = backend;
}
