import { finished } from 'node:stream';

import type { FastifyRequest, RouteShorthandOptions } from 'fastify';

import { takeTurns } from '../jobs/takeTurns';
import { Refusal } from './refusals';

const senderLeft = () => new Refusal(400, 'invalid', 'The request was cut off.');

/**
 * A route's hooks, which let in so many of a user's requests at once. The others wait with their
 * bodies unread, so they take no memory and no connection to the database.
 */
export function fewAtATime(count: number): RouteShorthandOptions {
  const inTurn = takeTurns(count);
  const turnEnders = new WeakMap<FastifyRequest, () => void>();

  return {
    preParsing(request, _reply, _body, letIn) {
      const untilAnswered = () =>
        new Promise<void>((endTurn) => {
          turnEnders.set(request, endTurn);
          // A parser would wait for ever on a sender that has left already.
          letIn(request.raw.destroyed ? senderLeft() : null);
        });
      void inTurn(request.user.id, untilAnswered);
    },
    // The connection closing isn't enough, since the work goes on when its caller leaves.
    onSend(request, reply, _body, send) {
      finished(reply.raw, () => turnEnders.get(request)?.());
      send();
    },
  };
}
