import { wordsIn } from '@plumlet/core/merge/losses';
import { fileIdsOf } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';

import { idDerivedFrom } from '../database/derivedId';
import type { Transaction } from '../database/transactions';
import { writersOf } from '../records/fieldEdits';
import { keptRow } from '../records/formerFamily';
import { keptMemory } from '../records/keptMemory';
import type { RecordRow } from '../records/RecordRow';
import { selectRows, writeRows } from '../records/recordRows';
import type { Member } from '../records/spaces';
import { firstVersion } from '../records/versions';

/** The family goes with its owner, but all that the partner wrote in it stays theirs, as private. */
export async function keepPartnersWriting(transaction: Transaction, partner: Member) {
  const { userId, familyId } = partner;
  const rows = await selectRows(
    transaction,
    `space_id = $1 AND kind <> 'memory' AND data IS NOT NULL
       AND ($2::uuid IN (author_id, editor_id) OR editors_in(field_edits) ? $2::text OR id = 'birthStory')`,
    [familyId, userId],
  );
  const ownFiles = await transaction.query<{ id: string }>(
    'SELECT id FROM files WHERE id = ANY($1) AND owner_id = $2',
    [rows.flatMap(fileIdsOf), userId],
  );
  const ownFileIds = ownFiles.rows.map(({ id }) => id);

  const kept = rows.flatMap((row) => {
    const isOwnEntry = row.authorId === userId && rulesOf(row.kind).space === 'sharedUnlessPrivate';
    return isOwnEntry
      ? keptRow(withoutOthersWords(row, userId), partner)
      : ownPartOf(row, partner, ownFileIds);
  });
  await writeRows(transaction, { personal: userId, shared: null }, kept);
}

function withoutOthersWords(row: RecordRow, userId: string): RecordRow {
  const othersKeys = [...wordsIn(row.kind, row.data).keys()].filter(
    (key) => !writersOf(row, key).includes(userId),
  );
  return {
    ...row,
    data: { ...row.data, ...Object.fromEntries(othersKeys.map((key) => [key, ''])) },
  };
}

function ownPartOf(
  row: RecordRow,
  { userId, familyId }: Member,
  ownFileIds: string[],
): RecordRow[] {
  const words = [...wordsIn(row.kind, row.data)]
    .filter(([key]) => writersOf(row, key).includes(userId))
    .map(([, text]) => text);
  const fileIds = fileIdsOf(row).filter((id) => ownFileIds.includes(id));
  if (words.length + fileIds.length === 0) return [];

  const id = idDerivedFrom(familyId, row.id, 'partner’s part');
  const data = keptMemory(row, { words, fileIds });
  return [firstVersion({ ...row, kind: 'memory', id, space: 'personal', data }, userId)];
}
