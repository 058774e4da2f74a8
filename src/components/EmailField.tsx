import { TextField, type TextFieldProps } from './TextField';

export function EmailField(field: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
