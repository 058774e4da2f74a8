import {
  credentialsSchema,
  nameChangeSchema,
  registrationSchema,
  signOutSchema,
  signUpCodeRequestSchema,
  type SessionReply,
} from '@plumlet/core/api/account';
import {
  codeRequestSchema,
  passwordChangeSchema,
  passwordResetSchema,
} from '@plumlet/core/api/passwords';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { clientAddress } from '../http/rateLimits';
import { readInput } from '../http/readInput';
import { withFollowUps } from '../jobs/followUps';
import { countCodeRequest, wrongCode } from './codes';
import { confirmPassword } from './confirmPassword';
import { phoneAsRequester, sendEmailCode } from './emailCodes';
import { emailRoutes } from './emailRoutes';
import { rememberPhone } from './knownPhones';
import { applyReset, checkReset, requestReset, sendResetCode } from './passwordReset';
import { register } from './register';
import { endSession, startSession, tokenHashOf } from './sessions';
import { signIn } from './signIn';
import { renameUser, replacePassword } from './users';

export function signInRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.post('/auth/register', (request) =>
    register(dependencies, readInput(registrationSchema, request.body), clientAddress(request)),
  );

  app.post('/auth/sign-up-code', async (request) => {
    const asked = readInput(signUpCodeRequestSchema, request.body);
    await countCodeRequest(pool, asked.email, clientAddress(request));
    await sendEmailCode(pool, phoneAsRequester(asked), asked.email);
    return {};
  });

  app.post('/auth/login', (request) =>
    signIn(pool, readInput(credentialsSchema, request.body), clientAddress(request)),
  );

  app.post('/auth/reset-code', async (request) => {
    const asked = readInput(codeRequestSchema, request.body);
    await countCodeRequest(pool, asked.email, clientAddress(request));
    return requestReset(pool, asked);
  });

  app.post('/auth/reset', async (request): Promise<SessionReply> => {
    const sent = readInput(passwordResetSchema, request.body);
    const reset = await checkReset(dependencies, sent, clientAddress(request));
    return withFollowUps(dependencies, async (operation) => {
      const user = await applyReset(operation, reset);
      return { token: await startSession(operation.transaction, user.id, sent.phoneKey), user };
    });
  });
}

export function accountRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.post('/auth/logout', async (request) => {
    // The phone may have signed in before its app was updated, and so without its key.
    await rememberPhone(pool, request.user.id, readInput(signOutSchema, request.body).phoneKey);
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
      passwordHash: await dependencies.hashSecret(newPassword),
      keptTokenHash: tokenHashOf(request),
    };
    await withFollowUps(dependencies, (operation) => replacePassword(operation, change));
    return {};
  });

  app.post('/account/reset-code', async (request) => {
    await countCodeRequest(pool, request.user.email, clientAddress(request));
    return sendResetCode(pool, request.user.id);
  });

  app.post('/account/reset', async (request) => {
    const sent = readInput(passwordResetSchema, request.body);
    const reset = await checkReset(dependencies, sent, clientAddress(request));
    if (reset.userId !== request.user.id) throw wrongCode();
    await withFollowUps(dependencies, (operation) =>
      applyReset(operation, reset, tokenHashOf(request)),
    );
    return {};
  });

  emailRoutes(app, dependencies);
}
