import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

const LABEL_COLORS = {
  primary: 'onAction',
  soft: 'violetInk',
  quiet: 'action',
  danger: 'pinkInk',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  tone?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Counts every tap of a quick run. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const { label, onPress, tone = 'primary', icon, busy, disabled, repeats, style } = props;
  const styles = useStyles(themedStyles);
  const color = LABEL_COLORS[tone];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      repeats={repeats}
      onPress={() => onPress()}
      style={[styles.button, styles[tone], style]}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={tone === 'quiet' ? 'label' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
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
    primary: { backgroundColor: colors.action },
    soft: { backgroundColor: colors.violetFill },
    quiet: {},
    danger: { backgroundColor: colors.pinkFill },
    label: { flexShrink: 1 },
  });
