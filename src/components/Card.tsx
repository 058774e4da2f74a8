import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, shadows, space, tints, type Tint } from '../styles/tokens';

interface Props {
  children: ReactNode;
  tint?: Tint;
  /** `rows` suits a list of `Row`s, and `none` a picture that reaches the edges. */
  padding?: 'all' | 'rows' | 'none';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tint, padding = 'all', style }: Props) {
  const tinted = tint && { backgroundColor: tints[tint].fill, borderColor: tints[tint].border };
  return <View style={[styles.card, styles[padding], tinted, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  all: { padding: space.lg, gap: space.sm },
  rows: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  none: { overflow: 'hidden' },
});
