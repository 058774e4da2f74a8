import { startThrowawayServer } from '../../dev/server/throwawayServer';
import { PRINT_SHOP } from '../../server/book/test/books';

const starting = startThrowawayServer(
  { printShop: PRINT_SHOP },
  { beforeListening: (app) => app.get('/caught-mail', async () => (await starting).mail) },
);

starting.then((server) => {
  process.send({ url: server.url, databaseUrl: server.dependencies.settings.databaseUrl });
  process.once('disconnect', server.stop);
});
