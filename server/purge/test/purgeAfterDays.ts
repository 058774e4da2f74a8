import { purgeDeletedMemories } from '../purgeDeletedMemories';
import { removeUnlistedFiles } from '../removeUnlistedFiles';

/** Runs both jobs as if this many days had passed on the server. */
export async function purgeAfterDays({ dependencies }, days) {
  const earlier = `- interval '${days} days'`;
  await dependencies.pool.query(`
    UPDATE records SET deleted_at = deleted_at ${earlier};
    UPDATE files SET expires_at = expires_at ${earlier}`);
  await purgeDeletedMemories.run(undefined, dependencies);
  await removeUnlistedFiles.run(undefined, dependencies);
}
