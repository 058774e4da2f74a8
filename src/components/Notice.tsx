import { StyleSheet, View } from 'react-native';

import { tintRoles, type Tint } from '../styles/colors';
import { useColors } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  children: string;
  tint?: Tint;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted line that explains something in place. */
export function Notice({
  children,
  tint = 'teal',
  icon = 'information-circle-outline',
  action,
}: Props) {
  const colors = useColors();
  const { fill, border, ink } = tintRoles(tint);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <View style={styles.line}>
        <Icon name={icon} size={20} color={ink} />
        <AppText style={styles.words}>{children}</AppText>
      </View>
      {action && <Button tone="quiet" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderWidth: 1, borderRadius: radius.button },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  action: { marginBottom: -space.sm },
});
