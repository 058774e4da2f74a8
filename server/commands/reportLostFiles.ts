import { countOf } from '@plumlet/core/calendar/wording';

import { openFiles } from '../files/openFiles';
import { checkFilesAfter } from '../media/lostFiles';
import type { CommandParts } from './runCommand';

/** Checks every file, and prints how many the store lacks. */
export async function reportLostFiles({ settings, pool }: CommandParts, storeId: string) {
  const parts = { pool, ...(await openFiles({ ...settings, storeId })) };
  let total = 0;
  let afterId: string | undefined;
  do {
    const { lostCount, continueAfter } = await checkFilesAfter(parts, afterId);
    total += lostCount;
    afterId = continueAfter;
  } while (afterId);
  console.log(`${countOf(total, 'file is', 'files are')} missing from the store.`);
}
