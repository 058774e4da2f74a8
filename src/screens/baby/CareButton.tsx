import type { CareType } from '@plumlet/core/care/wording';
import type { CareEntry } from '@plumlet/core/records/logs';
import { StyleSheet } from 'react-native';

import { CARE_APPEARANCE } from '../../components/entries/summarizeCare';
import { Icon } from '../../components/Icon';
import { Stopwatch } from '../../components/Stopwatch';
import { Tappable } from '../../components/Tappable';
import { TintedButton, useButtonWidth } from '../../components/TintedButton';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, TOUCH_SIZE } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

/** The most that lets five buttons fit across the narrowest phone. */
export const BUTTON_GAP = 5;

const spokenLabel = (label: string, name?: string) => (name ? `${label}, ${name}` : label);

interface CareButtonProps {
  label: string;
  /** A twin's name, for a screen reader. */
  name?: string;
  careType: CareType;
  onPress: () => void;
}

export function CareButton({ label, name, careType, onPress }: CareButtonProps) {
  const { tint } = CARE_APPEARANCE[careType];
  return (
    <TintedButton
      label={label}
      spokenLabel={spokenLabel(label, name)}
      tint={tint}
      onPress={onPress}
    />
  );
}

interface StopButtonProps extends Pick<CareButtonProps, 'name' | 'onPress'> {
  timer: CareEntry;
  /** How many buttons' room it takes. */
  span?: number;
}

/** Takes the place of the button that started the timer, so that nothing moves under the thumb. */
export function StopButton({ timer, name, span = 1, onPress }: StopButtonProps) {
  const styles = useStyles(themedStyles);
  const flexBasis = span * (useButtonWidth() + BUTTON_GAP) - BUTTON_GAP;
  return (
    <Tappable
      aria-label={spokenLabel(`Stop the ${timer.kind}`, name)}
      onPress={() => onPress()}
      style={[styles.button, { flexGrow: span, flexBasis }]}
    >
      <Icon name="stop-circle" size={20} color="onAction" />
      <Stopwatch
        since={timer.start}
        variant="caption"
        color="onAction"
        numberOfLines={1}
        style={styles.label}
      />
    </Tappable>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      minHeight: TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.button,
      backgroundColor: colors.action,
    },
    label: { fontFamily: fonts.semiBold },
  });
