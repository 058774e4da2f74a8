import { setImmediate } from 'node:timers/promises';

import { takeTurns } from './takeTurns';

/** Asks for endless work for each owner in turn, and returns those whose work started. */
async function startedAmong(owners, shares) {
  const inTurn = takeTurns(shares);
  const started = [];
  for (const owner of owners) void inTurn(owner, () => new Promise(() => started.push(owner)));
  await setImmediate();
  return started;
}

it('starts one owner’s work however much another has waiting', async () => {
  const started = await startedAmong(['heavy', 'heavy', 'heavy', 'small'], { each: 1, inAll: 2 });

  expect(started).toEqual(['heavy', 'small']);
});

it('starts no more than its limit in all', async () => {
  expect(await startedAmong(['a', 'b', 'c'], { each: 1, inAll: 2 })).toEqual(['a', 'b']);
});

it('goes on after work that fails', async () => {
  const inTurn = takeTurns({ each: 1 });
  inTurn('a', () => Promise.reject(new Error('jam'))).catch(() => {});

  expect(await inTurn('a', async () => 'done')).toBe('done');
});
