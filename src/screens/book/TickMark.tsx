import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { colors, radius } from '../../styles/tokens';

/** Only the picture. Whatever holds it is the control. */
export function TickMark({ isTicked, size = 26 }: { isTicked: boolean; size?: number }) {
  return (
    <View style={[styles.disc, { width: size, height: size }, isTicked && styles.ticked]}>
      {isTicked && <Icon name="checkmark" size={size * 0.7} color={colors.white} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.muted,
    backgroundColor: colors.white,
  },
  ticked: { borderColor: colors.action, backgroundColor: colors.action },
});
