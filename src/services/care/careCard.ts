import { PhoneValue } from '../store/PhoneValue';

/** Kept for each journal, since a toddler's card may be put away while a newborn's is in use. */
export const isCareCardAway = (journalId: string) =>
  new PhoneValue<boolean>(`isCareCardAway:${journalId}`);
