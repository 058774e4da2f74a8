import { setTimeout } from 'node:timers/promises';

import { noteContents } from '../lapses';
import { aQuickBuild, bookFilesOf } from './books';

/** A quick build that counts as printing `memory`, and its unpaid order. */
export async function aBookHolding(server, maker, memory) {
  const build = await aQuickBuild(server, maker);
  const contents = { recordIds: [memory.id], fileIds: memory.data.mediaIds ?? [] };
  await noteContents(server.dependencies.pool, build.id, contents);
  const { body: order } = await maker.post('/book/orders', { buildId: build.id });
  return { build, order };
}

/** False if the user still has book files after some seconds. */
export async function untilFilesAreGone(server, user) {
  for (let tries = 0; tries < 200; tries++) {
    if ((await bookFilesOf(server, user)).length === 0) return true;
    await setTimeout(50);
  }
  return false;
}
