import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { startFamily } from './families';

export function familyRoutes(app: FastifyInstance, { pool }: Dependencies) {
  app.post('/family', (request) => startFamily(pool, request.user.id));
}
