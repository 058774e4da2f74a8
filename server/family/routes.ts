import { inviteCodeSchema } from '@plumlet/core/api/family';
import type { FastifyInstance } from 'fastify';

import { inTransaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { clientAddress, countTry, type RateLimit } from '../http/rateLimits';
import { readInput } from '../http/readInput';
import { withFollowUps } from '../jobs/followUps';
import { cancelInvite, createInvite, liveInviteOf } from './invites';
import { endPartnership, redeemInvite, startFamily } from './membership';

const INVITES_PER_USER: RateLimit = { name: 'invites', tries: 30, minutes: 60 };
const CODES_PER_USER: RateLimit = { name: 'invite-codes', tries: 10, minutes: 15 };
export const CODES_PER_ADDRESS: RateLimit = {
  name: 'invite-codes-address',
  tries: 300,
  minutes: 15,
};

export function familyRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.post('/family', ({ user }) =>
    withFollowUps(dependencies, (operation) => startFamily(operation, user.id)),
  );

  app.delete('/family/partner', async ({ user }) => {
    await withFollowUps(dependencies, (operation) => endPartnership(operation, user.id));
    return {};
  });

  app.post('/invites', async ({ user }) => {
    await countTry(pool, INVITES_PER_USER, user.id);
    return inTransaction(pool, (transaction) => createInvite(transaction, user.id));
  });

  app.get('/invites', async ({ user }) => ({ invite: await liveInviteOf(pool, user.id) }));

  app.delete('/invites', async ({ user }) => {
    await cancelInvite(pool, user.id);
    return {};
  });

  app.post('/invites/redeem', async (request) => {
    const userId = request.user.id;
    const { code } = readInput(inviteCodeSchema, request.body);
    await countTry(pool, CODES_PER_USER, userId);
    await countTry(pool, CODES_PER_ADDRESS, clientAddress(request));
    return withFollowUps(dependencies, (operation) => redeemInvite(operation, userId, code));
  });
}
