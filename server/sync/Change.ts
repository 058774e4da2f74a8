import type { ChangeData } from '@plumlet/core/api/sync';
import type { Kind, Space } from '@plumlet/core/records/kinds';

/** A `PushedChange` that is valid, and safe to hand to PostgreSQL. Its stamps compare as strings. */
export interface Change {
  kind: Kind;
  id: string;
  /** Where its data belongs. */
  space: Space;
  updatedAt: string;
  base: ChangeData;
  baseUpdatedAt: string | null;
  /** A blind write: it has no `base`, `baseUpdatedAt` or `editId`, as the simplest clients send it. */
  isBlind: boolean;
  editId: string;
  familyId: string | null;
  resentFrom: Space | null;
  firstAuthorId: string | null;
  data: ChangeData;
  /** The data is no longer what the client sent. */
  isAmended: boolean;
}
