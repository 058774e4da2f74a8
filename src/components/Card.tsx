import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { shadows, tintRoles, type Colors, type Tint } from '../styles/colors';
import { useColors, useStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';

interface Props {
  children: ReactNode;
  tint?: Tint;
  /** `rows` suits a list of `Row`s, and `none` a picture that reaches the edges. */
  padding?: 'all' | 'rows' | 'none';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tint, padding = 'all', style }: Props) {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  const roles = tint && tintRoles(tint);
  const tinted = roles && {
    backgroundColor: colors[roles.fill],
    borderColor: colors[roles.border],
  };
  return <View style={[styles.card, styles[padding], tinted, style]}>{children}</View>;
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.hairline,
      borderWidth: 1,
      borderRadius: radius.card,
      boxShadow: shadows(colors).card,
    },
    all: { padding: space.lg, gap: space.sm },
    rows: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    none: { overflow: 'hidden' },
  });
