import type { PulledChange } from '@plumlet/core/api/sync';
import type { Kind } from '@plumlet/core/records/kinds';

export interface FieldEdit {
  at: string;
  /** Null once that user has deleted their account. */
  by: string | null;
  /** The other parent, while sentences of theirs may be in the field. */
  alsoBy?: string | null;
}

/** A version that a client may name as its base. */
export interface PastVersion {
  updatedAt: string;
  editId: string | null;
  /** The digest of each field in which it differs from the row, or null where it was empty. */
  digests: Record<string, string | null>;
}

export interface RecordRow extends PulledChange {
  kind: Kind;
  /** Who wrote this version. The author is who wrote the first. */
  editorId: string | null;
  /** Null unless this version is exactly what a client sent. */
  editId: string | null;
  /** A tombstone that a record left behind when it moved to another space. */
  withdrawn: boolean;
  /** The last edit of each field that has had one. Read it with `lastEditOf`. */
  fieldEdits: Record<string, FieldEdit>;
  history: PastVersion[];
  /** It came from the backup or was sent again, and nobody has edited it since. */
  isFromBeforeRestore: boolean;
  /** The stamp of the newest version from before the last restore that went into this one. */
  restoredVersion: string | null;
  /** The sync that needn't pull this version. It is never read back, so no later version keeps it. */
  syncId?: string;
}
