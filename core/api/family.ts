import { object, string } from 'yup';

import { passwordField } from './account';

export const INVITE_DAYS = 7;
export const INVITE_CODE_LENGTH = 8;

/** Leaves out what is easily taken for something else: 0 and O, 1 and I, 5 and S, and so on. */
export const INVITE_ALPHABET = 'ACDEFHJKMNPQRTVWXY34679';

export interface Invite {
  code: string;
  expiresAt: string;
}

// Keyboards and messengers turn a hyphen into any of several dashes.
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

export const inviteCodeSchema = object({
  code: string()
    .transform((typed: unknown) =>
      typeof typed === 'string'
        ? typed.normalize('NFKC').replace(SEPARATORS, '').toUpperCase()
        : typed,
    )
    .required('Enter the code from your partner')
    .length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} letters and digits`),
});

/** In two halves, to read aloud. */
export const spacedCode = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`;

/** How a partner came to be without a family. `closed` is the owner deleting their account. */
export type Parting = 'left' | 'removed' | 'closed';

export const deletionSchema = object({ password: passwordField() });
