import { useState } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField({ isNew, ...field }: TextFieldProps & { isNew?: boolean }) {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide what I typed' : 'Show what I typed'}
          color="secondaryInk"
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
