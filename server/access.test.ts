import { PRINT_SHOP } from './book/test/books';
import { unzip } from './export/test/unzip';
import { ACCESS_TABLE, ROLES } from './test/accessTable';
import { aScene, PRIVATE_WORDS, send, SHARED_WORDS } from './test/scene';
import { testServer } from './test/testServer';

const registeredRoutes = new Set();
const server = testServer(
  { printShop: PRINT_SHOP },
  {
    beforeListening: (app) =>
      app.addHook('onRoute', ({ method, url }) => {
        // Fastify answers HEAD with the handler of GET.
        registeredRoutes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
      }),
  },
);

let scene;
beforeAll(async () => {
  scene = await aScene(server);
});

function hiddenFrom(role) {
  const owners = [PRIVATE_WORDS, scene.privatePhoto, scene.awaitedPrivatePhoto, scene.order.id];
  const familys = [SHARED_WORDS, scene.sharedPhoto, scene.link.id, scene.owner.familyId];
  return { owner: [], partner: owners }[role] ?? [...owners, ...familys];
}

async function textOf({ headers, body }) {
  if (headers.get('content-type') === 'application/zip') {
    return Object.entries(await unzip(body)).join();
  }
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

it('has a row for every route that the server registers', () => {
  expect(new Set(ACCESS_TABLE.map(({ route }) => route))).toEqual(registeredRoutes);
});

it.each(['GET /sync/pull', 'GET /export'])(
  'can read private words in the reply to %s, as it must to notice a leak',
  async (route) => {
    expect(await textOf(await send(scene, { route }, 'owner'))).toContain(PRIVATE_WORDS);
  },
);

describe.each(ACCESS_TABLE.map((row) => [`${row.route} ${row.aim ?? ''}`, row]))('%s', (_, row) => {
  describe.each(ROLES.map((role, index) => [role, row.statuses[index]]))(
    'for the %s',
    (role, status) => {
      let reply;
      beforeAll(async () => {
        reply = await send(scene, row, role);
      });

      it(`answers ${status}`, () => {
        expect(reply.status).toBe(status);
      });

      it('holds nothing that isn’t theirs', async () => {
        const text = await textOf(reply);

        expect(hiddenFrom(role).filter((secret) => text.includes(secret))).toEqual([]);
      });
    },
  );
});
