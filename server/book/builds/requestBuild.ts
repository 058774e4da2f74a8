import { hash } from 'node:crypto';

import type { Build } from '@plumlet/core/api/book';
import type { Volume } from '@plumlet/core/book/types';

import { actAs, inTransaction, type Transaction } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { countTry, type RateLimit } from '../../http/rateLimits';
import { notFound, Refusal } from '../../http/refusals';
import { lockSpaces, type Member } from '../../records/spaces';
import { noteHeldMemories } from '../lapses';
import { linksTo, withLinks } from '../listening/links';
import { queueBuild } from './buildBook';
import { previewedVolume, type VolumeRequest } from './previewedVolume';
import { requireStoredFiles } from './storedFiles';

const REQUESTS_BY_USER: RateLimit = { name: 'book-build', tries: 30, minutes: 60 };
const MAX_UNFINISHED_BUILDS = 3;

/** Freezes the pages that the parent previewed. Asking again for the same pages finds their build. */
export async function requestBuild(
  dependencies: Dependencies,
  userId: string,
  request: VolumeRequest,
): Promise<Build> {
  const { pool, settings } = dependencies;
  await countTry(pool, REQUESTS_BY_USER, userId);
  const previewed = await previewedVolume(dependencies, userId, request);
  if (!previewed) {
    throw new Refusal(409, 'pages_differ', 'The journal has changed. Please take another look.');
  }

  const { volume, fileIds, recordings, heldMemories } = previewed;
  return inTransaction(pool, async (transaction) => {
    const { shared: familyId } = await lockSpaces(transaction, userId);
    if (!familyId) throw notFound();
    const tokens = await actAs(transaction, userId, async () => {
      await requireStoredFiles(transaction, fileIds);
      return linksTo(transaction, familyId, recordings);
    });
    const linked = withLinks(volume, tokens, settings);
    const build = await findOrQueueBuild(transaction, { userId, familyId }, linked);
    await noteHeldMemories(transaction, build.id, heldMemories);
    return build;
  });
}

async function findOrQueueBuild(
  transaction: Transaction,
  { userId, familyId }: Member,
  volume: Volume,
) {
  const layout = JSON.stringify(volume);
  const key = [userId, familyId, hash('sha256', layout)];
  const existing = await transaction.query<Build>(
    `UPDATE book_builds SET wanted_at = now()
     WHERE (user_id, family_id, fingerprint) = ($1, $2, $3) AND status <> 'failed'
     RETURNING id, status, progress`,
    key,
  );
  if (existing.rows[0]) return existing.rows[0];

  const inserted = await transaction.query<Build>(
    `INSERT INTO book_builds (user_id, family_id, fingerprint, title, volume, page_count, layout)
     SELECT $1, $2, $3, $4, $5, $6, $7
     WHERE (SELECT count(*) FROM book_builds WHERE user_id = $1 AND status = 'building') < $8
     RETURNING id, status, progress`,
    [...key, volume.title, volume.number, volume.pages.length, layout, MAX_UNFINISHED_BUILDS],
  );
  const [build] = inserted.rows;
  if (!build) throw tooManyBuilds();
  await queueBuild(transaction, { id: build.id, familyId });
  return build;
}

const tooManyBuilds = () =>
  new Refusal(
    429,
    'too_many_builds',
    `${MAX_UNFINISHED_BUILDS} of your books are being made already. Please try again in a few minutes.`,
  );
