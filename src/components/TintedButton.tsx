import { StyleSheet, useWindowDimensions } from 'react-native';

import { tintRoles, type Tint } from '../styles/colors';
import { useColors } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { fonts } from '../styles/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

/** A button's least width, which grows with the size of text. */
export const useButtonWidth = () => TOUCH_SIZE * Math.max(1, useWindowDimensions().fontScale);

interface Props {
  label: string;
  spokenLabel?: string;
  tint: Tint;
  /** Buttons without one share their row equally. */
  icon?: IconName;
  onPress: () => void;
}

/** One of a row of small buttons for a log, quieter than the journal's tiles. */
export function TintedButton({ label, spokenLabel = label, tint, icon, onPress }: Props) {
  const colors = useColors();
  const { fill, border, ink } = tintRoles(tint);
  const flexBasis = useButtonWidth();
  return (
    <Tappable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={[
        styles.button,
        icon ? styles.padded : { flexBasis },
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <AppText variant={icon ? 'label' : 'caption'} color={ink} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  padded: { paddingHorizontal: space.md },
  label: { flexShrink: 1, fontFamily: fonts.semiBold },
});
