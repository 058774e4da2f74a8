import type { AnyData } from '../records/KindRules';
import type { Space } from '../records/kinds';
import type { User } from './account';
import type { Parting } from './family';

export const MAX_CHANGES_PER_PUSH = 500;
export const MAX_ROWS_PER_PULL = 5000;
export const MAX_FILES_PER_OFFER = 1000;

/** A record's fields, or null for a tombstone. */
export type ChangeData = AnyData | null;

export interface PushedChange {
  kind: string;
  id: string;
  /** ISO 8601, to the millisecond. */
  updatedAt: string;
  /** The stamp of the server's version that this change was made from. */
  baseUpdatedAt?: string | null;
  /** The record as its editor saw it. Without it, the server looks `baseUpdatedAt` up. */
  base?: AnyData | null;
  /** Stays the same while an unanswered change is edited further, so the two don't look crossed. */
  editId?: string | null;
  /** The family that the change was written in. */
  familyId?: string | null;
  /** Set when this is no edit, but a row sent again after a restore: the space that it was in. */
  resentFrom?: Space | null;
  /** Who began the record. It counts only for a family's record that a restore lost. */
  firstAuthorId?: string | null;
  data: ChangeData;
}

export interface PushRequest {
  changes: PushedChange[];
  /** The cursor of the last pull. One from before a restore has the push refused with `pull_first`. */
  since?: string;
  /** A random id for the pushes of one sync. Its pull names it too, so as not to get them back. */
  syncId?: string;
}

export interface PulledChange {
  kind: string;
  id: string;
  space: Space;
  /** Null once the author has deleted their account. */
  authorId: string | null;
  updatedAt: string;
  data: ChangeData;
}

/** `current` is the server's own row, for the phone to take in place of what it sent. */
export type PushResult =
  | { id: string; status: 'applied'; current?: PulledChange }
  | { id: string; status: 'stale'; current: PulledChange }
  | { id: string; status: 'rejected'; code: string; message: string };

export interface PushReply {
  /** One for each change, in the same order. */
  results: PushResult[];
  /** The user's private records that hold what a `current` replaces, ahead of the next pull. */
  kept?: PulledChange[];
}

export interface Family {
  id: string;
  ownerId: string;
  members: { id: string; displayName: string }[];
}

export interface PullQuery {
  /** The cursor of the last pull. */
  since?: string;
  /** The phone has the new records that it pushed under this id, so they may be left out. */
  syncId?: string;
  /** The most rows to take from each space. */
  limit?: number;
}

export interface PullReply {
  changes: PulledChange[];
  cursor: string;
  hasMore: boolean;
  user: User;
  family: Family | null;
  /** Why `family` is null, for someone who was a partner. */
  parting: Parting | null;
  /** The cursor dates from before a restore from backup, so this page starts from the beginning. */
  restored: boolean;
  /** The journal's files that the server has lost, for the phone to offer. Sent when there is news. */
  lostFileIds?: string[];
}

/** The files that a phone offers after a restore and, in reply, those that the server wants. */
export interface FileIds {
  ids: string[];
}

/** Proxies usually give up on a reply after 60. */
export const LONGEST_WAIT_SECONDS = 50;

/**
 * Each is an opaque text that changes when there is something to fetch. `GET /sync/news` takes those
 * of its last reply, and answers once any is out of date.
 */
export interface NewsMarks {
  /** For `GET /sync/pull`. */
  journal: string;
  /** For `GET /book/awaited-files`. */
  files: string;
  /** For `POST /notifications/collect`. */
  notifications: string;
}
