import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { colors, space } from '../styles/tokens';
import { fonts } from '../styles/typography';
import { Field, fieldBox, type FieldProps } from './Field';
import { InSheetContext } from './Sheet';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
}

export function TextField({ label, hint, error, trailing, style, ...input }: TextFieldProps) {
  const { SheetTextInput } = useServices();
  // A sheet lifts itself above the keyboard only for its own kind of input.
  const Input = use(InSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={fieldBox({ error, isFocused })}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.action}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
