import type { User } from '@plumlet/core/api/account';
import type { Family } from '@plumlet/core/api/sync';

import { PhoneValue } from './PhoneValue';

/** Who the user is and which family they are in, as of the last pull. */
export interface Membership {
  user: User;
  family: Family | null;
  /** False until this phone has pulled the whole journal once. */
  hasJournal: boolean;
}

export const membership = new PhoneValue<Membership>('membership');
