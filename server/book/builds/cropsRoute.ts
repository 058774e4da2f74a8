import type { CropsRequest } from '@plumlet/core/api/bookPages';
import type { FastifyInstance } from 'fastify';

import { asUser } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { familyOf } from '../../family/families';
import { countTry, type RateLimit } from '../../http/rateLimits';
import { notFound } from '../../http/refusals';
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

    const family = await familyOf(pool, userId);
    if (!family) throw notFound();
    const photoIds = crops.map(({ photoId }) => photoId);
    const stored = await asUser(pool, userId, (transaction) =>
      storedFileIds(transaction, photoIds),
    );
    const wanted = crops.filter(({ photoId }) => stored.has(photoId));
    await queueCrops(pool, family.id, wanted);
    return reply.code(204).send();
  });
}
