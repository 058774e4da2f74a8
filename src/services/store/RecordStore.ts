import type { ChangeData } from '@plumlet/core/api/sync';
import type { Day } from '@plumlet/core/calendar/days';
import { fieldsOf, isSameData } from '@plumlet/core/merge/fields';
import { mergeEdit } from '@plumlet/core/merge/mergeEdit';
import { problemWithRecord, spaceFor } from '@plumlet/core/records/anyRecord';
import type { AnyData } from '@plumlet/core/records/KindRules';
import type { Kind, RecordData } from '@plumlet/core/records/kinds';

import { Problem } from '../problemText';
import { indexChildren } from './childIndex';
import type { Database, Queryable, Transaction } from './Database';
import { indexColumnsOf } from './indexColumns';
import { combineSaves, queueSave } from './outbox';
import { untick } from './privateTicks';
import { fromJson, readRawRecord, toJson } from './rawRecord';
import { selectRecords, type StoredRecord } from './storedRecord';

interface WriteOf<K extends Kind, Data> {
  kind: K;
  id: string;
  /** Null deletes the record. Fields that are left out stay as they are. */
  data: Data | null;
  /** The record as a form showed it. Only what differs from this is written, so newer edits stand. */
  base?: Partial<RecordData<K>>;
  /** The app made this change by itself, so any parent's edit that crosses it wins. */
  isAutomatic?: boolean;
}

/** A whole record to store. */
export type Write<K extends Kind = Kind> = { [Each in K]: WriteOf<Each, RecordData<Each>> }[K];

export type PartialWrite<K extends Kind> = WriteOf<K, Partial<RecordData<K>>>;

interface Author {
  userId: string;
  newId: () => string;
}

/** The journal on this phone. Every write lands here first and waits its turn to be sent. */
export class RecordStore {
  constructor(
    private readonly database: Database,
    private readonly author: Author,
  ) {}

  get<K extends Kind>(kind: K, id: string): Promise<StoredRecord<K> | null> {
    return readRecord(this.database, kind, id);
  }

  /** The latest records of a kind, newest first. Without a limit, all of them. */
  latest<K extends Kind>(kind: K, limit = -1): Promise<StoredRecord<K>[]> {
    return selectRecords<K>(
      this.database,
      'WHERE kind = ? AND data IS NOT NULL ORDER BY happened_at DESC, id DESC LIMIT ?',
      [kind, limit],
    );
  }

  /** The records of a kind from one day through another, newest first. */
  between<K extends Kind>(kind: K, from: Day, to: Day): Promise<StoredRecord<K>[]> {
    return selectRecords<K>(
      this.database,
      `WHERE kind = ? AND data IS NOT NULL AND happened_at BETWEEN ? AND ?
       ORDER BY happened_at DESC, id DESC`,
      [kind, from, endOf(to)],
    );
  }

  /** Stores all of the writes or none. */
  save(...writes: Write[]): Promise<void> {
    return this.database.write(async (transaction) => {
      for (const write of writes) await this.saveIn<Kind>(transaction, write);
    });
  }

  /** Changes some fields of the record as it is now, or makes it from these fields alone. */
  update<K extends Kind>(kind: K, id: string, data: Partial<RecordData<K>>): Promise<void> {
    return this.database.write((transaction) => this.saveIn(transaction, { kind, id, data }));
  }

  /** For a save that must commit together with something else, such as clearing its draft. */
  async saveIn<K extends Kind>(transaction: Transaction, write: PartialWrite<K>): Promise<void> {
    const { kind, id } = write;
    const row = await readRawRecord(transaction, id);
    const current = fromJson(row?.data);
    const base = write.base ?? current ?? {};
    const data: ChangeData = write.data && withoutCameAlongOnceShared({ ...base, ...write.data });
    const problem = problemWithRecord(kind, id, data);
    if (problem) throw new Problem(problem);
    if (current && !row?.rejection && isSameData(kind, base, data)) return;

    // The server merges it again, with what this phone has yet to hear, and keeps any words that lose.
    const merged = mergeEdit(kind, current, {
      base: fieldsOf(kind, base),
      data,
      isLater: () => true,
    });
    const { happenedAt, entryType } = indexColumnsOf({ kind, data: merged });
    const updatedAt = stampAfter(row?.updated_at, write.isAutomatic ? 0 : Date.now());
    const space = merged ? spaceFor(kind, merged) : (row?.space ?? 'personal');
    await transaction.query(UPSERT, [
      id,
      kind,
      space,
      this.author.userId,
      updatedAt,
      happenedAt,
      entryType,
      toJson(merged),
    ]);
    await queueSave(
      transaction,
      { kind, id, editId: this.author.newId(), updatedAt, base, data },
      row,
    );
    if (row?.rejection) await combineSaves(transaction, id);
    if (kind === 'child') await indexChildren(transaction);
    if (kind === 'memory' && row && row.space !== space) {
      for (const edit of await untick(transaction, id)) await this.saveIn(transaction, edit);
    }
    transaction.announce(kind);
  }
}

export async function readRecord<K extends Kind>(database: Queryable, kind: K, id: string) {
  const where = 'WHERE id = ? AND kind = ? AND data IS NOT NULL';
  const [record] = await selectRecords<K>(database, where, [id, kind]);
  return record ?? null;
}

/** Sorts after every `happened_at` on that day. */
export const endOf = (day: Day) => `${day}T24`;

const UPSERT = `
  INSERT INTO records (id, kind, space, author_id, updated_at, is_indexed, happened_at, entry_type, data)
  VALUES (?, ?, ?, ?, ?, true, ?, ?, ?)
  ON CONFLICT DO UPDATE SET
    space = excluded.space, updated_at = excluded.updated_at, happened_at = excluded.happened_at,
    entry_type = excluded.entry_type, data = excluded.data, rejection = NULL`;

/** An entry that came along and has been shared is like any other, should it turn private again. */
const withoutCameAlongOnceShared = (data: AnyData) =>
  data.private ? data : { ...data, cameAlong: undefined };

/** An edit is always later than the version that it replaces, even on a phone whose clock is behind. */
function stampAfter(previous: string | undefined, now: number): string {
  return new Date(Math.max(now, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}
