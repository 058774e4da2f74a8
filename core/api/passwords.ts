import { object, string, type InferType } from 'yup';

import { uuid } from '../records/fields';
import { emailField, newPasswordField, passwordField } from './account';

export const RESET_CODE = { digits: 8, minutes: 10, tries: 5 };

/** Spaces and dashes come along when a code is copied out of an email. */
const resetCodeField = () =>
  string()
    .transform((typed: unknown) =>
      typeof typed === 'string' ? typed.replace(/[\s-]/g, '') : typed,
    )
    .required('Enter the code from the email')
    .matches(new RegExp(`^\\d{${RESET_CODE.digits}}$`), {
      message: `The code has ${RESET_CODE.digits} digits`,
      excludeEmptyString: true,
    });

export const codeRequestSchema = object({ email: emailField() });

export interface CodeRequestReply {
  /** A code works only together with this, so nobody else can use up its tries. */
  resetId: string;
}

export const passwordResetSchema = object({
  resetId: uuid().required(),
  code: resetCodeField(),
  newPassword: newPasswordField(),
});

export type PasswordReset = InferType<typeof passwordResetSchema>;

export const passwordChangeSchema = object({
  currentPassword: passwordField(),
  newPassword: newPasswordField(),
});
