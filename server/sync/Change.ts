import type { ChangeData } from '@plumlet/core/api/sync';
import { rulesOf, type Kind, type Space } from '@plumlet/core/records/kinds';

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

/** It is sent again after a restore, and is something that only the other parent may edit. */
export const isOthersMemory = ({ kind, resentFrom, firstAuthorId }: Change, userId: string) =>
  resentFrom === 'shared' && rulesOf(kind).onlyAuthorEdits === true && firstAuthorId !== userId;

/** It is a memory or added lines, and the sender's own. */
export const isOwnMemory = (change: Change, userId: string) =>
  rulesOf(change.kind).onlyAuthorEdits === true && !isOthersMemory(change, userId);
