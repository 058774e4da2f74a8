import { setImmediate } from 'node:timers/promises';

import { takeTurns } from './takeTurns';

it('starts one owner’s work however much another has waiting', async () => {
  const inTurn = takeTurns();
  const started = [];

  for (const owner of ['heavy', 'heavy', 'heavy', 'small']) {
    void inTurn(owner, () => new Promise(() => started.push(owner)));
  }

  await setImmediate();
  expect(started).toEqual(['heavy', 'small']);
});

it('goes on after work that fails', async () => {
  const inTurn = takeTurns();
  inTurn('a', () => Promise.reject(new Error('jam'))).catch(() => {});

  expect(await inTurn('a', async () => 'done')).toBe('done');
});
