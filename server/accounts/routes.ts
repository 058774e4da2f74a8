import {
  credentialsSchema,
  nameChangeSchema,
  registrationSchema,
  type SessionReply,
} from '@plumlet/core/api/account';
import {
  codeRequestSchema,
  passwordChangeSchema,
  passwordResetSchema,
} from '@plumlet/core/api/passwords';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { clientAddress, countTry } from '../http/rateLimits';
import { readInput } from '../http/readInput';
import { withFollowUps } from '../jobs/followUps';
import { confirmPassword } from './confirmPassword';
import { LIMITS } from './limits';
import { requestCode, resetPassword } from './passwordReset';
import { hashSecret } from './secrets';
import { endSession, startSession, tokenHashOf } from './sessions';
import { signIn } from './signIn';
import { createUser, renameUser, replacePassword } from './users';

export function signInRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.post('/auth/register', async (request): Promise<SessionReply> => {
    const registration = readInput(registrationSchema, request.body);
    await countTry(pool, LIMITS.signUpsByNetwork, clientAddress(request));
    const user = await createUser(pool, registration);
    return { token: await startSession(pool, user.id), user };
  });

  app.post('/auth/login', (request) =>
    signIn(pool, readInput(credentialsSchema, request.body), clientAddress(request)),
  );

  app.post('/auth/reset-code', (request) =>
    requestCode(pool, readInput(codeRequestSchema, request.body).email, clientAddress(request)),
  );

  app.post('/auth/reset', (request) =>
    resetPassword(
      dependencies,
      readInput(passwordResetSchema, request.body),
      clientAddress(request),
    ),
  );
}

export function accountRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.post('/auth/logout', async (request) => {
    await endSession(pool, request);
    return {};
  });

  app.post('/account/name', async (request) => {
    const { displayName } = readInput(nameChangeSchema, request.body);
    await renameUser(pool, request.user.id, displayName);
    return {};
  });

  app.post('/account/password', async (request) => {
    const { currentPassword, newPassword } = readInput(passwordChangeSchema, request.body);
    await confirmPassword(pool, request.user, currentPassword);
    const change = {
      userId: request.user.id,
      passwordHash: await hashSecret(newPassword),
      keptTokenHash: tokenHashOf(request),
    };
    await withFollowUps(dependencies, (operation) => replacePassword(operation, change));
    return {};
  });
}
