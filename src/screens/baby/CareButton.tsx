import type { Instant } from '@plumlet/core/calendar/days';
import type { CareType } from '@plumlet/core/care/wording';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { CARE_APPEARANCE } from '../../components/entries/summarizeCare';
import { Icon } from '../../components/Icon';
import { Stopwatch } from '../../components/Stopwatch';
import { Tappable } from '../../components/Tappable';
import { tintRoles, type Colors } from '../../styles/colors';
import { useColors, useStyles } from '../../styles/theme';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

/** A button's least width, which grows with the size of text. */
export const useCareButtonWidth = () => TOUCH_SIZE * Math.max(1, useWindowDimensions().fontScale);

const spokenLabel = (label: string, name?: string) => (name ? `${label}, ${name}` : label);

interface CareButtonProps {
  label: string;
  /** A twin's name, for a screen reader. */
  name?: string;
  careType: CareType;
  onPress: () => void;
}

export function CareButton({ label, name, careType, onPress }: CareButtonProps) {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  const { icon, tint } = CARE_APPEARANCE[careType];
  const { fill, border, ink } = tintRoles(tint);
  const flexBasis = useCareButtonWidth();
  return (
    <Tappable
      aria-label={spokenLabel(label, name)}
      onPress={() => onPress()}
      style={[
        styles.button,
        { flexBasis, backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      <Icon name={icon} color={ink} />
      <AppText variant="caption" color="ink" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface StopButtonProps extends Omit<CareButtonProps, 'careType'> {
  since: Instant;
}

/** Takes the place of the button that started the timer, so that nothing moves under the thumb. */
export function StopButton({ label, name, since, onPress }: StopButtonProps) {
  const styles = useStyles(themedStyles);
  const flexBasis = useCareButtonWidth();
  return (
    <Tappable
      aria-label={spokenLabel(label, name)}
      onPress={() => onPress()}
      style={[styles.button, styles.running, { flexBasis }]}
    >
      <Icon name="stop-circle" color="onAction" />
      <Stopwatch
        since={since}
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
      flexGrow: 1,
      minHeight: TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: space.xs,
      borderWidth: 1,
      borderRadius: radius.button,
    },
    running: { backgroundColor: colors.action, borderColor: colors.action },
    label: { fontFamily: fonts.semiBold },
  });
