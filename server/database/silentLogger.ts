import { Logger } from 'graphile-worker';

/** For the job queue, whose own log quotes errors in full. */
export const silentLogger = new Logger(() => () => {});
