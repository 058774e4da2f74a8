import { StyleSheet, View } from 'react-native';

import { TintedIcon } from '../../components/TintedIcon';
import { shadows, type Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

/** Three prints, fanned out. The one on top gets a tick once they are in the journal. */
export function PhotoFan({ isDone }: { isDone?: boolean }) {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.print, styles.left]}>
        <TintedIcon name="heart-outline" tint="pink" size={72} />
      </View>
      <View style={[styles.print, styles.top]}>
        <TintedIcon name={isDone ? 'checkmark' : 'image-outline'} tint="teal" size={88} />
      </View>
      <View style={[styles.print, styles.right]}>
        <TintedIcon name="sunny-outline" tint="yellow" size={72} />
      </View>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    fan: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingVertical: space.lg,
    },
    print: {
      padding: space.xs,
      borderRadius: radius.sheet + space.xs,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
      boxShadow: shadows(colors).card,
    },
    left: { transform: [{ rotate: '-10deg' }] },
    top: { zIndex: 1, marginHorizontal: -space.md, marginBottom: space.sm },
    right: { transform: [{ rotate: '10deg' }] },
  });
