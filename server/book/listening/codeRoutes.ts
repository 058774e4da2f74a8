import { linkChangeSchema } from '@plumlet/core/api/book';
import type { FastifyInstance } from 'fastify';

import { asUser } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { readInput } from '../../http/readInput';
import { familyCodes } from './codes';
import { silenceCodes, switchCode } from './switches';

/** Where either parent sees and switches the family's printed codes. */
export function codeRoutes(app: FastifyInstance, dependencies: Dependencies) {
  app.get('/book/links', async ({ user }) => ({
    links: await asUser(dependencies.pool, user.id, familyCodes),
  }));

  app.put<{ Params: { id: string } }>('/book/links/:id', async ({ user, params, body }) => {
    const { isOn } = readInput(linkChangeSchema, body);
    await switchCode(dependencies, user.id, params.id, isOn);
    return { isOn };
  });

  app.post('/book/links/silence', async ({ user }) => {
    await silenceCodes(dependencies, user.id);
    return { isOn: false };
  });
}
