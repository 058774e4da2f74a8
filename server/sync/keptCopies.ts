import type { ChangeData } from '@plumlet/core/api/sync';
import type { Fields } from '@plumlet/core/merge/fields';
import { lossesOf } from '@plumlet/core/merge/losses';
import { rulesOf } from '@plumlet/core/records/kinds';

import { idDerivedFrom } from '../database/derivedId';
import { actAs } from '../database/transactions';
import type { Operation } from '../jobs/followUps';
import { addToLedger, type CopyInLedger } from '../ledger/ledger';
import { keptMemory, type Part } from '../records/keptMemory';
import type { RecordRow } from '../records/RecordRow';
import { readRows, writeRows } from '../records/recordRows';
import { lastEditOf } from '../records/fieldEdits';
import { firstVersion } from '../records/versions';
import type { Batch } from './Batch';
import type { Change } from './Change';

interface Merge {
  current: RecordRow;
  base: Fields;
  merged: ChangeData;
}

/** The app deletes these only to move their words, into a record that counts as the sender's. */
const MOVED_KINDS = ['birthStory', 'chapterDetails'];

/** Gives each parent a private memory of the words and files of theirs that a merge leaves out. */
export function keepLosses(change: Change, { current, base, merged }: Merge, batch: Batch) {
  const { userId } = batch.sender;
  batch.keptCopies.push(
    ...copiesFrom(change, { base, merged }, batch),
    ...copiesFrom(current, { base, merged }, batch),
  );
  if (merged || !MOVED_KINDS.includes(change.kind)) return;
  for (const { keeperId, row, inLedger } of copiesFrom(
    current,
    { base: new Map(), merged },
    batch,
  )) {
    // No edits crossed, so the record gets no note that leads here.
    const data = { ...row.data, keptFromId: undefined };
    if (keeperId !== userId) batch.keptCopies.push({ keeperId, row: { ...row, data }, inLedger });
  }
}

/** The same, for a row that the server rewrites as `data`. */
export function keepWhatIsLeftOut(current: RecordRow, data: ChangeData, batch: Batch) {
  batch.keptCopies.push(...copiesFrom(current, { base: new Map(), merged: data }, batch));
}

function copiesFrom(version: Change | RecordRow, merge: Omit<Merge, 'current'>, batch: Batch) {
  const writerOf = (key: string) => {
    if (!('fieldEdits' in version)) return batch.sender.userId;
    // The other parent may have sent a memory again, but its words are its author's.
    const isAuthors = rulesOf(version.kind).onlyAuthorEdits;
    return (isAuthors ? version.authorId : lastEditOf(version, key).by) ?? batch.sender.userId;
  };
  const lost = lossesOf(version.kind, version.data, merge);
  const ownerIds = lost.fileIds.flatMap((id) => batch.fileOwners.get(id) ?? []);
  const keeperIds = new Set([...lost.words.map(({ key }) => writerOf(key)), ...ownerIds]);
  return [...keeperIds].map((keeperId) => {
    const words = lost.words.filter(({ key }) => writerOf(key) === keeperId);
    const fileIds = lost.fileIds.filter((id) => batch.fileOwners.get(id) === keeperId);
    const row = copyOf(version, { words: words.map(({ text }) => text), fileIds }, keeperId);
    const keys = words.map(({ key }) => key);
    const { id, updatedAt } = row;
    const inLedger = { id, updatedAt, keeperId, recordId: version.id, keys, fileIds };
    return { keeperId, row, inLedger };
  });
}

export function copyOf(version: Change | RecordRow, part: Part, keeperId: string): RecordRow {
  const id = idDerivedFrom(version.id, keeperId, part);
  const data = { ...keptMemory(version, part), keptFromId: version.id };
  return firstVersion({ ...version, kind: 'memory', id, space: 'personal', data }, keeperId);
}

export async function storeKeptCopies(operation: Operation, { keptCopies }: Batch) {
  const { transaction } = operation;
  const stored: CopyInLedger[] = [];
  for (const { keeperId, row, inLedger } of keptCopies) {
    const spaces = { personal: keeperId, shared: null };
    await actAs(transaction, keeperId, async () => {
      const [alreadyKept] = await readRows(transaction, spaces, [row.id]);
      if (alreadyKept) return;
      await writeRows(transaction, spaces, [row]);
      if (inLedger) stored.push(inLedger);
    });
  }
  if (stored.length > 0) await addToLedger(operation, { type: 'keptCopies', copies: stored });
}
