import type { CropsRequest } from '@plumlet/core/api/bookPages';
import type { FastifyInstance } from 'fastify';

import { actAs, inTransaction } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { countTry, type RateLimit } from '../../http/rateLimits';
import { notFound } from '../../http/refusals';
import { lockSpaces } from '../../records/spaces';
import { queueCrops } from './cropJobs';
import { cropsRequestSchema } from './pagesSchema';
import { readWithSchema } from './readBuildRequest';
import { storedFileIds } from './storedFiles';

const CROPS_BY_USER: RateLimit = { name: 'book-crops', tries: 10_000, minutes: 60 };
const MAX_BODY_BYTES = 1024 * 1024;

/** Passes over a photo that isn't uploaded yet, or isn't the parent's to see. */
export function cropsRoute(app: FastifyInstance, { pool }: Dependencies) {
  app.post('/book/crops', { bodyLimit: MAX_BODY_BYTES }, async (request, reply) => {
    const userId = request.user.id;
    const { crops } = readWithSchema<CropsRequest>(request, cropsRequestSchema);
    await countTry(pool, CROPS_BY_USER, userId, crops.length);

    await inTransaction(pool, async (transaction) => {
      const { shared: familyId } = await lockSpaces(transaction, userId);
      if (!familyId) throw notFound();
      const photoIds = crops.map(({ photoId }) => photoId);
      const stored = await actAs(transaction, userId, () => storedFileIds(transaction, photoIds));
      const wanted = crops.filter(({ photoId }) => stored.has(photoId));
      await queueCrops(transaction, familyId, wanted);
    });
    return reply.code(204).send();
  });
}
