import { photosOf, type Memory } from '@plumlet/core/records/memory';

import type { Transaction } from '../database/transactions';
import type { Member } from '../family/spaces';
import { asMemory, idDerivedFrom } from '../sync/keptCopies';
import { readRows, writeRows } from '../sync/recordRows';

/** The birth story goes with its owner, but the photos that the partner added are the partner's. */
export async function keepOwnBirthPhotos(transaction: Transaction, { userId, familyId }: Member) {
  const spaces = { personal: userId, shared: familyId };
  const [row] = await readRows(transaction, spaces, ['birthStory']);
  const story = row && asMemory(row);
  if (!story) return;

  const own = await transaction.query<{ id: string }>(
    'SELECT id FROM files WHERE id = ANY($1) AND owner_id = $2',
    [story.mediaIds, userId],
  );
  // The text and the captions may be the owner's words.
  const photos = photosOf(story)
    .filter((photo) => own.rows.some(({ id }) => id === photo.id))
    .map(({ id, width, height }) => ({ id, width, height }));
  if (photos.length === 0) return;

  const mediaIds = photos.map(({ id }) => id);
  const data: Memory = { ...story, title: 'Photos from the birth', text: '', mediaIds, photos };
  await writeRows(transaction, spaces, [
    {
      ...row,
      kind: 'memory',
      id: idDerivedFrom(familyId, 'birth photos'),
      space: 'personal',
      authorId: userId,
      editorId: userId,
      data,
    },
  ]);
}
