import type { Family } from '@plumlet/core/api/sync';
import { originalsIn, wordsIn } from '@plumlet/core/merge/losses';
import { fileIdsOf } from '@plumlet/core/records/anyRecord';
import type { BirthStory } from '@plumlet/core/records/family';
import { AUTHORS_KINDS, rulesOf } from '@plumlet/core/records/kinds';
import { originalIdOf, photosOf } from '@plumlet/core/records/memory';

import { idDerivedFrom } from '../database/derivedId';
import type { Transaction } from '../database/transactions';
import { partnerOf } from '../family/families';
import { rowAfterLeaving } from '../records/afterLeaving';
import { lastEditOf, writersOf } from '../records/fieldEdits';
import { keptMemory, type Part } from '../records/keptMemory';
import type { RecordRow } from '../records/RecordRow';
import { selectPages, writeRows } from '../records/recordRows';
import { firstVersion } from '../records/versions';

/** The family goes with its owner, but what a partner wrote in it, now or once, stays theirs. */
export async function keepPartnersWriting(transaction: Transaction, family: Family) {
  const pages = selectPages(
    transaction,
    `space_id = $1 AND kind <> ALL($3) AND data IS NOT NULL
       AND (author_id <> $2 OR editor_id <> $2 OR field_edits <> '{}' OR kind = 'birthStory')`,
    [family.id, family.ownerId, AUTHORS_KINDS],
  );
  for await (const rows of pages) await keepWritingIn(transaction, family, rows);
}

async function keepWritingIn(transaction: Transaction, family: Family, rows: RecordRow[]) {
  await giveStillsToClipOwners(transaction, family, rows);
  const { rows: files } = await transaction.query<{ id: string; ownerId: string }>(
    'SELECT id, owner_id AS "ownerId" FROM files WHERE id = ANY($1)',
    [rows.flatMap(fileIdsOf)],
  );
  const partnerId = partnerOf(family);
  const lastWriterIds = rows.flatMap((row) =>
    keysOfWords(row).map((key) => lastEditOf(row, key).by),
  );

  for (const userId of new Set([
    partnerId,
    ...lastWriterIds,
    ...files.map(({ ownerId }) => ownerId),
  ])) {
    if (!userId || userId === family.ownerId) continue;
    // A former partner mustn't be given what the owner has added to their words since.
    const wrote = (row: RecordRow, key: string) =>
      userId === partnerId
        ? writersOf(row, key).includes(userId)
        : lastEditOf(row, key).by === userId;
    const owns = (fileId: string) =>
      files.some(({ id, ownerId }) => id === fileId && ownerId === userId);

    const kept = rows.flatMap((row) => {
      if (userId === partnerId && isEntryOf(userId, row)) {
        const othersWords = keysOfWords(row)
          .filter((key) => !wrote(row, key))
          .map((key) => [key, ''] as const);
        const data = { ...row.data, ...Object.fromEntries(othersWords) };
        return rowAfterLeaving({ ...row, data }, { userId, familyId: family.id });
      }
      const words = [...wordsIn(row.kind, row.data)]
        .filter(([key]) => wrote(row, key))
        .map(([, text]) => text);
      const fileIds = originalsIn(row.kind, row.data)
        .map(({ id }) => id)
        .filter(owns);
      return asPrivateMemory(row, { words, fileIds }, userId);
    });
    await writeRows(transaction, { personal: userId, shared: null }, kept);
  }
}

/** A still that the owner chose for a partner's clip would otherwise be erased with the owner's files. */
async function giveStillsToClipOwners(transaction: Transaction, family: Family, rows: RecordRow[]) {
  const stills = rows
    .filter(({ kind }) => kind === 'birthStory')
    .flatMap(({ data }) => photosOf(data as BirthStory))
    .filter(({ clip }) => clip);
  await transaction.query(
    `UPDATE files SET owner_id = clip.owner_id
     FROM unnest($2::uuid[], $3::uuid[]) AS pair (still_id, clip_id) JOIN files AS clip ON clip.id = clip_id
     WHERE files.id = still_id AND files.owner_id = $1`,
    [family.ownerId, stills.map(({ id }) => id), stills.map(originalIdOf)],
  );
}

const keysOfWords = ({ kind, data }: RecordRow) => [...wordsIn(kind, data).keys()];

const isEntryOf = (userId: string, { kind, authorId }: RecordRow) =>
  authorId === userId && rulesOf(kind).space === 'sharedUnlessPrivate';

function asPrivateMemory(row: RecordRow, part: Part, userId: string): RecordRow[] {
  if (part.words.length + part.fileIds.length === 0) return [];
  const id = idDerivedFrom('from a closed garden', row.id, userId, part);
  const data = keptMemory(row, part);
  return [firstVersion({ ...row, kind: 'memory', id, space: 'personal', data }, userId)];
}
