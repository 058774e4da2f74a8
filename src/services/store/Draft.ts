import { changesBetween } from '@plumlet/core/merge/fields';
import { updatedDraft, type FormMapping, type FormState } from '@plumlet/core/merge/forms';
import { isBirthStoryId } from '@plumlet/core/records/ids';

import { Observable } from '../Observable';
import type { Database, Queryable, Transaction } from './Database';
import { readDraftScope, type DraftScope } from './draftScope';
import { PhoneValue } from './PhoneValue';

/** Starts the name of every draft among the phone's values. */
export const DRAFT_PREFIX = 'draft:';

interface Contents<Data, Values> extends FormState<Data | null, Values> {
  /** Keeps these files on the phone. */
  mediaIds: string[];
}

export type DraftContents<Data, Values> = Contents<Data, Values> & { scope: DraftScope };

/** The names of the drafts, less those of an ended family and an ended pregnancy's birth story. */
export async function readDraftsToOffer(database: Queryable): Promise<string[]> {
  const drafts = await database.query<{ name: string; json: string }>(
    `SELECT name, value ->> 'scope' AS json FROM phone_values WHERE name GLOB '${DRAFT_PREFIX}*'`,
  );
  if (drafts.length === 0) return [];
  const { hasFamilyEnded, hasPregnancyEnded } = await readDraftScope(database);
  return drafts.flatMap((draft) => {
    const name = draft.name.slice(DRAFT_PREFIX.length);
    const scope = JSON.parse(draft.json) as DraftScope;
    const hasEnded = hasFamilyEnded(scope) || (isBirthStoryId(name) && hasPregnancyEnded(scope));
    return hasEnded ? [] : name;
  });
}

/** A form's unsaved values, written to the phone on every change. */
export class Draft<Data extends object, Values extends object> {
  readonly state = new Observable<'empty' | 'kept' | 'failed'>('empty');
  private latest: Contents<Data, Values> | null = null;
  private isClosed = false;

  private constructor(
    private readonly database: Database,
    private readonly stored: PhoneValue<DraftContents<Data, Values>>,
    private readonly scope: DraftScope,
    /** What an earlier visit left. */
    readonly restored: Contents<Data, Values> | null,
  ) {}

  static async open<Data extends object, Values extends object>(database: Database, name: string) {
    const stored = new PhoneValue<DraftContents<Data, Values>>(DRAFT_PREFIX + name);
    const scope = (await readDraftScope(database)).presentFor(name);
    return new Draft(database, stored, scope, await stored.read(database));
  }

  /** What a form opens with, given the record as it is now. Null if no draft was left. */
  resume(current: Data | null, mapping: FormMapping<Data, Values>) {
    if (!this.restored) return null;
    const { base, values } = this.restored;
    if (!base || !current) return { base, values, isOutdated: current !== null };
    const isOutdated = Object.keys(changesBetween(base, current)).length > 0;
    // An update of the app may have given the form more fields since.
    return {
      ...updatedDraft({ base, values: { ...mapping.toValues(base), ...values } }, current, mapping),
      isOutdated,
    };
  }

  /** Null empties the draft. A failure shows in `state`, and the next change tries again. */
  async keep(contents: Contents<Data, Values> | null) {
    this.latest = contents;
    const isWanted = () => contents === this.latest && !this.isClosed;
    try {
      await this.database.write(async (transaction) => {
        if (!isWanted()) return;
        await (contents
          ? this.stored.write(transaction, { ...contents, scope: this.scope })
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
