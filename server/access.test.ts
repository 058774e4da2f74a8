import { randomUUID } from 'node:crypto';

import { aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { aQuickBuild, PRINT_SHOP } from './book/test/books';
import { unzip } from './export/test/unzip';
import { ACCESS_TABLE, ROLES } from './test/accessTable';
import { aListeningLink } from './test/listeningLinks';
import { testServer } from './test/testServer';

const [PRIVATE_WORDS, SHARED_WORDS] = ['For my eyes only', 'For the two of us'];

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

async function onePersonForEachRole() {
  const { owner, partner: former } = await server.aFamily();
  await owner.delete('/family/partner');
  const [partner, stranger] = await Promise.all([server.aUser(), server.anOwner()]);
  const usedInvite = (await owner.post('/invites')).body;
  await partner.post('/invites/redeem', usedInvite);
  const signedOut = server.signedOut();
  return {
    owner,
    partner,
    'former partner': former,
    stranger,
    'signed out': signedOut,
    usedInvite,
  };
}

async function belongingsOf(owner) {
  const [sharedPhoto, privatePhoto] = [await owner.uploadPhoto(), await owner.uploadPhoto()];
  const awaitedPrivatePhoto = randomUUID();
  const mediaIds = [privatePhoto, awaitedPrivatePhoto];
  const records = [
    await owner.write('memory', aMemory({ text: SHARED_WORDS, mediaIds: [sharedPhoto] })),
    await owner.write('memory', aMemory({ text: PRIVATE_WORDS, mediaIds, private: true })),
    await owner.write('cycleDay', aCycleDay({ note: PRIVATE_WORDS }), {
      id: 'cycleDay:2025-05-01',
    }),
  ];
  const build = await aQuickBuild(server, owner, PRIVATE_WORDS);
  const order = (await owner.post('/book/orders', { buildId: build.id })).body;
  const link = await aListeningLink(server, owner);
  return { sharedPhoto, privatePhoto, awaitedPrivatePhoto, records, build, order, link };
}

let scene;
beforeAll(async () => {
  const people = await onePersonForEachRole();
  scene = { ...people, ...(await belongingsOf(people.owner)) };
});

function hiddenFrom(role) {
  const owners = [PRIVATE_WORDS, scene.privatePhoto, scene.awaitedPrivatePhoto, scene.order.id];
  const familys = [SHARED_WORDS, scene.sharedPhoto, scene.link.id, scene.owner.familyId];
  return { owner: [], partner: owners }[role] ?? [...owners, ...familys];
}

async function send({ route, params = () => [], body, changesPeople }, role) {
  const cast = changesPeople ? await onePersonForEachRole() : scene;
  const values = params(cast);
  const [method, path] = route.replace(/:\w+/g, () => values.shift()).split(' ');
  return cast[role].call(method, path, await body?.(cast));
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

describe.each(ACCESS_TABLE.map((row) => [`${row.route} ${row.aim ?? ''}`, row]))('%s', (_, row) => {
  it.each(ROLES.map((role, index) => [role, row.statuses[index]]))(
    'answers the %s with %i, and with nothing that isn’t theirs',
    async (role, status) => {
      const reply = await send(row, role);

      const text = await textOf(reply);
      const leaked = hiddenFrom(role).filter((secret) => text.includes(secret));
      expect({ status: reply.status, leaked }).toEqual({ status, leaked: [] });
    },
  );
});
