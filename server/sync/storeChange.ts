import type { ChangeData, PushResult } from '@plumlet/core/api/sync';
import { changedKeys, fieldsOf, isSameData, type Fields } from '@plumlet/core/merge/fields';
import { mergeEdit, WHOLE_RECORD } from '@plumlet/core/merge/mergeEdit';
import { spaceFor } from '@plumlet/core/records/anyRecord';
import { isUuid } from '@plumlet/core/records/fields';
import { rulesOf } from '@plumlet/core/records/kinds';

import { fieldEditsAfter, lastEditOf, ownEditOf } from '../records/fieldEdits';
import { asVersion, versionsOf, withHistory } from '../records/history';
import type { FieldEdit, RecordRow } from '../records/RecordRow';
import { firstVersion, justAfter } from '../records/versions';
import { hiddenFileIdsOf, withoutHiddenPhotos } from './amendChange';
import type { Batch } from './Batch';
import type { Change } from './Change';
import { keepLosses } from './keptCopies';
import { fitsInRecord, TOO_LARGE } from './readChange';
import { appliedAs, appliedAsSent, rejected, stale } from './verdicts';

// What a change can do to its record. Its origin's handler picks one.

export function createRecord(
  change: Change,
  batch: Batch,
  marks: Partial<RecordRow> = {},
): PushResult {
  const data = withoutHiddenPhotos(change, batch);
  const row = {
    ...firstVersion({ ...change, data }, batch.sender.userId),
    editId: change.editId,
    fieldEdits: firstFieldEdits(change, batch),
    ...marks,
  };
  return store(row, change, batch);
}

function firstFieldEdits(change: Change, batch: Batch): RecordRow['fieldEdits'] {
  const { kind, id, base, data } = change;
  const edit = fieldEditOf(change, batch);
  if (change.resentFrom) return { [WHOLE_RECORD]: edit };
  if (isUuid(id) || !base || !data) return {};
  // Another phone can begin it too, and a value that was chosen counts for more than a default.
  const chosenKeys = changedKeys(fieldsOf(kind, base), fieldsOf(kind, data));
  return Object.fromEntries(chosenKeys.map((key) => [key, edit]));
}

/** The change becomes the whole record. */
export function replaceRecord(
  change: Change,
  current: RecordRow,
  batch: Batch,
  marks: Partial<RecordRow> = {},
): PushResult {
  const data = withoutHiddenPhotos(change, batch);
  const editedKeys = changedKeys(fieldsOf(change.kind, current.data), fieldsOf(change.kind, data));
  const row = {
    ...editedRow(current, { ...change, data }, editedKeys, batch),
    space: data ? change.space : current.space,
    updatedAt: change.updatedAt,
    editId: change.editId,
    ...marks,
  };
  return store(withHistory(row, versionsOf(current)), change, batch);
}

/** What was typed or deleted beats an import whatever the clocks say, so the import's dates go too. */
export function replaceImport(
  change: Change,
  current: RecordRow,
  batch: Batch,
  marks: Partial<RecordRow> = {},
): PushResult {
  const fieldEdits = firstFieldEdits(change, batch);
  return replaceRecord(change, current, batch, { fieldEdits, ...marks });
}

/** The fields that the change edited are merged into the record. */
export function mergeIntoRecord(
  change: Change,
  { current, base }: { current: RecordRow; base: Fields },
  batch: Batch,
): PushResult {
  const { kind } = change;
  const merged = withoutHiddenPhotos({ kind, data: mergedData(change, current, base) }, batch);
  keepLosses(change, { current, base, merged }, batch);

  const isLatest = change.updatedAt > current.updatedAt;
  if (!isLatest && isSameData(kind, merged, current.data)) {
    // Its sender's next edit may name it as its base, though none of it was taken.
    batch.store(withHistory(current, [...versionsOf(current).slice(0, -1), asVersion(change)]));
    return stale(current);
  }

  const [sent, result] = [fieldsOf(kind, change.data), fieldsOf(kind, merged)];
  const wonKeys = changedKeys(base, sent).filter((key) => sent.get(key) === result.get(key));
  const row = editedRow(current, { ...change, data: merged }, wonKeys, batch);
  if (isLatest && isSameData(kind, merged, change.data)) {
    const { data, updatedAt, editId } = change;
    return store(
      withHistory({ ...row, data, updatedAt, editId }, versionsOf(current)),
      change,
      batch,
    );
  }
  // Neither side has seen the merged version, so it needs a stamp of its own.
  const updatedAt = justAfter(isLatest ? change.updatedAt : current.updatedAt);
  const versions = [...versionsOf(current), asVersion(change)];
  return store(withHistory({ ...row, updatedAt, editId: null }, versions), change, batch);
}

function mergedData(change: Change, current: RecordRow, base: Fields): ChangeData {
  const { kind, data } = change;
  const stored = fieldsOf(kind, current.data);
  const isUntouched = (key: string) =>
    key !== WHOLE_RECORD && !ownEditOf(current, key) && base.get(key) === stored.get(key);
  const isLater = (key: string) =>
    isUntouched(key) || change.updatedAt > lastEditOf(current, key).at;
  const merged = mergeEdit(kind, current.data, { base, data, isLater });

  // A tombstone has no fields for `mergeEdit` to tell by that the record had turned private.
  const sawDeletion =
    current.editId === change.editId ||
    (change.baseUpdatedAt === current.updatedAt && base.size === 0);
  const mayHaveBeenPrivate = !current.data && current.space === 'personal' && !sawDeletion;
  const wouldShare = merged !== null && spaceFor(kind, merged) === 'shared';
  return mayHaveBeenPrivate && wouldShare ? { ...merged, private: true } : merged;
}

function editedRow(
  current: RecordRow,
  change: Change,
  editedKeys: string[],
  batch: Batch,
): RecordRow {
  const { kind, data } = change;
  const edit = fieldEditOf(change, batch);
  const fieldEdits = fieldEditsAfter(current, { edit, data, editedKeys });
  const mayMove = data && rulesOf(kind).space === 'sharedUnlessPrivate';
  const space = mayMove ? spaceFor(kind, data) : current.space;
  return { ...current, data, space, fieldEdits, editorId: edit.by, isFromBeforeRestore: false };
}

/** A version that is sent again doesn't say which parent wrote it. */
function fieldEditOf({ updatedAt: at, resentFrom }: Change, { sender }: Batch): FieldEdit {
  const otherId = sender.memberIds.find((id) => id !== sender.userId);
  return resentFrom === 'shared'
    ? { at, by: sender.userId, alsoBy: otherId }
    : { at, by: sender.userId };
}

function store(row: RecordRow, change: Change, batch: Batch): PushResult {
  if (row.space === 'shared' && hiddenFileIdsOf(row, batch).length > 0) {
    return rejected(row.id, 'file_not_shared', 'One of its photos is no longer yours to share');
  }
  const isAsSent =
    row.data === change.data && row.updatedAt === change.updatedAt && !change.isAmended;
  if (!isAsSent && !fitsInRecord(row.data)) return rejected(row.id, 'invalid', TOO_LARGE);
  batch.store(row);
  return isAsSent ? appliedAsSent(row.id) : appliedAs(row);
}
