import type { Kind } from '@plumlet/core/records/kinds';

import type { SqlConnection, SqlValue } from '../device/databases';

/** What a write changed: records of a kind, the unsent queue, uploads, drafts, or one phone value. */
export type Topic = Kind | 'queue' | 'uploads' | 'drafts' | `value:${string}`;

export interface Queryable {
  query: <Row>(sql: string, values?: SqlValue[]) => Promise<Row[]>;
}

export interface Transaction extends Queryable {
  /** Listeners hear of these once the transaction has committed. */
  announce: (...topics: Topic[]) => void;
}

type Listener = (topics: ReadonlySet<Topic>) => void;

/** An account's SQLite database. Work takes turns, since one connection has one transaction. */
export class Database implements Queryable {
  private queue: Promise<unknown> = Promise.resolve();
  private unfinished: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<Listener>();

  constructor(private readonly connection: SqlConnection) {}

  query<Row>(sql: string, values: SqlValue[] = []): Promise<Row[]> {
    return this.inTurn(() => this.connection.query<Row>(sql, values));
  }

  /** `work` must use the transaction that it is given: a call to this database would wait for it. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      const topics = new Set<Topic>();
      const result = await this.inTransaction(() =>
        work({
          query: (sql, values = []) => this.connection.query(sql, values),
          announce: (...changed) => changed.forEach((topic) => topics.add(topic)),
        }),
      );
      if (topics.size > 0) this.announce(...topics);
      return result;
    });
  }

  /** For a change that no transaction stored. */
  announce(...topics: Topic[]) {
    this.listeners.forEach((listener) => listener(new Set(topics)));
  }

  onChange(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Makes `close` wait for work that has yet to write, such as a recording. */
  keepOpenFor(work: Promise<unknown>) {
    this.unfinished = Promise.allSettled([this.unfinished, work]);
  }

  async close(): Promise<void> {
    await this.unfinished;
    return this.inTurn(() => this.connection.close());
  }

  private async inTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
    await this.connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await this.connection.execute('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and says so with a second error.
      await this.connection.execute('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => {});
    return result;
  }
}
