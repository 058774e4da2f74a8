import { MAILED_CODE } from '@plumlet/core/api/account';

import { TextField, type TextFieldProps } from '../../components/TextField';

export type CodeFieldProps = Omit<TextFieldProps, 'label'>;

export function CodeField(field: CodeFieldProps) {
  return (
    <TextField
      label="Code"
      hint={`${MAILED_CODE.digits} digits`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...field}
    />
  );
}
