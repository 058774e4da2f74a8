import { startServer } from '../../startServer';

// A server in a process of its own, for a test to kill.
process.once('message', async (settings) => {
  const { url } = await startServer(settings, { host: '127.0.0.1', log: { level: 'silent' } });
  process.send(url);
});
process.once('disconnect', () => process.exit());
