import multipart from '@fastify/multipart';
import { MAX_UPLOAD_MEGABYTES, MEDIA_SIZES } from '@plumlet/core/api/media';
import { isUuid } from '@plumlet/core/records/fields';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';

import { asUser } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { mediaFolder } from '../files/keys';
import { readInput } from '../http/readInput';
import { notFound } from '../http/refusals';
import { kindOfStoredFile } from '../records/fileRows';
import { receiveUpload } from './receiveUpload';
import { sendMedia } from './sendMedia';

const downloadQuery = object({ size: string().oneOf(MEDIA_SIZES).default('full') });

export function mediaRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, files: 1, fields: 8, fieldSize: 200 },
  });

  app.post('/media', async (request) => ({
    storageKey: mediaFolder(await receiveUpload(request, dependencies)),
  }));

  app.get<{ Params: { id: string } }>('/media/:id', async (request, reply) => {
    const { id } = request.params;
    const { size } = readInput(downloadQuery, request.query);
    if (!isUuid(id)) throw notFound();
    const kind = await asUser(pool, request.user.id, (transaction) =>
      kindOfStoredFile(transaction, id),
    );
    if (!kind) throw notFound();
    return sendMedia(reply, dependencies, { id, kind, size });
  });
}
