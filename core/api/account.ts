import { object, string, type InferType } from 'yup';

import { text, TEXT_LIMITS, uuid } from '../records/fields';

export const emailField = () =>
  string()
    .trim()
    .lowercase()
    .max(254, 'That is too long for an email address')
    .email('Enter an email address, with its @')
    .required('Enter your email address');

export const passwordField = () => text(1024).required('Enter your password');

export const newPasswordField = () =>
  text(1024).required('Choose a password').min(8, 'Use at least 8 characters');

const displayNameField = () => text(TEXT_LIMITS.name).trim().required('Enter your name');

/** A secret of one phone's, which outlasts signing out. */
export const phoneKeyField = () => uuid();

export const MAILED_CODE = { digits: 8, tries: 5 };

export const EMAIL_CODE_HOURS = 24;

/** Spaces, punctuation and invisible marks come along when a code is copied out of an email. */
const optionalCodeField = () =>
  string()
    .transform((typed: unknown) =>
      typeof typed === 'string' ? typed.normalize('NFKC').replace(/[\s\p{P}\p{Cf}]/gu, '') : typed,
    )
    .matches(new RegExp(`^\\d{${MAILED_CODE.digits}}$`), {
      message: `The code has ${MAILED_CODE.digits} digits`,
      excludeEmptyString: true,
    });

export const codeField = () => optionalCodeField().required('Enter the code from the email');

export const credentialsSchema = object({
  email: emailField(),
  password: passwordField(),
  phoneKey: phoneKeyField(),
});

export const registrationSchema = object({
  displayName: displayNameField(),
  email: emailField(),
  password: newPasswordField(),
  phoneKey: phoneKeyField(),
  /** For an address that another account has taken and never confirmed. */
  code: optionalCodeField(),
});

export const signUpCodeRequestSchema = object({
  email: emailField(),
  phoneKey: phoneKeyField().required(),
});

export const signOutSchema = object({ phoneKey: phoneKeyField() });

export const emailChangeSchema = object({ email: emailField(), password: passwordField() });

export const emailConfirmationSchema = object({ code: codeField() });

export const nameChangeSchema = object({ displayName: displayNameField() });

export type Credentials = InferType<typeof credentialsSchema>;
export type Registration = InferType<typeof registrationSchema>;

export interface User {
  id: string;
  email: string;
  displayName: string;
  /** True until a code that was mailed to `email` has been entered. */
  isUnconfirmed?: boolean;
  /** Replaces `email` once its code is entered. */
  newEmail?: string | null;
}

export const emailToConfirm = ({ email, isUnconfirmed, newEmail }: User) =>
  newEmail ?? (isUnconfirmed ? email : null);

export interface SessionReply {
  token: string;
  user: User;
}

/** The body of every refusal. Its message is written for a parent to read. */
export interface ErrorReply {
  code: string;
  message: string;
}
