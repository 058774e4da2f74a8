import type { BookInput } from './types';

type Journal = Omit<BookInput, 'draft'>;

const isSameJournal = (a: Journal, b: Journal) =>
  (Object.keys(a) as (keyof Journal)[]).every((field) => a[field] === b[field]);

/** Keeps what the last two layouts worked out, so that an edit or its undoing redoes only its part. */
export class LayoutCache {
  private current = new Map<string, unknown>();
  private previous = new Map<string, unknown>();
  private journal: Journal | null = null;
  private journalVersion = 0;

  /** `key` must name all that `make` reads. */
  get<Value>(key: string, make: () => Value): Value {
    const value = (this.current.get(key) ?? this.previous.get(key) ?? make()) as Value;
    this.current.set(key, value);
    return value;
  }

  /** Stands in a key for all of the input but its draft. */
  versionOf({ draft: _draft, ...journal }: BookInput): number {
    if (!this.journal || !isSameJournal(journal, this.journal)) {
      this.journal = journal;
      this.journalVersion++;
    }
    return this.journalVersion;
  }

  layoutFinished() {
    this.previous = this.current;
    this.current = new Map();
  }
}
