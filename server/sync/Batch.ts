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

  /** A record that has moved has a row in each space. This is the one that speaks for it. */
  current(id: string, spaces: Space[] = ['personal', 'shared']): RecordRow | undefined {
    const rows = spaces.flatMap((space) => this.rows.get(keyOf(space, id)) ?? []);
    return rows.find(({ data }) => data) ?? rows.find((row) => !row.withdrawn) ?? rows[0];
  }

  replace(previous: RecordRow | undefined, next: RecordRow) {
    if (previous && previous.space !== next.space) {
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
