import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radius, space, tints, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint beneath. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {note ? (
        <AppText variant="caption" color={error ? colors.danger : undefined}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/** The box that a typed or picked value sits in. */
export const fieldBox = ({ error, isFocused }: { error?: string; isFocused?: boolean }) => [
  styles.box,
  isFocused && styles.focused,
  Boolean(error) && styles.invalid,
];

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  box: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: tints.teal.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
});
