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

export const displayNameField = () => text(TEXT_LIMITS.name).trim().required('Enter your name');

export const credentialsSchema = object({ email: emailField(), password: passwordField() });

export const registrationSchema = object({
  displayName: displayNameField(),
  email: emailField(),
  password: newPasswordField(),
  /** A secret of one phone's, from which the account's id is made. */
  phoneKey: uuid(),
});

export const nameChangeSchema = object({ displayName: displayNameField() });

export type Credentials = InferType<typeof credentialsSchema>;
export type Registration = InferType<typeof registrationSchema>;

export interface User {
  id: string;
  email: string;
  displayName: string;
}

export interface SessionReply {
  token: string;
  user: User;
}

/** The body of every refusal. Its message is written for a parent to read. */
export interface ErrorReply {
  code: string;
  message: string;
}
