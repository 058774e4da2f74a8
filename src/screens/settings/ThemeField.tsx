import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useThemeSetting } from '../../contexts/ThemeContext';
import { useQuickAction } from '../../hooks/useQuickAction';
import { space } from '../../styles/tokens';

const OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const HINTS = {
  system: 'Dark whenever this phone is',
  light: 'Always light on this phone',
  dark: 'Always dark on this phone',
};

export function ThemeField() {
  const { choice, choose } = useThemeSetting();
  const change = useQuickAction(choose);
  return (
    <View style={styles.field}>
      <Field label="Appearance" hint={HINTS[choice]}>
        <SegmentedControl label="Appearance" options={OPTIONS} value={choice} onChange={change} />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: space.sm } });
