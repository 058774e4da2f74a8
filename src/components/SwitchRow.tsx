import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '../styles/theme';
import { Row, type RowProps } from './Row';
import { Tappable } from './Tappable';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'tint' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  const colors = useColors();
  const picture = (
    <View aria-hidden style={styles.picture}>
      <Switch
        value={value}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.muted, true: colors.switchTrack }}
        ios_backgroundColor={colors.muted}
      />
    </View>
  );
  return (
    <Tappable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row {...row} trailing={picture} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
