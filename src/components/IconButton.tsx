import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '../styles/colors';
import { radius, TOUCH_SIZE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  disabled?: boolean;
  /** Counts every tap of a quick run. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, disabled, repeats, style }: Props) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
