import { createHash, randomBytes } from 'node:crypto';

import type { User } from '@plumlet/core/api/account';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { prepared } from '../database/prepared';
import type { Queryable } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusals';
import { rememberPhone } from './knownPhones';
import { USER_COLUMNS } from './users';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    user: User;
  }
}

// A token is 256 random bits, so a fast hash is enough to make a stolen table useless.
const hashOf = (token: string) => createHash('sha256').update(token).digest();

export const tokenHashOf = (request: FastifyRequest) =>
  hashOf(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

export async function startSession(
  database: Queryable,
  userId: string,
  phoneKey?: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    hashOf(token),
    userId,
  ]);
  await rememberPhone(database, userId, phoneKey);
  return token;
}

export async function endSession(database: Queryable, request: FastifyRequest) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHashOf(request)]);
}

export function requireSession(app: FastifyInstance, { pool }: Dependencies) {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    const { rows } = await pool.query<User>(
      prepared(
        `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1`,
        [tokenHashOf(request)],
      ),
    );
    if (!rows[0]) throw signedOut();
    request.user = rows[0];
    // A phone's HTTP cache would keep the journal outside its encrypted database.
    reply.header('Cache-Control', 'no-store');
  });
}
