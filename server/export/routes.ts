import { finished } from 'node:stream/promises';

import { today } from '@plumlet/core/calendar/days';
import { exportName } from '@plumlet/core/export/names';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { familyOf } from '../family/families';
import { countTry, type RateLimit } from '../http/rateLimits';
import { takeTurns } from '../jobs/takeTurns';
import { writeExport } from './writeExport';
import { zipStream } from './zipStream';

const EXPORTS_BY_USER: RateLimit = { name: 'export', tries: 10, minutes: 10 };
const STALLED_AFTER_MS = 5 * 60_000;

export function exportRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool, scratch } = dependencies;
  // Writing an export takes a connection for a second or so. Most of the pool stays free for sync.
  const inFamilysTurn = takeTurns({ each: 1, inAll: 3 });

  app.get('/export', { compress: false, exposeHeadRoute: false }, async ({ user }, reply) => {
    await countTry(pool, EXPORTS_BY_USER, user.id);
    const family = await familyOf(pool, user.id);
    await scratch.withFolder(async (folder) => {
      const entries = await inFamilysTurn(family?.id ?? user.id, () =>
        writeExport(dependencies, user.id, folder),
      );
      const { stream, length } = await zipStream(entries);
      reply.raw.setTimeout(STALLED_AFTER_MS, () => reply.raw.destroy());
      void reply
        .type('application/zip')
        .header('Content-Length', length)
        .header('Content-Disposition', `attachment; filename="${exportName(today())}"`)
        .send(stream);
      // Fastify destroys the stream when the client leaves, and logs any failure of it.
      await finished(stream).catch(() => {});
    });
    return reply;
  });
}
