import type { MeasurementInput } from '@plumlet/core/units/measurementInput';
import { fieldUnits } from '@plumlet/core/units/measures';
import { StyleSheet, View } from 'react-native';

import { space } from '../styles/tokens';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { TextBox } from './TextField';

const MAX_CHARACTERS = 30;

interface Props extends FieldProps {
  value: MeasurementInput;
  onChange: (value: MeasurementInput) => void;
}

/**
 * A number in the parent's units. Start its form with `measurementInput`, check it with
 * `measurement()`, and save `storedValue` of it.
 */
export function MeasurementField({ value, onChange, ...field }: Props) {
  const units = fieldUnits(value.measure, value.units);

  function type(box: number, text: string) {
    onChange({ ...value, typed: value.typed.map((old, index) => (index === box ? text : old)) });
  }

  return (
    <Field {...field}>
      <View style={styles.boxes}>
        {units.map(({ symbol }, box) => (
          <View key={symbol} style={styles.box}>
            <TextBox
              aria-label={`${field.label} in ${symbol}`}
              accessibilityHint={field.error ?? field.hint}
              error={field.error}
              inputMode="decimal"
              maxLength={MAX_CHARACTERS}
              selectTextOnFocus
              value={value.typed[box]}
              onChangeText={(text) => type(box, text)}
              trailing={
                <AppText aria-hidden variant="label" color="secondaryInk" style={styles.symbol}>
                  {symbol}
                </AppText>
              }
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1 },
  symbol: { paddingRight: space.md },
});
