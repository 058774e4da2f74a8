import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** Leave out for a chip that acts rather than toggles. */
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ label, selected, onPress }: Props) {
  const styles = useStyles(themedStyles);
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <AppText variant="label" color={selected ? 'onAction' : 'ink'}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  const styles = useStyles(themedStyles);
  return <View style={styles.row}>{children}</View>;
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    target: {
      minHeight: TOUCH_SIZE,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: space.xs,
    },
    chip: {
      paddingHorizontal: space.md + 2,
      paddingVertical: space.sm - 1,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.tealBorder,
      backgroundColor: colors.tealFill,
    },
    selected: { backgroundColor: colors.action, borderColor: colors.action },
  });
