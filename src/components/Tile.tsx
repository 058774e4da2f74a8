import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactNode } from 'react';

import { useColors } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { fonts } from '../styles/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const TILE_ROLES = {
  lilacAccent: { fill: 'lilacTile', ink: 'onLilacTile' },
  pinkAccent: { fill: 'pinkTile', ink: 'onPinkTile' },
  yellowAccent: { fill: 'yellowTile', ink: 'onYellowTile' },
  tealAccent: { fill: 'tealTile', ink: 'onTealTile' },
} as const;

export interface TileProps {
  label: string;
  icon: IconName;
  color: keyof typeof TILE_ROLES;
  onPress: () => void;
}

export function Tile({ label, icon, color, onPress }: TileProps) {
  const colors = useColors();
  const { fill, ink } = TILE_ROLES[color];
  // Four fit across the narrowest phone. With larger text they wrap.
  const flexBasis = 62 * useWindowDimensions().fontScale;
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis, backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={24} color={ink} />
      <AppText variant="caption" color={ink} align="center" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function TileGroup({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  label: { fontFamily: fonts.semiBold },
});
