import type { ChangeData } from '@plumlet/core/api/sync';
import { spaceFor } from '@plumlet/core/records/anyRecord';
import type { AnyData } from '@plumlet/core/records/KindRules';

import { versionsOf, withHistory } from './history';
import type { RecordRow } from './RecordRow';

export const justAfter = (stamp: string) => new Date(Date.parse(stamp) + 1).toISOString();

type Content = Pick<RecordRow, 'kind' | 'id' | 'space' | 'updatedAt' | 'data'>;

export function firstVersion(content: Content, userId: string): RecordRow {
  const { kind, id, space, updatedAt, data } = content;
  return {
    kind,
    id,
    space,
    updatedAt,
    data,
    authorId: userId,
    editorId: userId,
    editId: null,
    withdrawn: false,
    fieldEdits: {},
    history: [],
    isFromBeforeRestore: false,
    restoredVersion: null,
  };
}

/** A version of its own, so that an edit of the one before counts as crossing it. */
export function editedByServer(row: RecordRow, data: ChangeData): RecordRow {
  const updatedAt = justAfter(row.updatedAt);
  const next = {
    ...row,
    data,
    updatedAt,
    editId: null,
    space: data ? spaceFor(row.kind, data) : row.space,
    fieldEdits: data ? row.fieldEdits : {},
  };
  return withHistory(next, versionsOf(row));
}

/** What a record leaves in the space that it moves out of. */
export const withdrawn = (row: RecordRow, updatedAt: string): RecordRow =>
  withHistory(
    { ...row, updatedAt, data: null, editId: null, fieldEdits: {}, withdrawn: true },
    row.space === 'shared' ? versionsOf(row) : [],
  );

/** The rows to write when the server turns a record private. */
export function madePrivate(row: RecordRow, fields: AnyData = { private: true }): RecordRow[] {
  const next = editedByServer(row, { ...row.data, ...fields });
  return row.space === 'shared' ? [next, withdrawn(row, next.updatedAt)] : [next];
}

/** What a record left in the family's space, made anew since a restore lost it. */
export const lostTombstone = (
  record: Pick<RecordRow, 'kind' | 'id' | 'updatedAt'>,
  authorId: string,
): RecordRow => ({
  ...firstVersion({ ...record, space: 'shared', data: null }, authorId),
  withdrawn: true,
});
