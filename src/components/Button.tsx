import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, space, tints, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const TONES = {
  primary: { fill: colors.action, text: colors.white },
  soft: tints.violet,
  quiet: { fill: 'transparent', text: colors.action },
  danger: tints.pink,
};

interface Props {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, tone = 'primary', icon, busy, disabled, style }: Props) {
  const { fill, text } = TONES[tone];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy ? (
        <ActivityIndicator color={text} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <AppText
        variant={tone === 'quiet' ? 'label' : 'button'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
