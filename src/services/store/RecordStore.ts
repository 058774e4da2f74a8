import type { Day } from '@plumlet/core/calendar/days';
import {
  problemWithRecord,
  RECORD_SCHEMAS,
  spaceFor,
  type Kind,
  type RecordData,
  type Space,
} from '@plumlet/core/records/kinds';

import { Problem } from '../problemText';
import type { Database, Transaction } from './Database';
import { membership } from './membership';
import { selectRecords, type StoredRecord } from './storedRecord';
import { tiedStampOf } from './tiedStamp';

/** A whole record to store. Null data deletes it. */
export type Write<K extends Kind = Kind> = {
  [Each in K]: {
    kind: Each;
    id: string;
    data: RecordData<Each> | null;
    /** The `updatedAt` that an editor opened. If a sync has changed it since, both texts are kept. */
    madeFrom?: string | null;
  };
}[K];

interface PreviousRow {
  space: Space;
  updated_at: string;
  edit_id: string | null;
  base_updated_at: string | null;
  family_id: string | null;
  data: string | null;
}

interface Writer {
  userId: string;
  newId: () => string;
}

/** The journal on this phone. Every write lands here first and waits its turn to be sent. */
export class RecordStore {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
  ) {}

  async get<K extends Kind>(kind: K, id: string): Promise<StoredRecord<K> | null> {
    const [record] = await selectRecords<K>(this.database, LIVE_BY_ID, [id, kind]);
    return record ?? null;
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
      for (const write of writes) await this.saveIn(transaction, write);
    });
  }

  /** Changes some fields of the record as it is now, or makes it from these fields alone. */
  update<K extends Kind>(kind: K, id: string, fields: Partial<RecordData<K>>): Promise<void> {
    return this.database.write((transaction) => this.updateIn(transaction, kind, id, fields));
  }

  async updateIn<K extends Kind>(
    transaction: Transaction,
    kind: K,
    id: string,
    fields: Partial<RecordData<K>>,
  ) {
    const [record] = await selectRecords<K>(transaction, LIVE_BY_ID, [id, kind]);
    await this.saveIn(transaction, { kind, id, data: { ...record?.data, ...fields } } as Write);
  }

  /** For a save that must commit together with something else, such as clearing its draft. */
  async saveIn(transaction: Transaction, write: Write): Promise<void> {
    const { kind, id } = write;
    const [previous] = await transaction.query<PreviousRow>('SELECT * FROM records WHERE id = ?', [
      id,
    ]);
    const data = write.data && { ...fieldsFromNewerApps(kind, previous), ...write.data };
    const problem = problemWithRecord(kind, id, data);
    if (problem) throw new Problem(problem);

    const { madeFrom = previous?.updated_at ?? null } = write;
    const unsent = previous?.edit_id ? previous : null;
    const continued = unsent?.updated_at === madeFrom ? unsent : null;
    const isBaseUnsure = write.madeFrom && madeFrom === (await tiedStampOf(id).read(transaction));
    const base = isBaseUnsure ? null : madeFrom;
    await transaction.query(UPSERT, [
      id,
      kind,
      data ? spaceFor(kind, data) : (previous?.space ?? 'personal'),
      this.writer.userId,
      stampAfter(previous?.updated_at),
      continued ? continued.edit_id : this.writer.newId(),
      continued ? continued.base_updated_at : base,
      unsent?.family_id ?? (await membership.read(transaction))?.family?.id ?? null,
      data && JSON.stringify(data),
    ]);
    transaction.announce(kind, 'queue');
  }
}

/** Sorts after every `happened_at` on that day. */
export const endOf = (day: Day) => `${day}T24`;

const LIVE_BY_ID = 'WHERE id = ? AND kind = ? AND data IS NOT NULL';

const UPSERT = `
  INSERT INTO records (id, kind, space, author_id, updated_at, edit_id, base_updated_at, family_id, data)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT DO UPDATE SET
    space = excluded.space, updated_at = excluded.updated_at, edit_id = excluded.edit_id,
    base_updated_at = excluded.base_updated_at, family_id = excluded.family_id,
    data = excluded.data, rejection = NULL`;

/** An edit always outranks the version that it replaces, even from a phone whose clock is behind. */
function stampAfter(previous: string | undefined): string {
  return new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

function fieldsFromNewerApps(kind: Kind, previous: PreviousRow | undefined) {
  const stored = Object.entries(JSON.parse(previous?.data ?? '{}') as Record<string, unknown>);
  return Object.fromEntries(stored.filter(([name]) => !(name in RECORD_SCHEMAS[kind].fields)));
}
