import type { ErrorReply } from '@plumlet/core/api/account';
import type { PulledChange, PushedChange, PushResult } from '@plumlet/core/api/sync';
import { isKind, type Kind } from '@plumlet/core/records/kinds';

import type { Transaction } from '../store/Database';
import { combineSaves } from '../store/outbox';
import { toJson } from '../store/rawRecord';
import { noteFilesToOffer } from './offerFiles';
import { storeServerRows } from './serverRows';

/** A change that the server has accepted, with its own row if that is not what was sent. */
interface Accepted {
  change: PushedChange;
  current?: PulledChange;
}

export interface Verdict {
  change: PushedChange;
  result: PushResult;
}

export async function storeVerdicts(transaction: Transaction, verdicts: Verdict[]) {
  const accepted: Accepted[] = [];
  for (const { change, result } of verdicts) {
    if (result.status === 'rejected') await markRejected(transaction, change, result);
    else accepted.push({ change, current: result.current });
  }
  await markAccepted(transaction, accepted);
  transaction.announce('queue');
}

/** A record that has been saved again since is tried once more instead, as it is now. */
async function markRejected(
  transaction: Transaction,
  change: PushedChange,
  { code, message }: ErrorReply,
) {
  const { kind, id, updatedAt } = change;
  await combineSaves(transaction, id);
  await transaction.query('UPDATE records SET rejection = ? WHERE id = ? AND updated_at = ?', [
    message,
    id,
    updatedAt,
  ]);
  await transaction.query('UPDATE outbox SET awaits_room = ? WHERE record_id = ?', [
    Number(code === 'storage_full'),
    id,
  ]);
  if (isKind(kind)) transaction.announce(kind);
}

// CROSS JOIN has SQLite start from the few sent rows.
const FILES_UPLOADED_EARLIER = `
  SELECT file_id AS id FROM json_each(?) AS sent
  CROSS JOIN file_holders ON holder = sent.value ->> 'id'
  WHERE file_id NOT IN (SELECT id FROM uploads)`;

// A change that was edited further in the meantime has a later stamp, and stays.
const REMOVE_FROM_OUTBOX = `
  DELETE FROM outbox WHERE position IN (
    SELECT position FROM json_each(?) AS sent CROSS JOIN outbox
    WHERE record_id = sent.value ->> 'id' AND edit_id = sent.value ->> 'editId'
      AND updated_at = sent.value ->> 'updatedAt'
  )`;

const CLEAR_REJECTIONS = `
  UPDATE records SET rejection = NULL
  WHERE id IN (SELECT value ->> 'id' FROM json_each(?)) AND rejection IS NOT NULL RETURNING kind`;

const STILL_UNSENT = `
  SELECT record_id AS id FROM json_each(?) AS sent CROSS JOIN outbox ON record_id = sent.value ->> 'id'`;

async function markAccepted(transaction: Transaction, accepted: Accepted[]) {
  const sent = [
    JSON.stringify(
      accepted.map(({ change: { id, editId, updatedAt } }) => ({ id, editId, updatedAt })),
    ),
  ];
  await noteFilesToOffer(transaction, await transaction.query(FILES_UPLOADED_EARLIER, sent));
  await transaction.query(REMOVE_FROM_OUTBOX, sent);
  const cleared = await transaction.query<{ kind: Kind }>(CLEAR_REJECTIONS, sent);
  transaction.announce(...cleared.map(({ kind }) => kind));
  const unsent = await transaction.query<{ id: string }>(STILL_UNSENT, sent);
  const unsentIds = new Set(unsent.map(({ id }) => id));

  const serverRows: PulledChange[] = [];
  for (const { change, current } of accepted) {
    if (unsentIds.has(change.id)) await noteSyncedVersion(transaction, current ?? change);
    else if (current) serverRows.push(current);
  }
  // Unlike a pulled tombstone, one that answers a change deletes the record from either space.
  await transaction.query(
    `UPDATE records SET space = value ->> 'space' FROM json_each(?) WHERE records.id = value ->> 'id'`,
    [JSON.stringify(serverRows.filter(({ data }) => !data))],
  );
  await storeServerRows(transaction, serverRows);
}

async function noteSyncedVersion(transaction: Transaction, version: PushedChange | PulledChange) {
  await transaction.query('UPDATE outbox SET synced_at = ?, synced_data = ? WHERE record_id = ?', [
    version.updatedAt,
    toJson(version.data),
    version.id,
  ]);
}
