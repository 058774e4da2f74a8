import {
  credentialsSchema,
  registrationSchema,
  type SessionReply,
} from '@plumlet/core/api/account';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusals';
import { endSession, startSession } from './sessions';
import { createUser, userWithCredentials } from './users';

export function signInRoutes(app: FastifyInstance, { pool }: Dependencies) {
  app.post('/auth/register', async (request): Promise<SessionReply> => {
    const user = await createUser(pool, registrationSchema.validateSync(request.body));
    return { token: await startSession(pool, user.id), user };
  });

  app.post('/auth/login', async (request): Promise<SessionReply> => {
    const user = await userWithCredentials(pool, credentialsSchema.validateSync(request.body));
    if (!user) throw new Refusal(401, 'wrong_credentials', 'That email and password don’t match.');
    return { token: await startSession(pool, user.id), user };
  });
}

export function accountRoutes(app: FastifyInstance, { pool }: Dependencies) {
  app.post('/auth/logout', async (request) => {
    await endSession(pool, request);
    return {};
  });
}
