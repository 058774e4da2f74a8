import type { User } from '@plumlet/core/api/account';
import type { Parting } from '@plumlet/core/api/family';
import type { Family } from '@plumlet/core/api/sync';

import { PhoneValue } from './PhoneValue';

/** Who the user is and which family they are in, as of the last pull. */
export interface Membership {
  user: User;
  family: Family | null;
  parting: Parting | null;
  /** False until this phone has pulled this family's whole journal once. */
  hasJournal: boolean;
}

export const membership = new PhoneValue<Membership>('membership');

/** A partner whose going the parent has yet to be told of. */
export const departedPartner = new PhoneValue<{ name: string; familyId: string }>(
  'departedPartner',
);

/** Set from a try at Stage setup until one succeeds. Meanwhile, the bare family doesn't count. */
export const isSettingUp = new PhoneValue<true>('isSettingUp');
