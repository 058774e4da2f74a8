import { StyleSheet, View } from 'react-native';

import { tintRoles, type Tint } from '../styles/colors';
import { useColors } from '../styles/theme';
import { Icon, type IconName } from './Icon';

export const TINTED_ICON_SIZE = 40;

interface Props {
  name: IconName;
  tint?: Tint;
  size?: number;
}

export function TintedIcon({ name, tint = 'teal', size = TINTED_ICON_SIZE }: Props) {
  const colors = useColors();
  const { fill, ink } = tintRoles(tint);
  const square = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: colors[fill],
  };
  return (
    <View style={[styles.centred, square]}>
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
