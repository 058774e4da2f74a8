import { PhoneValue } from './PhoneValue';

/**
 * A stamp that two versions of a record have had on this phone: its own, and the one that it lost to.
 * An editor that was opened at this stamp may be showing either.
 */
export const tiedStampOf = (recordId: string) => new PhoneValue<string>(`tiedStamp:${recordId}`);
