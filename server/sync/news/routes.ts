import { finished } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';

import { LONGEST_WAIT_SECONDS, type NewsMarks } from '@plumlet/core/api/sync';
import type { FastifyInstance } from 'fastify';
import { number, object, string } from 'yup';

import { tokenHashOf } from '../../accounts/sessions';
import type { Dependencies } from '../../dependencies';
import { readInput } from '../../http/readInput';
import { Refusal } from '../../http/refusals';
import { Alarm } from './Alarm';
import { marksOf } from './marks';
import { WakeUps } from './WakeUps';

/** On one instance. A phone holds one, and may leave another behind when it changes network. */
export const WAITS_BY_USER = 10;

const newsQuery = object({
  journal: string().default(''),
  files: string().default(''),
  notifications: string().default(''),
  seconds: number().min(0).max(LONGEST_WAIT_SECONDS).default(LONGEST_WAIT_SECONDS),
});

const tooManyWaiting = () =>
  new Refusal(429, 'too_many_tries', 'This account is open on too many phones at once.', {
    'Retry-After': LONGEST_WAIT_SECONDS,
  });

/** A long poll. While it waits, it holds no connection to the database. */
export function newsRoute(app: FastifyInstance, { pool }: Dependencies) {
  const wakeUps = new WakeUps(pool.options);
  app.addHook('preClose', () => wakeUps.close());

  app.get('/sync/news', async (request, reply): Promise<NewsMarks> => {
    const { seconds, journal, files, notifications } = readInput(newsQuery, request.query);
    const known = { journal, files, notifications };
    if (wakeUps.countFor(request.user.id) >= WAITS_BY_USER) throw tooManyWaiting();

    const alarm = new Alarm();
    const unsubscribe = wakeUps.subscribe(request.user.id, {
      onWake: alarm.ring,
      onInterrupt: alarm.stop,
    });
    const timer = setTimeout(alarm.stop, seconds * 1000);
    finished(reply.raw, alarm.stop);
    try {
      await wakeUps.ready();
      do {
        const marks = await marksOf(pool, tokenHashOf(request));
        if (!isDeepStrictEqual(marks, known)) return marks;
      } while (await alarm.rings());
      return known;
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
  });
}
