import { startThrowawayServer } from '../../dev/server/throwawayServer';
import { PRINT_SHOP } from '../../server/book/test/books';

startThrowawayServer({ printShop: PRINT_SHOP }).then((server) => {
  process.send({ url: server.url, databaseUrl: server.dependencies.settings.databaseUrl });
  process.once('disconnect', server.stop);
});
