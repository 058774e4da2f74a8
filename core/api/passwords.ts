import { object, type InferType } from 'yup';

import { uuid } from '../records/fields';
import { codeField, emailField, newPasswordField, passwordField, phoneKeyField } from './account';

export const RESET_CODE_MINUTES = 10;

export const codeRequestSchema = object({ email: emailField(), phoneKey: phoneKeyField() });

export interface CodeRequestReply {
  /** A code works only together with this, so nobody else can use up its tries. */
  resetId: string;
}

export const passwordResetSchema = object({
  resetId: uuid().required(),
  code: codeField(),
  newPassword: newPasswordField(),
  phoneKey: phoneKeyField(),
});

export type PasswordReset = InferType<typeof passwordResetSchema>;

export const passwordChangeSchema = object({
  currentPassword: passwordField(),
  newPassword: newPasswordField(),
});
