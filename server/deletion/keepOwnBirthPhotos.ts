import type { Transaction } from '../database/transactions';
import type { Member } from '../family/spaces';
import { asMemory, birthPhotosAlone, idDerivedFrom } from '../sync/keptCopies';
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
  const ownIds = own.rows.map(({ id }) => id);
  const data = birthPhotosAlone(story, ownIds);
  if (!data) return;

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
