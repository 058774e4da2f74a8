import { rulesOf } from '@plumlet/core/records/kinds';

import type { Sender } from './Batch';
import type { Change } from './Change';

/** After a restore, the other parent's phone may hold the last copy of a memory. */
export const isOthersMemory = ({ kind, resentFrom, firstAuthorId }: Change, { userId }: Sender) =>
  resentFrom === 'shared' && rulesOf(kind).onlyAuthorEdits === true && firstAuthorId !== userId;

/** It can give the memory back as it was shared, but only its author can hide or delete it. */
export const mayBringBack = ({ data, space, firstAuthorId }: Change, sender: Sender) =>
  sender.isAfterRestore &&
  data !== null &&
  space === 'shared' &&
  sender.memberIds.some((id) => id === firstAuthorId);
