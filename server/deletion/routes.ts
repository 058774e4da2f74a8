import { deletionSchema } from '@plumlet/core/api/family';
import type { FastifyInstance } from 'fastify';

import { confirmPassword } from '../accounts/confirmPassword';
import { wasDeleted } from '../accounts/deletedAccounts';
import type { Dependencies } from '../dependencies';
import { readInput } from '../http/readInput';
import { deleteForGood } from './deleteForGood';

export function deletionRoutes(app: FastifyInstance, dependencies: Dependencies) {
  app.delete('/account', async ({ user, body }) => {
    await confirmPassword(dependencies.pool, user, readInput(deletionSchema, body).password);
    await deleteForGood(dependencies, user.id);
    return {};
  });
}

/** Needs no session, since the phones of a deleted account have none. */
export function deletedAccountRoutes(app: FastifyInstance, { pool }: Dependencies) {
  app.get<{ Params: { id: string } }>('/deleted-accounts/:id', async ({ params }, reply) => {
    reply.header('Cache-Control', 'no-store');
    return { isDeleted: await wasDeleted(pool, params.id) };
  });
}
