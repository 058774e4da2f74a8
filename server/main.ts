import { readSettings, SetupError } from './settings';
import { startServer, type RunningServer } from './startServer';

// Docker kills after ten seconds, which is sooner than the other usual supervisors.
const EXIT_WITHIN_MS = 9_000;

function stopOnSignal({ app, stop }: RunningServer) {
  let isStopping = false;

  function giveUp() {
    app.log.error('work was cut short by the shutdown');
    process.exit(1);
  }

  function onSignal() {
    // A signal to the whole process group arrives twice, since npm passes its own on.
    if (isStopping) return;
    isStopping = true;
    app.log.info('shutting down');
    setTimeout(giveUp, EXIT_WITHIN_MS).unref();
    void stop();
  }

  process.on('SIGTERM', onSignal).on('SIGINT', onSignal);
}

async function main() {
  const server = await startServer(readSettings(process.env));
  stopOnSignal(server);
  // Node would print the whole error, which can quote a journal.
  process.on('uncaughtException', (error) => {
    server.app.log.fatal({ err: error }, 'crashed');
    process.exit(1);
  });
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `Plumlet can’t start. ${error.message}` : error);
  process.exit(1);
});
