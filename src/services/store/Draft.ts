import { Observable } from '../Observable';
import type { Database, Transaction } from './Database';
import { PhoneValue } from './PhoneValue';

/** Starts the name of every draft among the phone's values. */
export const DRAFT_PREFIX = 'draft:';

interface Contents<Values> {
  values: Values;
  /** Keeps these files on the phone. */
  mediaIds: string[];
}

/** A form's unsaved values, written to the phone on every change. */
export class Draft<Values> {
  readonly state = new Observable<'empty' | 'kept' | 'failed'>('empty');
  private latest: Contents<Values> | null = null;
  private isClosed = false;

  private constructor(
    private readonly database: Database,
    private readonly stored: PhoneValue<Contents<Values>>,
    /** What an earlier visit left. */
    readonly restored: Values | null,
  ) {}

  /** `revise` brings what was left up to date with what has happened since. */
  static async open<Values>(
    database: Database,
    name: string,
    revise = (values: Values) => values,
  ): Promise<Draft<Values>> {
    const stored = new PhoneValue<Contents<Values>>(DRAFT_PREFIX + name);
    const left = await stored.read(database);
    return new Draft(database, stored, left && revise(left.values));
  }

  /** Null empties the draft. A failure shows in `state`, and the next change tries again. */
  async keep(contents: Contents<Values> | null) {
    this.latest = contents;
    const isWanted = () => contents === this.latest && !this.isClosed;
    try {
      await this.database.write(async (transaction) => {
        if (!isWanted()) return;
        await (contents
          ? this.stored.write(transaction, contents)
          : this.stored.clear(transaction));
        transaction.announce('drafts');
      });
      if (isWanted()) this.state.set(contents ? 'kept' : 'empty');
    } catch {
      this.state.set('failed');
    }
  }

  /** Clears the draft for good. Given `save`, the two happen together or not at all. */
  async close(save?: (transaction: Transaction) => Promise<unknown>) {
    try {
      await this.database.write(async (transaction) => {
        await save?.(transaction);
        await this.stored.clear(transaction);
        transaction.announce('drafts');
        this.isClosed = true;
      });
    } catch (error) {
      this.isClosed = false;
      throw error;
    }
  }
}
