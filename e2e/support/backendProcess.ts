import { startThrowawayServer } from '../../dev/server/throwawayServer';

startThrowawayServer().then((server) => {
  process.send({ url: server.url, databaseUrl: server.dependencies.settings.databaseUrl });
  process.once('disconnect', server.stop);
});
