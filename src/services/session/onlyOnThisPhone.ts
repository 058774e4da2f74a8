import { countDrafts } from '../store/memoryDrafts';
import type { Account } from './account';

/** How much the server doesn't have. It follows the `queue`, `uploads` and `drafts` topics. */
export async function onlyOnThisPhone({ database, pusher, uploads }: Account) {
  const entries = await pusher.countUnsent();
  const { count: files, bytes } = await uploads.waiting();
  return { entries, files, bytes, drafts: await countDrafts(database) };
}
