import { StyleSheet } from 'react-native';

import { shadows, type Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { space } from '../styles/tokens';
import { IconButton } from './IconButton';

const SIZE = 56;

/** The padding that lets a list's last item scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + space.xxl;

/** Floats over the bottom corner of a tab. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles(themedStyles);
  return (
    <IconButton icon="add" label={label} color="onAction" onPress={onPress} style={styles.button} />
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: space.gutter,
      bottom: space.lg,
      width: SIZE,
      height: SIZE,
      backgroundColor: colors.action,
      boxShadow: shadows(colors).raised,
    },
  });
