import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint beneath. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const styles = useStyles(themedStyles);
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {note ? (
        <AppText variant="caption" color={error ? 'danger' : undefined}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/** The style of the box that a typed or picked value sits in. */
export function useFieldBox({ error, isFocused }: { error?: string; isFocused?: boolean } = {}) {
  const styles = useStyles(themedStyles);
  return [styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid];
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    field: { gap: space.xs + 2 },
    box: {
      minHeight: TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 2,
      borderRadius: radius.field,
      borderColor: colors.tealBorder,
      backgroundColor: colors.field,
    },
    focused: { borderColor: colors.action },
    invalid: { borderColor: colors.danger },
  });
