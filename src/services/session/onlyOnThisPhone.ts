import { ALL_KINDS } from '@plumlet/core/records/kinds';

import { countUnsent } from '../store/outbox';
import { countDrafts } from '../store/memoryDrafts';
import type { Account } from './account';

/** How much the server doesn't have. It follows the `queue`, `uploads` and `drafts` topics. */
export async function onlyOnThisPhone({ database, uploads }: Account) {
  const entries = await countUnsent(database, ALL_KINDS);
  const { count: files, bytes } = await uploads.waiting();
  return { entries, files, bytes, drafts: await countDrafts(database) };
}
