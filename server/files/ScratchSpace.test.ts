import { mkdirSync, readdirSync, utimesSync } from 'node:fs';
import path from 'node:path';

import { subHours } from 'date-fns/subHours';

import { ScratchSpace } from './ScratchSpace';
import { aTemporaryFolder } from './test/temporaryFolder';

it('clears after a day what a killed server left behind', async () => {
  const root = aTemporaryFolder();
  for (const hours of [23, 25]) {
    const folder = path.join(root, `${hours} hours old`);
    const time = subHours(new Date(), hours);
    mkdirSync(folder);
    utimesSync(folder, time, time);
  }

  await new ScratchSpace(root).clearAbandoned();

  expect(readdirSync(root)).toEqual(['23 hours old']);
});
