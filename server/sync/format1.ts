import type {
  ChangeData,
  PulledChange,
  PullReply,
  PushedChange,
  PushResult,
} from '@plumlet/core/api/sync';
import type { Child } from '@plumlet/core/records/family';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { idDerivedFrom } from '../database/derivedId';
import { asUser } from '../database/transactions';
import { familyOf } from '../family/families';
import { updateNeeded } from '../http/appFormat';
import type { Storage } from '../jobs/followUps';
import { readRows } from '../records/recordRows';
import { push } from './push';

// Format 1 keeps a child's name and birth date as two records, each with its kind for an id. Until
// `OLDEST_FORMAT` passes 1, this file translates them, and nothing else in the server knows of them.

const OLD_KINDS = ['babyName', 'birthDate'];

const isOfOldKind = (sent: unknown): sent is PushedChange =>
  OLD_KINDS.some((kind) => kind === (sent as Partial<PushedChange> | null)?.kind);

function asOldKind(kind: string, row: PulledChange): PulledChange {
  const { name, birthDate }: Child = row.data ?? {};
  const data = kind === 'babyName' ? name && { name } : birthDate && { date: birthDate };
  return { ...row, kind, id: kind, data: data || null };
}

/** A missing value becomes one that the child's schema refuses. */
function asChildField(kind: string, data: ChangeData) {
  if (kind === 'babyName') return { name: data === null ? '' : (data?.name ?? null) };
  return { birthDate: data === null ? null : (data?.date ?? '') };
}

const isLaterChild = ({ kind, id, space }: PulledChange) =>
  kind === 'child' && id !== FIRST_CHILD_ID && space === 'shared';

export function pageForFormat1(page: PullReply): PullReply {
  // It would take a sibling's pregnancy for the first child's, and could delete one as a repeat.
  if (page.changes.some(isLaterChild)) throw updateNeeded();
  // The phone keeps the child's own record too, as a kind that it doesn't know yet.
  const changes = page.changes.flatMap((row) =>
    row.id === FIRST_CHILD_ID ? [row, ...OLD_KINDS.map((kind) => asOldKind(kind, row))] : row,
  );
  return { ...page, changes };
}

export async function pushFromFormat1(storage: Storage, userId: string, sent: unknown[]) {
  return { results: (await pushTranslated(storage, userId, sent)).map(withHowToRetry) };
}

/** Format 1 keeps a rejected change, but sends it again only once it is edited. */
const withHowToRetry = (result: PushResult): PushResult =>
  result.status === 'rejected' && result.code === 'storage_full'
    ? { ...result, message: `${result.message} Then edit this to send it again.` }
    : result;

async function pushTranslated(storage: Storage, userId: string, sent: unknown[]) {
  if (!sent.some(isOfOldKind)) return (await push(storage, userId, sent)).results;

  const familyId = (await familyOf(storage.pool, userId))?.id ?? null;
  const [stored] = await asUser(storage.pool, userId, (transaction) =>
    readRows(transaction, { personal: userId, shared: familyId }, [FIRST_CHILD_ID]),
  );
  // By family, since a change may be from one that the user has left.
  const children = new Map([[familyId, stored?.data]]);

  const changes = sent.map((change) => {
    if (!isOfOldKind(change)) return change;
    const { kind, id, data } = change;
    const field = asChildField(kind, data);
    if (id !== kind) return { ...change, kind: 'child', data: field };

    const child = { ...children.get(change.familyId ?? familyId), ...field };
    children.set(change.familyId ?? familyId, child);
    // The two kinds can share an edit's id, and one mustn't look like a repeat of the other.
    const editId = idDerivedFrom(userId, change.editId ?? change.baseUpdatedAt, kind);
    return { ...change, kind: 'child', id: FIRST_CHILD_ID, editId, data: child };
  });

  const { results } = await push(storage, userId, changes);
  return results.map((result, index) => asAnswerTo(sent[index], result));
}

function asAnswerTo(change: unknown, result: PushResult): PushResult {
  if (!isOfOldKind(change) || change.id !== change.kind) return result;
  const { id, kind } = change;
  if (result.status === 'rejected' || !result.current) return { ...result, id };
  return { ...result, id, current: asOldKind(kind, result.current) };
}
