import { randomUUID } from 'node:crypto';

import { aCycleDay, aMemory, someLines } from '@plumlet/core/test/builders';

import { anOrder, aQuickBuild } from '../book/test/books';
import { aListeningLink } from './listeningLinks';

export const [PRIVATE_WORDS, SHARED_WORDS] = ['For my eyes only', 'For the two of us'];

async function onePersonForEachRole(server) {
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

async function belongingsOf(server, owner) {
  const [sharedPhoto, privatePhoto] = [await owner.uploadPhoto(), await owner.uploadPhoto()];
  const awaitedPrivatePhoto = randomUUID();
  const mediaIds = [privatePhoto, awaitedPrivatePhoto];
  const records = [
    await owner.write('memory', aMemory({ text: SHARED_WORDS, mediaIds: [sharedPhoto] })),
    await owner.write('memory', aMemory({ text: PRIVATE_WORDS, mediaIds, private: true })),
    await owner.write('cycleDay', aCycleDay({ note: PRIVATE_WORDS }), {
      id: 'cycleDay:2025-05-01',
    }),
    await owner.write(
      'addedLines',
      someLines(randomUUID(), { text: PRIVATE_WORDS, private: true }),
    ),
  ];
  const build = await aQuickBuild(server, owner, PRIVATE_WORDS);
  const order = (await owner.post('/book/orders', { buildId: build.id })).body;
  const orderToDiscard = await anOrder(server, owner);
  const link = await aListeningLink(server, owner);
  return {
    sharedPhoto,
    privatePhoto,
    awaitedPrivatePhoto,
    records,
    build,
    order,
    orderToDiscard,
    link,
  };
}

/** The people and the things that the rows of the access table are aimed at. */
export async function aScene(server) {
  const people = await onePersonForEachRole(server);
  return { server, ...people, ...(await belongingsOf(server, people.owner)) };
}

/** Makes a row's request in one of the roles. */
export async function send(scene, { route, params = () => [], body, changesPeople }, role) {
  const cast = changesPeople ? await onePersonForEachRole(scene.server) : scene;
  const values = params(cast);
  const [method, path] = route.replace(/:\w+/g, () => values.shift()).split(' ');
  return cast[role].call(method, path, await body?.(cast));
}
