import type { ChangeData } from '@plumlet/core/api/sync';
import { wordsIn } from '@plumlet/core/merge/losses';
import { WHOLE_RECORD } from '@plumlet/core/merge/mergeEdit';
import { keepsSentenceOf } from '@plumlet/core/merge/sentences';

import type { FieldEdit, RecordRow } from './RecordRow';

/** Null for a field that is as it was when the whole record was written. */
export const ownEditOf = ({ fieldEdits }: RecordRow, key: string): FieldEdit | null =>
  (Object.hasOwn(fieldEdits, key) && fieldEdits[key]) || null;

/** When a field got its value, and from whom. */
export const lastEditOf = (row: RecordRow, key: string): FieldEdit =>
  ownEditOf(row, key) ?? ownEditOf(row, WHOLE_RECORD) ?? { at: row.updatedAt, by: row.editorId };

/** Those who may have written the words in a field. */
export function writersOf(row: RecordRow, key: string): string[] {
  const { by, alsoBy } = lastEditOf(row, key);
  const userIds = ownEditOf(row, key) ? [by, alsoBy] : [row.authorId, by, alsoBy];
  return userIds.filter((id) => id != null);
}

interface Edited {
  edit: FieldEdit;
  data: ChangeData;
  editedKeys: string[];
}

export function fieldEditsAfter(
  row: RecordRow,
  { edit, data, editedKeys }: Edited,
): RecordRow['fieldEdits'] {
  if (!data || !row.data) return { [WHOLE_RECORD]: edit };

  const [wordsBefore, wordsAfter] = [wordsIn(row.kind, row.data), wordsIn(row.kind, data)];
  const fieldEdits: RecordRow['fieldEdits'] = {
    ...row.fieldEdits,
    [WHOLE_RECORD]: lastEditOf(row, WHOLE_RECORD),
  };
  for (const key of editedKeys) {
    if (edit.at <= (ownEditOf(row, key)?.at ?? '')) continue;
    const buildsOnIt = keepsSentenceOf(wordsBefore.get(key) ?? '', wordsAfter.get(key) ?? '');
    const alsoBy = buildsOnIt ? writersOf(row, key).find((id) => id !== edit.by) : undefined;
    fieldEdits[key] = { alsoBy, ...edit };
  }
  return fieldEdits;
}
