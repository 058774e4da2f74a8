import type { UnitSystem } from '@plumlet/core/records/personal';
import { StyleSheet, View } from 'react-native';

import { PickerField } from '../../components/PickerField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useAction } from '../../hooks/useAction';
import { space } from '../../styles/tokens';

const OPTIONS = [
  { value: 'metric', label: 'Metric (kg, cm, °C)' },
  { value: 'imperial', label: 'Imperial (lb, in, °F)' },
] as const;

export function UnitsField() {
  const { records } = useAccount();
  const choose = useAction((units: UnitSystem) =>
    records.update('settings', 'settings', { units }),
  );
  return (
    <View style={styles.field}>
      <PickerField
        label="Units"
        options={OPTIONS}
        value={useFamily().units}
        error={choose.problem ?? undefined}
        onChange={choose.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: space.sm } });
