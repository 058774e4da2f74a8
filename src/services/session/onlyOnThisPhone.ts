import { countDrafts } from '../writing/drafts';
import type { Account } from './account';

/** How much the server doesn't have. It follows the `queue`, `uploads` and `drafts` topics. */
export async function onlyOnThisPhone({ database, uploads }: Account) {
  const [unsent] = await database.query<{ count: number }>(
    'SELECT count(*) AS count FROM records WHERE edit_id IS NOT NULL',
  );
  const { count: files, bytes } = await uploads.waiting();
  return { entries: unsent?.count ?? 0, files, bytes, drafts: await countDrafts(database) };
}
