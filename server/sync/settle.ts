import type { PushResult } from '@plumlet/core/api/sync';

import { inheritedBy, sharesHistory } from './afterRestore';
import { idDerivedFrom } from './keptCopies';
import { rejection, type Change, type Rejection } from './readChange';
import { asPulled, type RecordRow } from './recordRows';

const VERSIONS_REMEMBERED = 20;

export interface Sender {
  userId: string;
  /** Everyone in the sender's family. */
  memberIds: string[];
}

export interface Settlement {
  result: PushResult;
  /** The row to store, when the record changes. */
  row?: RecordRow;
  /** Two versions that were each written without sight of the other. */
  crossing?: { winner: RecordRow; loser: RecordRow };
}

/** Decides what one change does to the record that the server has. */
export function settle(change: Change, current: RecordRow | undefined, sender: Sender): Settlement {
  const incoming = rowFor(change, current, sender);
  if (!current) return applied(incoming, change.amended);

  const refusal = refusalOf(incoming, current, sender.userId);
  if (refusal) return { result: refusal };
  if (current.recentVersions.includes(change.digest)) return stale(current);
  // The record has moved out of the sender's reach. Only its author may begin it again.
  if (current.withdrawn) {
    return current.authorId === sender.userId ? applied(incoming, change.amended) : stale(current);
  }

  const wins = outranks(incoming, current);
  const outcome = wins ? applied(incoming, change.amended) : stale(current);
  if (descendsFrom(change, current, sender) || sharesHistory(change, current)) return outcome;

  const [winner, loser] = wins ? [incoming, current] : [current, incoming];
  const crossing = { winner, loser };
  const corrected = withWhatItCannotUndo(winner, loser);
  const isTie = incoming.updatedAt === current.updatedAt;
  if (!corrected) return { ...(isTie ? stale(current, { isTie }) : outcome), crossing };
  if (wins) return { ...applied(corrected, true), crossing };
  const row = editedByServer(corrected);
  return { ...stale(row), row, crossing };
}

/** An edit that never saw a record turn private, or a pregnancy end, can't take that back. */
function withWhatItCannotUndo(winner: RecordRow, loser: RecordRow): RecordRow | null {
  if (!winner.data) return null;
  if (winner.space === 'shared' && loser.space === 'personal') return madePrivate(winner);
  if (winner.kind === 'pregnancy' && loser.data?.endedOn && !winner.data.endedOn) {
    return { ...winner, data: { ...loser.data, dueDate: winner.data.dueDate } };
  }
  return null;
}

export const madePrivate = <Version extends RecordRow | Change>(row: Version): Version => ({
  ...row,
  space: 'personal',
  data: { ...row.data, private: true },
});

/** A version of its own, so that a phone's edit of the one before counts as crossing it. */
export const editedByServer = (row: RecordRow): RecordRow => ({
  ...row,
  editId: null,
  updatedAt: new Date(Date.parse(row.updatedAt) + 1).toISOString(),
});

/** What a record leaves in the space that it moves out of. */
export const withdrawn = (row: RecordRow): RecordRow => ({
  ...row,
  data: null,
  withdrawn: true,
  recentVersions: [],
});

function applied(row: RecordRow, amended: boolean): Settlement {
  const { id } = row;
  if (!amended) return { row, result: { id, status: 'applied' } };
  return {
    row: { ...row, editId: null },
    result: { id, status: 'applied', current: asPulled(row) },
  };
}

const stale = (current: RecordRow, tie?: { isTie: boolean }): Settlement => ({
  result: { id: current.id, status: 'stale', current: asPulled(current), ...tie },
});

function rowFor(change: Change, current: RecordRow | undefined, sender: Sender): RecordRow {
  const { kind, id, updatedAt, data, digest } = change;
  return {
    kind,
    id,
    updatedAt,
    data,
    editId: editIdOf(change, sender),
    space: current && !current.withdrawn && !data ? current.space : change.space,
    authorId: current ? current.authorId : authorOfNewRow(change, sender),
    editorId: sender.userId,
    withdrawn: false,
    recentVersions: [...(current?.recentVersions ?? []), digest].slice(-VERSIONS_REMEMBERED),
    inheritedAt: inheritedBy(change, current),
  };
}

/** The sender, unless they bring back a record of the family's that a restore lost. */
function authorOfNewRow(change: Change, { userId, memberIds }: Sender): string | null {
  const { kind, space, baseUpdatedAt, firstAuthorId = userId } = change;
  if (kind === 'memory' || space === 'personal' || !baseUpdatedAt) return userId;
  return memberIds.find((id) => id === firstAuthorId) ?? null;
}

function refusalOf(incoming: RecordRow, current: RecordRow, userId: string): Rejection | null {
  const { id, kind } = incoming;
  if (kind !== current.kind) return rejection(id, 'invalid', 'Another entry already has this id');
  if (current.authorId === userId || current.space === 'personal') return null;
  if (kind === 'memory') return rejection(id, 'not_author', 'Only its author can change a memory');
  if (incoming.space === 'personal' && !current.withdrawn) {
    return rejection(id, 'not_author', 'Only its author can make an entry private');
  }
  return null;
}

function outranks(incoming: RecordRow, current: RecordRow): boolean {
  // A day that the owner typed or deleted beats one from the health store, whatever the clocks say.
  const isImported = ({ kind, data }: RecordRow) =>
    kind === 'cycleDay' && data?.source === 'health';
  if (isImported(incoming) !== isImported(current)) return isImported(current);
  return incoming.updatedAt > current.updatedAt;
}

/** A user's changes to one record that name neither a base nor a run of edits make a run of their own. */
function editIdOf({ id, editId, baseUpdatedAt }: Change, { userId }: Sender): string | null {
  return editId ?? (baseUpdatedAt ? null : idDerivedFrom('edits', userId, id));
}

function descendsFrom(change: Change, current: RecordRow, sender: Sender): boolean {
  // A resent row gives its own stamp as its base, which says nothing about where it came from.
  if (change.resentFrom) return false;
  const continuesOwnEdit = current.editId !== null && editIdOf(change, sender) === current.editId;
  const deletesWhateverIsThere = !change.data && !change.baseUpdatedAt && !change.editId;
  return change.baseUpdatedAt === current.updatedAt || continuesOwnEdit || deletesWhateverIsThere;
}
