import multipart from '@fastify/multipart';
import { BARE_FILE, MEDIA_SIZES } from '@plumlet/core/api/media';
import { isUuid } from '@plumlet/core/records/fields';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';

import { asUser } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { mediaFolder } from '../files/keys';
import { fewAtATime } from '../http/fewAtATime';
import { countTry, type RateLimit } from '../http/rateLimits';
import { readInput } from '../http/readInput';
import { notFound } from '../http/refusals';
import { kindOfStoredFile } from '../records/fileRows';
import { checkFiles } from './lostFiles';
import { receiveUpload } from './receiveUpload';
import { sendMedia } from './sendMedia';

export const UPLOADS_BY_USER: RateLimit = {
  name: 'upload',
  tries: 20_000,
  minutes: 60,
  reason: 'That’s a lot of photos, clips and recordings at once.',
};
/** Each waits in the scratch space until it is prepared. */
const UPLOADS_AT_ONCE = 8;

const downloadQuery = object({ size: string().oneOf(MEDIA_SIZES).default('full') });

export function mediaRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.register(multipart, {
    // A file's limit depends on its kind, so `saveForm` applies it.
    limits: { fileSize: Infinity, files: 1, fields: 8, fieldSize: 200 },
  });

  // `saveForm` streams it.
  app.addContentTypeParser(BARE_FILE, (_request, _body, done) => done(null));

  app.post('/media', fewAtATime(UPLOADS_AT_ONCE), async (request) => {
    await countTry(pool, UPLOADS_BY_USER, request.user.id);
    return { storageKey: mediaFolder(await receiveUpload(request, dependencies)) };
  });

  app.get<{ Params: { id: string } }>('/media/:id', async (request, reply) => {
    const { id } = request.params;
    const { size } = readInput(downloadQuery, request.query);
    if (!isUuid(id)) throw notFound();
    const kind = await asUser(pool, request.user.id, (transaction) =>
      kindOfStoredFile(transaction, id),
    );
    if (!kind) throw notFound();
    // A phone drops its own copy on this answer, so one that is cut short mustn't pass.
    if (request.method === 'HEAD' && (await checkFiles(dependencies, [id])).length > 0) {
      throw notFound();
    }
    return sendMedia(reply, dependencies, { id, kind, size });
  });
}
