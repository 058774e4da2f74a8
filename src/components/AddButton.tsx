import { StyleSheet } from 'react-native';

import { colors, shadows, space } from '../styles/tokens';
import { IconButton } from './IconButton';

const SIZE = 56;

/** The padding that lets a list's last item scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + space.xxl;

/** Floats over the bottom corner of a tab. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <IconButton
      icon="add"
      label={label}
      color={colors.white}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.lg,
    width: SIZE,
    height: SIZE,
    backgroundColor: colors.action,
    boxShadow: shadows.raised,
  },
});
