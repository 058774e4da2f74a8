import { randomUUID } from 'node:crypto';

import { childrenOf } from '@plumlet/core/family/children';
import { childFieldFor } from '@plumlet/core/family/entryChildren';
import { ALL_KINDS, rulesOf } from '@plumlet/core/records/kinds';

import type { Transaction } from '../database/transactions';
import { idAfterLeaving, idOfOwnVersion, rowAfterLeaving } from '../records/afterLeaving';
import { readRows, selectPages, selectRows, writeRows } from '../records/recordRows';
import type { Member } from '../records/spaces';
import { editedByServer, madePrivate, withdrawn } from '../records/versions';
import { familyOf } from './families';
import { makeOwnMemoriesPrivate } from './leaveFamily';

const ENTRY_KINDS = ALL_KINDS.filter((kind) => rulesOf(kind).space === 'sharedUnlessPrivate');

/** Makes a user the family's partner. Both parents must be locked. */
export async function joinFamily(transaction: Transaction, member: Member) {
  const { userId, familyId } = member;
  const ownFamily = await familyOf(transaction, userId);
  if (ownFamily) await closeOwnFamily(transaction, { userId, familyId: ownFamily.id });
  await transaction.query(
    `INSERT INTO members (user_id, space_id, space_type) VALUES ($1, $2, 'shared')`,
    [userId, familyId],
  );
  await renameOwnVersions(transaction, member);
  await hideLinesForFormerPartners(transaction, member);
}

/** What the owner added to an earlier partner's memories isn't for this one's phone. */
async function hideLinesForFormerPartners(transaction: Transaction, { userId, familyId }: Member) {
  const family = await familyOf(transaction, userId);
  if (!family) return;
  const pages = selectPages(
    transaction,
    `space_id = $1 AND kind = 'addedLines' AND data IS NOT NULL AND NOT EXISTS (
       SELECT FROM records AS theirs
       WHERE theirs.space_id = $2 AND theirs.id = records.data ->> 'memoryId'
     )`,
    [familyId, userId],
  );
  for await (const rows of pages) {
    const hidden = rows.flatMap((row) => madePrivate(row));
    await writeRows(transaction, { personal: family.ownerId, shared: familyId }, hidden);
  }
}

/** A user who had started a family alone keeps all of its records, as private. */
async function closeOwnFamily(transaction: Transaction, owner: Member) {
  const { userId, familyId } = owner;
  await makeOwnMemoriesPrivate(transaction, owner);
  const pages = selectPages(transaction, 'space_id = $1 AND data IS NOT NULL', [familyId]);
  for await (const rows of pages) {
    const kept = rows.map((row) => rowAfterLeaving(row, owner));
    await writeRows(transaction, { personal: userId, shared: null }, kept);
  }
  await nameKeptChildren(transaction, owner);
  // A former partner's photos in the birth story stay in sight.
  await transaction.query(
    `UPDATE record_files SET is_shared = true WHERE space_id = $2 AND file_id IN (
       SELECT id FROM record_files JOIN files ON id = file_id WHERE space_id = $1 AND owner_id <> $2
     )`,
    [familyId, userId],
  );
  await transaction.query('DELETE FROM spaces WHERE id = $1', [familyId]);
}

/** Entries name the children's kept records, so that none passes for the next family's first child's. */
async function nameKeptChildren(transaction: Transaction, owner: Member) {
  const { userId, familyId } = owner;
  const isLive = 'space_id = $1 AND kind = ANY($2) AND data IS NOT NULL';
  const records = await selectRows(transaction, isLive, [familyId, ['child']]);
  const children = childrenOf(records.map(({ id, data }) => ({ id, data: data ?? {} })));

  function keptIdOf(id: string) {
    const child = children.find(({ ids }) => ids.includes(id));
    // Any other is of a still earlier family, which may be the one that they are returning to.
    return child ? idAfterLeaving(child.id, owner) : id;
  }

  for await (const rows of selectPages(transaction, isLive, [userId, ENTRY_KINDS])) {
    const named = rows.map((row) =>
      editedByServer(row, { ...row.data, ...childFieldFor(row, keptIdOf) }),
    );
    await writeRows(transaction, { personal: userId, shared: null }, named);
  }
}

/**
 * A former partner's unsent edit of a family's entry is kept as private, under that entry's id. If
 * they return it takes a new id, since a phone holds one record for each.
 */
async function renameOwnVersions(transaction: Transaction, { userId, familyId }: Member) {
  const clashing = await selectRows(
    transaction,
    `space_id = $1 AND NOT withdrawn AND id IN (
       SELECT id FROM records WHERE space_id = $2 AND (NOT withdrawn OR author_id <> $1)
     )`,
    [userId, familyId],
  );
  const renamed = clashing
    .filter(({ data }) => data)
    .map((row) => ({ ...row, id: idOfOwnVersion(userId, row) }));
  // A version with the same stamp may have been renamed at an earlier return.
  const spaces = { personal: userId, shared: familyId };
  const taken = await readRows(
    transaction,
    spaces,
    renamed.map(({ id }) => id),
  );
  const takenIds = new Set(taken.map(({ id }) => id));
  await writeRows(transaction, spaces, [
    ...renamed.map((row) => (takenIds.has(row.id) ? { ...row, id: randomUUID() } : row)),
    ...clashing.map((row) => withdrawn(row, row.updatedAt)),
  ]);
}
