import { fileIdsOf } from '@plumlet/core/records/anyRecord';

import { idDerivedFrom } from '../database/derivedId';
import type { Transaction } from '../database/transactions';
import { keptMemory } from '../records/keptMemory';
import { readRows, writeRows } from '../records/recordRows';
import type { Member } from '../records/spaces';
import { firstVersion } from '../records/versions';

/** The birth story goes with its owner, but the photos that the partner added are the partner's. */
export async function keepOwnBirthPhotos(transaction: Transaction, { userId, familyId }: Member) {
  const spaces = { personal: userId, shared: familyId };
  const [story] = await readRows(transaction, spaces, ['birthStory']);
  if (!story) return;

  const own = await transaction.query<{ id: string }>(
    'SELECT id FROM files WHERE id = ANY($1) AND owner_id = $2',
    [fileIdsOf(story), userId],
  );
  if (own.rows.length === 0) return;

  const data = keptMemory(story, { words: [], fileIds: own.rows.map(({ id }) => id) });
  const id = idDerivedFrom(familyId, 'birth photos');
  await writeRows(transaction, spaces, [
    firstVersion({ ...story, kind: 'memory', id, space: 'personal', data }, userId),
  ]);
}
