import type { ChangeData } from '@plumlet/core/api/sync';
import { changedKeys, fieldsOf, isSameData } from '@plumlet/core/merge/fields';
import { isUuid } from '@plumlet/core/records/fields';
import type { AnyData } from '@plumlet/core/records/KindRules';
import type { Kind } from '@plumlet/core/records/kinds';

import type { Queryable, Transaction } from './Database';
import { membership } from './membership';
import { fromJson, readRawRecord, toJson, type RawRecord } from './rawRecord';
import { selectRecords } from './storedRecord';

/** One save that the server has yet to take. A record's are sent one at a time, in order. */
export interface OutboxRow {
  position: number;
  record_id: string;
  edit_id: string;
  /** Set when this is no save, but a version sent again after a restore: the space that it was in. */
  resent_from: string | null;
  /** The family that it was written in. */
  family_id: string | null;
  updated_at: string;
  /** The record's last version from the server, which a restore may need back. */
  synced_at: string | null;
  synced_data: string | null;
  /** The record as the parent saw it, and as they saved it. */
  base: string | null;
  data: string | null;
  /** `data` as it was saved, while a later save has it hidden. */
  unhidden_data: string | null;
}

export interface Save {
  kind: Kind;
  id: string;
  editId: string;
  updatedAt: string;
  base: AnyData;
  data: ChangeData;
}

/** `before` is the record's row as it was until this save. */
export async function queueSave(
  transaction: Transaction,
  save: Save,
  before: RawRecord | undefined,
) {
  const [last] = await transaction.query<OutboxRow>(
    'SELECT * FROM outbox WHERE record_id = ? ORDER BY position DESC LIMIT 1',
    [save.id],
  );
  transaction.announce('queue');
  if (last) await hideEarlierSaves(transaction, save.id);

  if (last && replacesLast(save, last)) {
    await transaction.query(
      'UPDATE outbox SET updated_at = ?, data = ?, unhidden_data = NULL WHERE position = ?',
      [save.updatedAt, toJson(save.data), last.position],
    );
    return;
  }

  await transaction.query(
    `INSERT INTO outbox (record_id, edit_id, family_id, updated_at, synced_at, synced_data, base, data)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      save.id,
      save.editId,
      last?.family_id ?? (await membership.read(transaction))?.family?.id ?? null,
      save.updatedAt,
      last ? last.synced_at : (before?.updated_at ?? null),
      last ? last.synced_data : (before?.data ?? null),
      toJson(save.base),
      toJson(save.data),
    ],
  );
}

/** What was made private or deleted before it was sent mustn't be shared on its way there. */
async function hideEarlierSaves(transaction: Transaction, id: string) {
  const data = fromJson((await readRawRecord(transaction, id))?.data);
  if (!data) return;
  const hiding = { private: data.private || undefined, deletedAt: data.deletedAt || undefined };
  await transaction.query(
    `UPDATE outbox SET unhidden_data = coalesce(unhidden_data, data),
       data = json_patch(coalesce(unhidden_data, data), ?)
     WHERE record_id = ? AND (? OR unhidden_data IS NOT NULL)`,
    [toJson(hiding), id, Number(isHidden(data))],
  );
}

const isHidden = (data: AnyData) => Boolean(data.private || data.deletedAt);

/** A save takes the last one's place if it changes the same fields again, as each tap of a count does. */
function replacesLast({ kind, id, base, data }: Save, last: OutboxRow): boolean {
  const [lastBase, lastData] = [fromJson(last.base), fromJson(last.data)];
  if (!lastBase || !data || !isSameData(kind, base, lastData)) return false;
  const isUnknownToOtherPhones = last.synced_at === null && isUuid(id);
  if (isUnknownToOtherPhones) return true;
  // The saves before it may have been sent hidden, and sharing again must undo that.
  if (isHidden(base) !== isHidden(data)) return false;

  const editedKeys = (from: AnyData, to: ChangeData) =>
    changedKeys(fieldsOf(kind, from), fieldsOf(kind, to)).sort().join();
  return editedKeys(lastBase, lastData) === editedKeys(base, data);
}

/** Makes a record's saves into one, so that a later save can correct one that the server refused. */
export async function combineSaves(transaction: Transaction, id: string) {
  await transaction.query(
    `UPDATE outbox SET data = records.data,
       base = (SELECT base FROM outbox WHERE record_id = ? ORDER BY position LIMIT 1)
     FROM records WHERE record_id = ? AND records.id = record_id`,
    [id, id],
  );
  await transaction.query(
    `DELETE FROM outbox
     WHERE record_id = ? AND position < (SELECT max(position) FROM outbox WHERE record_id = ?)`,
    [id, id],
  );
}

const UNSENT = 'WHERE id IN (SELECT record_id FROM outbox)';

/** The records that hold something which the server doesn't have, those it refused included. */
export const readUnsent = (database: Queryable) =>
  selectRecords(database, `${UNSENT} AND data IS NOT NULL`);

/** Counts deletions too. */
export async function countUnsent(database: Queryable, kinds: readonly Kind[]): Promise<number> {
  const rows = await database.query<{ kind: Kind; count: number }>(
    `SELECT kind, count(*) AS count FROM records ${UNSENT} GROUP BY kind`,
  );
  return rows.reduce((sum, { kind, count }) => sum + (kinds.includes(kind) ? count : 0), 0);
}

export interface RejectedChange {
  id: string;
  kind: Kind;
  rejection: string;
}

/** The latest few that the server refused: entries of the timeline, and the others. */
export async function readRejected<EntryKind extends Kind>(database: Queryable) {
  const rejected = (condition: string) =>
    `${UNSENT} AND rejection IS NOT NULL AND ${condition} ORDER BY updated_at DESC LIMIT 20`;
  return {
    // The plus keeps SQLite from reading the whole timeline by its index.
    rejectedEntries: await selectRecords<EntryKind>(database, rejected('+entry_type IS NOT NULL')),
    otherRejections: await database.query<RejectedChange>(
      `SELECT id, kind, rejection FROM records ${rejected('entry_type IS NULL')}`,
    ),
  };
}
