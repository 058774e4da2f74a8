import { lossesOf } from '@plumlet/core/merge/losses';
import { problemWithData } from '@plumlet/core/records/anyRecord';
import { rulesOf } from '@plumlet/core/records/kinds';
import { photosOf, type Memory } from '@plumlet/core/records/memory';

import { idDerivedFrom } from '../database/derivedId';
import { versionsOf, withHistory } from '../records/history';
import { keptMemory } from '../records/keptMemory';
import type { RecordRow } from '../records/RecordRow';
import { firstVersion } from '../records/versions';
import type { Batch, Sender } from './Batch';
import type { Change } from './Change';

/** After a restore, the other parent's phone may hold the last copy of a memory, or of added lines. */
export const isOthersMemory = ({ kind, resentFrom, firstAuthorId }: Change, { userId }: Sender) =>
  resentFrom === 'shared' && rulesOf(kind).onlyAuthorEdits === true && firstAuthorId !== userId;

/** It can give the memory back as it was shared, but only its author can hide or delete it. */
export const mayBringBack = ({ data, space, firstAuthorId }: Change, sender: Sender) =>
  sender.isAfterRestore &&
  data !== null &&
  space === 'shared' &&
  sender.memberIds.some((id) => id === firstAuthorId);

/** Words that the author added after the backup come back to them as a private memory. */
export function keepNewerVersionForAuthor(change: Change, current: RecordRow, batch: Batch) {
  const { kind, authorId, restoredVersion } = current;
  if (kind !== change.kind) return;
  const words = lossesOf(kind, change.data, {
    base: new Map(),
    merged: current.data,
  }).words.map(({ text }) => text);
  const isNewer = restoredVersion !== null && change.updatedAt > restoredVersion;
  if (!authorId || !isNewer || words.length === 0) return;

  const id = idDerivedFrom(change.id, authorId, words);
  const data = { ...keptMemory(change, { words, fileIds: [] }), keptFromId: change.id };
  const row = firstVersion({ ...change, kind: 'memory', id, space: 'personal', data }, authorId);
  batch.keptCopies.push({ keeperId: authorId, row });
}

/** Photos that the author added after the backup rejoin the memory, so that this phone can upload them. */
export function addNewerPhotos(change: Change, current: RecordRow, batch: Batch): RecordRow {
  const areMemories = [change, current].every(({ kind, data }) => kind === 'memory' && data);
  const isNewer = current.isFromBeforeRestore && change.updatedAt > current.updatedAt;
  if (!areMemories || !isNewer) return current;

  const stored = current.data as Memory;
  const added = photosOf(change.data as Memory)
    .filter(({ id }) => !stored.mediaIds.includes(id) && batch.fileOwners.has(id))
    .map(({ id, width, height }) => ({ id, width, height }));
  const data = {
    ...stored,
    mediaIds: [...stored.mediaIds, ...added.map(({ id }) => id)],
    photos: [...(stored.photos ?? []), ...added],
  };
  if (added.length === 0 || problemWithData('memory', data)) return current;

  const row = withHistory({ ...current, data }, versionsOf(current));
  batch.store(row);
  return row;
}
