import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactNode } from 'react';

import { colors, radius, space, tileColors } from '../styles/tokens';
import { fonts } from '../styles/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface TileProps {
  label: string;
  icon: IconName;
  color: keyof typeof tileColors;
  onPress: () => void;
}

export function Tile({ label, icon, color, onPress }: TileProps) {
  // Four fit across the narrowest phone. With larger text they wrap.
  const flexBasis = 62 * useWindowDimensions().fontScale;
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis, backgroundColor: tileColors[color] }]}
    >
      <Icon name={icon} size={24} />
      <AppText variant="caption" color={colors.ink} align="center" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function TileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  label: { fontFamily: fonts.semiBold },
});
