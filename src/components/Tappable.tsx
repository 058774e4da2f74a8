import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useSingleTap } from '../hooks/useSingleTap';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  onPress: () => void;
  /** For a control that is tapped in runs, such as an arrow. Any other takes a double tap for one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it has a role, and it shows the press. */
export function Tappable({ style, role = 'button', onPress, repeats = false, ...props }: Props) {
  const handlers = useSingleTap(onPress, repeats);
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...handlers}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
