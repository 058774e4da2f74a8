import { once } from 'node:events';
import { request } from 'node:http';

import Fastify from 'fastify';

import { until } from '../test/until';
import { fewAtATime } from './fewAtATime';

let app, url, arrived, started, finishWork;

beforeEach(async () => {
  [arrived, started] = [[], []];
  const work = new Promise((resolve) => (finishWork = resolve));
  app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (request) => {
    request.user = request.query;
    arrived.push(request.raw);
  });
  app.post('/', fewAtATime(1), async ({ user }) => {
    started.push(user.id);
    await work;
    return {};
  });
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterEach(() => app.close());

/** Resolves once the server has the request. */
async function send(userId) {
  const place = arrived.length;
  const headers = { 'content-type': 'application/json' };
  const sent = request(`${url}/?id=${userId}`, { method: 'POST', headers });
  sent.on('error', () => {}).end('{}');
  await until(() => arrived[place]);
  return {
    status: async () => (await once(sent, 'response'))[0].statusCode,
    hangUp: () => sent.destroy() && until(() => arrived[place].socket.destroyed),
  };
}

it('holds back a user’s next request, and nobody else’s', async () => {
  for (const userId of ['sam', 'sam', 'robin']) await send(userId);

  await until(() => started.includes('robin'));
  expect(started).toEqual(['sam', 'robin']);
});

it('keeps the turn of a caller who left until their work is done', async () => {
  await (await send('sam')).hangUp();

  for (const userId of ['sam', 'robin']) await send(userId);

  await until(() => started.includes('robin'));
  expect(started).toEqual(['sam', 'robin']);
});

it('answers a request that waited behind callers who left', async () => {
  await (await send('sam')).hangUp();
  await (await send('sam')).hangUp();
  const last = await send('sam');

  finishWork();

  expect(await last.status()).toBe(200);
});
