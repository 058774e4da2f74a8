import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Colors } from '../styles/colors';
import { useColors, useStyles } from '../styles/theme';
import { space, TOUCH_SIZE } from '../styles/tokens';
import { fonts } from '../styles/typography';
import { AppText } from './AppText';
import { Button } from './Button';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

interface Props<Value extends string> extends FieldProps {
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** One choice from a short list: a menu on Android, and a wheel in a sheet on iOS. */
export function PickerField<Value extends string>(props: Props<Value>) {
  const { label, hint, error } = props;
  const fieldBox = useFieldBox({ error });
  return (
    <Field label={label} hint={hint} error={error}>
      {Platform.OS === 'ios' ? (
        <WheelInSheet {...props} />
      ) : (
        <View style={fieldBox}>
          <Choices {...props} />
        </View>
      )}
    </Field>
  );
}

function WheelInSheet<Value extends string>(props: Props<Value>) {
  const styles = useStyles(themedStyles);
  const { label, error, value, options } = props;
  const [isOpen, setOpen] = useState(false);
  const fieldBox = useFieldBox({ error, isFocused: isOpen });
  const chosen = options.find((option) => option.value === value)?.label ?? value;

  return (
    <>
      <Tappable
        aria-label={`${label}: ${chosen}`}
        onPress={() => setOpen(true)}
        style={[fieldBox, styles.box]}
      >
        <AppText variant="lead" style={styles.chosen}>
          {chosen}
        </AppText>
        <Icon name="chevron-down" size={18} color="secondaryInk" />
      </Tappable>
      {isOpen && (
        <Sheet title={label} hasWheelPicker onClose={() => setOpen(false)}>
          <Choices {...props} />
          <Button label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function Choices<Value extends string>({ label, value, options, onChange }: Props<Value>) {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.secondaryInk}
      style={Platform.OS !== 'ios' && styles.menu}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    box: { paddingHorizontal: space.md, gap: space.sm },
    chosen: { flex: 1 },
    menu: {
      flex: 1,
      minHeight: TOUCH_SIZE,
      marginHorizontal: space.sm,
      backgroundColor: colors.field,
      color: colors.ink,
    },
    wheelItem: { fontFamily: fonts.medium, fontSize: 18, color: colors.ink },
  });
