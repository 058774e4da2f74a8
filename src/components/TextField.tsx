import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import type { Colors } from '../styles/colors';
import { useColors, useStyles } from '../styles/theme';
import { space } from '../styles/tokens';
import { fonts, MAX_TEXT_SCALE } from '../styles/typography';
import { Field, useFieldBox, type FieldProps } from './Field';
import { InSheetContext } from './Sheet';

interface TextBoxProps extends TextInputProps {
  error?: string;
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
}

export type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({ label, hint, error, ...box }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox aria-label={label} accessibilityHint={error ?? hint} error={error} {...box} />
    </Field>
  );
}

export function TextBox({ error, trailing, style, ...input }: TextBoxProps) {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  const { SheetTextInput } = useServices();
  const Input = use(InSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setFocused] = useState(false);
  const fieldBox = useFieldBox({ error, isFocused });

  return (
    <View style={fieldBox}>
      <Input
        placeholderTextColor={colors.secondaryInk}
        cursorColor={colors.action}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, input.multiline && styles.multiline, style]}
        {...input}
      />
      {trailing}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    input: {
      flex: 1,
      padding: space.md,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.ink,
    },
    multiline: { minHeight: 104, textAlignVertical: 'top' },
  });
