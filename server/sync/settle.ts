import { hash } from 'node:crypto';

import type { PushResult } from '@plumlet/core/api/sync';

import { rejection, type Change, type Rejection } from './readChange';
import { asPulled, type RecordRow } from './recordRows';

const VERSIONS_REMEMBERED = 20;

export interface Settlement {
  result: PushResult;
  /** The row to store, when the record changes. */
  row?: RecordRow;
  /** Two versions that were each written without sight of the other. */
  crossing?: { winner: RecordRow; loser: RecordRow };
}

/** Decides what one change does to the record that the server has. */
export function settle(change: Change, current: RecordRow | undefined, userId: string): Settlement {
  const incoming = rowFor(change, current, userId);
  if (!current) return applied(incoming, change.amended);

  const refusal = refusalOf(incoming, current, userId);
  if (refusal) return { result: refusal };
  const isRepeat = current.recentVersions.includes(digestOf(change));
  if (isRepeat || current.withdrawn) return stale(current);

  const wins = outranks(incoming, current);
  const outcome = wins ? applied(incoming, change.amended) : stale(current);
  if (descendsFrom(change, current)) return outcome;

  const [winner, loser] = wins ? [incoming, current] : [current, incoming];
  const crossing = { winner, loser };
  // Whichever arrives first, an edit that never saw the record turn private can't share it.
  const wouldShare = winner.data && winner.space === 'shared' && loser.space === 'personal';
  if (!wouldShare) return { ...outcome, crossing };
  if (wins) return { ...applied(madePrivate(incoming), true), crossing };
  const row = editedByServer(madePrivate(current));
  return { ...stale(row), row, crossing };
}

export const madePrivate = (row: RecordRow): RecordRow => ({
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

const stale = (current: RecordRow): Settlement => ({
  result: { id: current.id, status: 'stale', current: asPulled(current) },
});

const digestOf = ({ updatedAt, data }: Change) =>
  hash('sha256', updatedAt + JSON.stringify(data), 'base64url').slice(0, 12);

function rowFor(change: Change, current: RecordRow | undefined, userId: string): RecordRow {
  const { kind, id, updatedAt, data, editId } = change;
  return {
    kind,
    id,
    updatedAt,
    data,
    editId,
    space: current && !data ? current.space : change.space,
    authorId: current ? current.authorId : userId,
    editorId: userId,
    withdrawn: false,
    recentVersions: [...(current?.recentVersions ?? []), digestOf(change)].slice(
      -VERSIONS_REMEMBERED,
    ),
  };
}

function refusalOf(incoming: RecordRow, current: RecordRow, userId: string): Rejection | null {
  const { id, kind } = incoming;
  if (kind !== current.kind) return rejection(id, 'invalid', 'Another entry already has this id');
  if (current.authorId === userId || current.space === 'personal') return null;
  if (kind === 'memory') return rejection(id, 'not_author', 'Only its author can change a memory');
  if (incoming.space === 'personal') {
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

function descendsFrom(change: Change, current: RecordRow): boolean {
  const continuesOwnEdit = change.editId !== null && change.editId === current.editId;
  const deletesWhateverIsThere = !change.data && !change.baseUpdatedAt && !change.editId;
  return change.baseUpdatedAt === current.updatedAt || continuesOwnEdit || deletesWhateverIsThere;
}
