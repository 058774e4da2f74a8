import { rulesOf } from '@plumlet/core/records/kinds';

import type { RecordRow } from '../records/RecordRow';
import type { Change } from './Change';
import { rejected, type Rejection } from './verdicts';

/** Null if this user may make this change. */
export function refusalOf(change: Change, current: RecordRow, userId: string): Rejection | null {
  const { id, kind, data, space } = change;
  if (kind !== current.kind) return rejected(id, 'invalid', 'Another entry already has this id');
  if (current.authorId === userId || current.space === 'personal') return null;
  if (rulesOf(kind).onlyAuthorEdits)
    return rejected(id, 'not_author', 'Only its author can change a memory');
  if (data && space === 'personal' && !current.withdrawn) {
    return rejected(id, 'not_author', 'Only its author can make an entry private');
  }
  return null;
}
