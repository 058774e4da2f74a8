import { BOOK_KINDS } from '@plumlet/core/book/bookInput';
import { layoutBeginning } from '@plumlet/core/book/layoutBeginning';
import { layoutSteps } from '@plumlet/core/book/layoutBook';
import { LayoutCache } from '@plumlet/core/book/LayoutCache';
import type { Book, BookInput, Volume } from '@plumlet/core/book/types';
import { journalWithId } from '@plumlet/core/family/journals';
import { replaceEqualDeep } from '@tanstack/react-query';

import { Observable } from '../Observable';
import type { Account } from '../session/account';
import type { Topic } from '../store/Database';
import { readJournals } from '../store/journals';
import { membership } from '../store/membership';
import { contentsOf, type Contents } from './choices';
import { CropRequests } from './CropRequests';
import { changedFields, withoutChange, type DraftChange } from './draftChange';
import { inSlices } from './inSlices';
import { editBookDraft, readBookDraft, readBookInput, type BookDraftEdit } from './journal';
import { readBeginningSample } from './samples';
import { sleep } from './sleep';
import { openAt, type Bookmark } from './spreads';

const JOURNAL_TOPICS: Topic[] = [
  ...BOOK_KINDS.filter((kind) => kind !== 'bookDraft'),
  membership.topic,
];

/** A book, with what it was laid out from. */
export interface LaidOut extends Contents {
  book: Book;
}

export interface Change extends DraftChange {
  /** Where the parent was when they made it. */
  bookmark: Bookmark;
}

/** Its first three fields arrive in this order. Each then stays until there is a newer one. */
export interface BookState {
  /** The cover and the first pages, to show until the whole book is laid out. */
  beginning?: Volume;
  contents?: Contents;
  laidOut?: LaidOut;
  /** False from the moment of a change until `laidOut` has it. */
  isCurrent: boolean;
  /** Of the first layout, from 0 to 1. */
  progress: number;
  error?: unknown;
  bookmark: Bookmark;
  /** Those that can be undone, the latest last. */
  changes: Change[];
}

const CLOSED: BookState = {
  isCurrent: false,
  progress: 0,
  bookmark: { volume: 1, page: 'cover' },
  changes: [],
};

/** A journal's book, as all of its screens share it. It follows the journal while any is open. */
export class OpenBook {
  readonly state = new Observable(CLOSED);

  private watcherCount = 0;
  private stopListening?: () => void;
  private unsavedCount = 0;
  private work = new AbortController();
  private cache = new LayoutCache();
  private cropRequests?: CropRequests;
  /** Kept between edits, since the cache knows an unchanged journal by its identity. */
  private journal: Promise<BookInput> | null = null;

  constructor(
    private readonly account: Account,
    private readonly journalId: string,
  ) {}

  /** Keeps the book up to date until the returned function is called. */
  watch(): () => void {
    if (this.watcherCount++ === 0) {
      this.stopListening = this.account.database.onChange((topics) => this.follow(topics));
      this.cropRequests = new CropRequests(this.account);
      this.refresh();
    }
    return () => {
      if (--this.watcherCount === 0) this.close();
    };
  }

  readonly turnTo = (bookmark: Bookmark) => this.update({ bookmark });

  /** Saves a choice. Null if the book already had it. */
  async edit(edit: BookDraftEdit): Promise<Change | null> {
    return this.remember(await this.save(edit));
  }

  /** Lets a change that a form has saved be undone like any other. */
  remember(draftChange: DraftChange): Change | null {
    if (changedFields(draftChange).length === 0) return null;
    const { changes, bookmark } = this.state.get();
    const change = { ...draftChange, bookmark };
    this.update({ changes: [...changes, change] });
    return change;
  }

  /** A change to a page is undone with that page in view. */
  async undo(change: Change) {
    await this.save((draft) => withoutChange(draft, change));
    this.update({ changes: this.state.get().changes.filter((other) => other !== change) });
    if (change.bookmark.subject) this.turnTo(change.bookmark);
  }

  readonly refresh = () => {
    this.interrupt();
    if (this.watcherCount === 0 || this.unsavedCount > 0) return;
    const { signal } = this.work;
    this.catchUp(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      this.journal = null;
      this.update({ error });
    });
  };

  private update(changed: Partial<BookState>) {
    this.state.set({ ...this.state.get(), ...changed });
    const { laidOut, bookmark } = this.state.get();
    this.cropRequests?.show(laidOut && openAt(laidOut.book, bookmark).volume);
  }

  private interrupt() {
    this.work.abort();
    this.work = new AbortController();
    const { isCurrent, error } = this.state.get();
    if (isCurrent || error) this.update({ isCurrent: false, error: undefined });
  }

  private async save(edit: BookDraftEdit): Promise<DraftChange> {
    this.unsavedCount++;
    this.interrupt();
    try {
      // A tick shows at once. If the save fails, the refresh below takes it away again.
      const input = this.state.get().contents?.input;
      if (input)
        this.update({ contents: contentsOf({ ...input, draft: edit(input.draft) }, this.cache) });
      return await editBookDraft(this.account, this.journalId, edit);
    } finally {
      this.unsavedCount--;
      this.refresh();
    }
  }

  private follow(topics: ReadonlySet<Topic>) {
    const hasJournalChanged = JOURNAL_TOPICS.some((topic) => topics.has(topic));
    if (hasJournalChanged) this.journal = null;
    if (hasJournalChanged || topics.has('bookDraft')) this.refresh();
  }

  private async catchUp(signal: AbortSignal) {
    if (!this.state.get().laidOut) await this.showBeginning(signal);
    if (signal.aborted) return;
    const journal = await (this.journal ??= readBookInput(this.account, this.journalId));
    const draft = await readBookDraft(this.account.database, this.journalId);
    if (signal.aborted) return;

    const { contents: earlier, laidOut } = this.state.get();
    // A sync often brings back only what this phone has sent.
    const input = replaceEqualDeep(earlier?.input, { ...journal, draft });
    this.journal = Promise.resolve(input);
    if (input === laidOut?.input) return this.update({ isCurrent: true });
    const contents = contentsOf(input, this.cache);
    this.update({ contents });

    const onProgress = (progress: number) => {
      if (!laidOut && progress > this.state.get().progress) this.update({ progress });
    };
    const book = await inSlices(layoutSteps(input, this.cache), signal, onProgress);
    if (book && !signal.aborted) this.update({ laidOut: { ...contents, book }, isCurrent: true });
  }

  private async showBeginning(signal: AbortSignal) {
    const journal = journalWithId(await readJournals(this.account.database), this.journalId);
    const sample = await readBeginningSample(this.account, journal);
    if (signal.aborted) return;
    this.update({ beginning: layoutBeginning(sample) });
    // The screen draws it before the whole journal is read.
    await sleep(1);
  }

  private close() {
    this.stopListening?.();
    this.cropRequests?.show(undefined);
    this.work.abort();
    this.cache = new LayoutCache();
    this.journal = null;
    this.state.set(CLOSED);
  }
}
