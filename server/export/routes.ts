import { dateStyleSchema } from '@plumlet/core/calendar/dateStyle';
import { dateWordsFor } from '@plumlet/core/calendar/wording';
import { finished } from 'node:stream/promises';

import { today } from '@plumlet/core/calendar/days';
import { exportName } from '@plumlet/core/export/names';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { familyOf } from '../family/families';
import { countTry, type RateLimit } from '../http/rateLimits';
import { readInput } from '../http/readInput';
import { sendInTurns, writeInTurn } from './turns';
import { writeExport } from './writeExport';
import { zipStream } from './zipStream';

const EXPORTS_BY_USER: RateLimit = { name: 'export', tries: 10, minutes: 10 };
const STALLED_AFTER_MS = 5 * 60_000;

export function exportRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool, scratch } = dependencies;

  app.get('/export', { compress: false, exposeHeadRoute: false }, async (request, reply) => {
    const { user, query } = request;
    const dateWords = dateWordsFor(readInput(dateStyleSchema, query));
    await countTry(pool, EXPORTS_BY_USER, user.id);
    const familyId = (await familyOf(pool, user.id))?.id ?? user.id;
    await scratch.withFolder(async (folder) => {
      const entries = await writeInTurn(familyId, () =>
        writeExport(dependencies, user.id, folder, dateWords),
      );
      const zip = await zipStream(entries);
      const stream = sendInTurns(familyId, zip.stream);
      reply.raw.setTimeout(STALLED_AFTER_MS, () => reply.raw.destroy());
      void reply
        .type('application/zip')
        .header('Content-Length', zip.length)
        .header('Content-Disposition', `attachment; filename="${exportName(today())}"`)
        .send(stream);
      // Fastify destroys the stream when the client leaves, and logs any failure of it.
      await finished(stream).catch(() => {});
    });
    return reply;
  });
}
