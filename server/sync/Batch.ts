import type { Space } from '@plumlet/core/records/kinds';

import type { RecordRow } from './recordRows';
import { withdrawn } from './settle';

const keyOf = (space: Space, id: string) => `${space}/${id}`;

/** The rows that one push works on, in memory, so that it can name an id twice and write it once. */
export class Batch {
  private readonly rows: Map<string, RecordRow>;
  private readonly changed = new Map<string, RecordRow>();

  constructor(stored: RecordRow[]) {
    this.rows = new Map(stored.map((row) => [keyOf(row.space, row.id), row]));
  }

  inSpace(space: Space, id: string): RecordRow | undefined {
    return this.rows.get(keyOf(space, id));
  }

  /** A record that has moved has a row in each space. This is the one that speaks for it. */
  current(id: string): RecordRow | undefined {
    const [personal, shared] = [this.inSpace('personal', id), this.inSpace('shared', id)];
    const rows = [personal, shared].filter((row) => row && !row.withdrawn);
    return rows.find((row) => row?.data) ?? rows[0] ?? shared ?? personal;
  }

  replace(previous: RecordRow | undefined, next: RecordRow) {
    if (previous && !previous.withdrawn && previous.space !== next.space) {
      this.put(withdrawn({ ...previous, updatedAt: next.updatedAt }));
    }
    this.put(next);
  }

  changedRows(): RecordRow[] {
    return [...this.changed.values()];
  }

  private put(row: RecordRow) {
    this.rows.set(keyOf(row.space, row.id), row);
    this.changed.set(keyOf(row.space, row.id), row);
  }
}
