import { hash } from 'node:crypto';

import type { Build } from '@plumlet/core/api/book';
import {
  codesIn,
  photosIn,
  type BuildRequest,
  type PressVolume,
} from '@plumlet/core/api/bookPages';

import { actAs, inTransaction, type Transaction } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { notFound, Refusal } from '../../http/refusals';
import { lockSpaces, type Member } from '../../records/spaces';
import { noteContents } from '../lapses';
import { linksTo, withLinks } from '../listening/links';
import { queueBuild } from './buildBook';
import { checkContents } from './checkContents';
import { clearCropsLater } from './cropJobs';

const MAX_UNFINISHED_BUILDS = 3;

/** Freezes the pages that the parent previewed. Asking again for the same pages finds their build. */
export function requestBuild(
  { pool, settings }: Dependencies,
  userId: string,
  request: BuildRequest,
): Promise<Build> {
  const { volume } = request;
  return inTransaction(pool, async (transaction) => {
    const { shared: familyId } = await lockSpaces(transaction, userId);
    if (!familyId) throw notFound();
    const { contents, tokens } = await actAs(transaction, userId, async () => ({
      contents: await checkContents(transaction, request),
      tokens: await linksTo(transaction, familyId, codesIn(volume)),
    }));
    const linked = withLinks(volume, tokens, settings);
    const build = await findOrQueueBuild(transaction, { userId, familyId }, linked);
    await noteContents(transaction, build.id, contents);
    return build;
  });
}

async function findOrQueueBuild(
  transaction: Transaction,
  { userId, familyId }: Member,
  volume: PressVolume,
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

  const { title, number, volumeCount, format, pages } = volume;
  const inserted = await transaction.query<Build>(
    `INSERT INTO book_builds (
       user_id, family_id, fingerprint, title, volume, volume_count, format, page_count, layout
     )
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9
     WHERE (SELECT count(*) FROM book_builds WHERE user_id = $1 AND status = 'building') < $10
     RETURNING id, status, progress`,
    [...key, title, number, volumeCount, format, pages.length, layout, MAX_UNFINISHED_BUILDS],
  );
  const [build] = inserted.rows;
  if (!build) throw tooManyBuilds();
  await queueBuild(transaction, { id: build.id, familyId });
  await clearCropsLater(transaction, familyId, photosIn(volume));
  return build;
}

const tooManyBuilds = () =>
  new Refusal(
    429,
    'too_many_builds',
    `${MAX_UNFINISHED_BUILDS} of your books are being made already. Please try again in a few minutes.`,
  );
