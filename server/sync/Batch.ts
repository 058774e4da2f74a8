import type { Space } from '@plumlet/core/records/kinds';

import type { CopyInLedger } from '../ledger/ledger';
import type { FileOwners } from '../records/fileRows';
import type { RecordRow } from '../records/RecordRow';
import { withdrawn } from '../records/versions';

export interface Sender {
  userId: string;
  familyId: string | null;
  /** Everyone in the sender's family. */
  memberIds: string[];
  /** The server has at some time been restored from a backup. */
  isAfterRestore: boolean;
}

const keyOf = (space: Space, id: string) => `${space}/${id}`;

/** What one push works on, in memory, so that it can name an id twice and write it once. */
export class Batch {
  /** Private memories for the words and files that lost a merge. */
  readonly keptCopies: { keeperId: string; row: RecordRow; inLedger?: CopyInLedger }[] = [];
  private readonly rows: Map<string, RecordRow>;
  private readonly changed = new Map<string, RecordRow>();

  constructor(
    readonly sender: Sender,
    readonly storedRows: RecordRow[],
    readonly fileOwners: FileOwners,
  ) {
    this.rows = new Map(storedRows.map((row) => [keyOf(row.space, row.id), row]));
  }

  inSpace(space: Space, id: string): RecordRow | undefined {
    return this.rows.get(keyOf(space, id));
  }

  /** A record that has moved has a row in each space. This returns the one that counts. */
  current(id: string): RecordRow | undefined {
    const [personal, shared] = [this.inSpace('personal', id), this.inSpace('shared', id)];
    const rows = [personal, shared].filter((row) => row && !row.withdrawn);
    return rows.find((row) => row?.data) ?? rows[0] ?? shared ?? personal;
  }

  /** Replaces the record's row, and leaves a tombstone in any space that it moves out of. */
  store(row: RecordRow) {
    const previous = this.current(row.id);
    if (previous && !previous.withdrawn && previous.space !== row.space) {
      this.put(withdrawn(previous, row.updatedAt));
    }
    this.put(row);
  }

  changedRows(): RecordRow[] {
    return [...this.changed.values()];
  }

  private put(row: RecordRow) {
    this.rows.set(keyOf(row.space, row.id), row);
    this.changed.set(keyOf(row.space, row.id), row);
  }
}
