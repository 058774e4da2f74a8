import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius } from '../styles/tokens';

/** Only the picture. Whatever holds it is the control. */
export function TickMark({ isTicked, size = 26 }: { isTicked: boolean; size?: number }) {
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.disc, { width: size, height: size }, isTicked && styles.ticked]}>
      {isTicked && <Icon name="checkmark" size={size * 0.7} color="onAction" />}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: radius.round,
      borderColor: colors.muted,
      backgroundColor: colors.surface,
    },
    ticked: { borderColor: colors.action, backgroundColor: colors.action },
  });
