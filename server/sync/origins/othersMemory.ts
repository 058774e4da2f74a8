import type { PushResult } from '@plumlet/core/api/sync';
import { lossesOf } from '@plumlet/core/merge/losses';

import { idDerivedFrom } from '../../database/derivedId';
import { keptMemory } from '../../records/keptMemory';
import type { RecordRow } from '../../records/RecordRow';
import { firstVersion } from '../../records/versions';
import type { Batch, Sender } from '../Batch';
import type { Change } from '../Change';
import { addNewerFiles } from '../newerFiles';
import { stale } from '../verdicts';
import { storeLostVersion, wasWithdrawnByOtherParent } from './restore';

/**
 * After a restore, one parent's phone may hold the last copy of the other's memory or added lines.
 * It can bring back whatever is missing, but can't reword, hide or delete what is there.
 */
export function applyOthersMemory(change: Change, batch: Batch): PushResult {
  const { sender } = batch;
  const current = batch.current(change.id);
  if (!mayBringBack(change, sender)) {
    return stale(current ?? { ...change, authorId: change.firstAuthorId, data: null });
  }

  const isMissing =
    !current || (current.withdrawn && !wasWithdrawnByOtherParent(change, current, sender));
  if (isMissing) return storeLostVersion(change, batch);

  if (isNewerThanBackup(change, current)) {
    keepNewerWords(change, current, batch);
    addNewerFiles(change, current, batch);
  }
  return stale(batch.current(change.id) ?? current);
}

const mayBringBack = ({ data, space, firstAuthorId }: Change, sender: Sender) =>
  sender.isAfterRestore &&
  data !== null &&
  space === 'shared' &&
  sender.memberIds.some((id) => id === firstAuthorId);

/** Also false once the author's own phone has sent that version, or a later one. */
const isNewerThanBackup = (change: Change, { kind, restoredVersion }: RecordRow) =>
  change.kind === kind && restoredVersion !== null && change.updatedAt > restoredVersion;

/** Words that the author added after the backup come back to them as a private memory. */
function keepNewerWords(change: Change, { authorId, data: stored }: RecordRow, batch: Batch) {
  const lost = lossesOf(change.kind, change.data, { base: new Map(), merged: stored });
  const words = lost.words.map(({ text }) => text);
  if (!authorId || words.length === 0) return;

  const id = idDerivedFrom(change.id, authorId, words);
  const data = { ...keptMemory(change, { words, fileIds: [] }), keptFromId: change.id };
  const row = firstVersion({ ...change, kind: 'memory', id, space: 'personal', data }, authorId);
  batch.keptCopies.push({ keeperId: authorId, row });
}
