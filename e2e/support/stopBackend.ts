import { once } from 'node:events';

export default async function stopBackend() {
  globalThis.backend.disconnect();
  await once(globalThis.backend, 'exit');
}
