import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useColors } from '../../styles/theme';

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  /** For Android. The picker of iOS follows the phone by itself. */
  is24Hour: boolean;
  onPick: (value: Date) => void;
  onCancel: () => void;
}

export function AndroidDialog({
  mode,
  value,
  maximumDate,
  is24Hour,
  onPick,
  onCancel,
}: DatePickerProps) {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  // Opening it again on a re-render would throw away what the parent had chosen so far.
  const [initial] = useState({ mode, value, maximumDate, is24Hour });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initial,
      onValueChange: (_event, picked) => pick(picked),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
  }, [initial]);
  return null;
}

export function IosSheet({ title, mode, value, maximumDate, onPick, onCancel }: DatePickerProps) {
  const colors = useColors();
  const { dark } = useTheme();
  const [chosen, setChosen] = useState(value);
  return (
    <Sheet title={title} hasWheelPicker onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={chosen}
        maximumDate={maximumDate}
        accentColor={colors.action}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, picked) => setChosen(picked)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onPick(chosen)} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
