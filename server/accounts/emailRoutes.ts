import { emailChangeSchema, emailConfirmationSchema } from '@plumlet/core/api/account';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import { countTry } from '../http/rateLimits';
import { readInput } from '../http/readInput';
import { confirmPassword } from './confirmPassword';
import { cancelEmailChange, changeEmail, confirmEmail, resendEmailCode } from './emailChange';
import { LIMITS } from './limits';

export function emailRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;
  const limited = {
    preHandler: ({ user }: FastifyRequest) => countTry(pool, LIMITS.emailCallsByUser, user.id),
  };

  app.post('/account/email', limited, async ({ user, body }) => {
    const { email, password } = readInput(emailChangeSchema, body);
    await confirmPassword(pool, user, password);
    await changeEmail(dependencies, user.id, email);
    return {};
  });

  app.post('/account/email/code', limited, async ({ user }) => {
    await resendEmailCode(pool, user);
    return {};
  });

  app.post('/account/email/confirm', limited, async ({ user, body }) => {
    await confirmEmail(dependencies, user.id, readInput(emailConfirmationSchema, body).code);
    return {};
  });

  app.delete('/account/email/change', limited, async ({ user }) => {
    await cancelEmailChange(pool, user.id);
    return {};
  });
}
