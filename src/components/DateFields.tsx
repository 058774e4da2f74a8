import {
  dayOf,
  instantAt,
  timeOf,
  toDay,
  today,
  toInstant,
  type Day,
  type Instant,
} from '@plumlet/core/calendar/days';
import { onClockOf } from '@plumlet/core/calendar/pickedTimes';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFamily } from '../contexts/FamilyContext';
import { useServices } from '../contexts/ServicesContext';
import type { DatePickerProps } from '../services/device/DatePicker';
import { space } from '../styles/tokens';
import { AppText } from './AppText';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface DayFieldProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day) => void;
  /** The last day on offer. Today, unless given. */
  latest?: Day;
}

export function DayField({ value, onChange, latest = today(), ...field }: DayFieldProps) {
  return (
    <Field {...field}>
      <DayBox
        label={field.label}
        error={field.error}
        value={value}
        latest={latest}
        onChange={onChange}
      />
    </Field>
  );
}

interface InstantFieldProps extends FieldProps {
  value: Instant;
  onChange: (instant: Instant, picked: 'day' | 'time') => void;
  /** Shows no time until the parent picks one. */
  isTimeUnknown?: boolean;
}

/** A date and a time, as the clock showed them where it happened. */
export function InstantField({ value, onChange, isTimeUnknown, ...field }: InstantFieldProps) {
  const { dateWords } = useFamily();
  const [day, time] = [dayOf(value), timeOf(value)];
  const movedTo = (newDay: Day, newTime: string) => onClockOf(value, instantAt(newDay, newTime));

  return (
    <Field {...field}>
      <View style={styles.pair}>
        <DayBox
          label={`${field.label} date`}
          error={field.error}
          value={day}
          onChange={(picked) => onChange(movedTo(picked, time), 'day')}
        />
        <PickerBox
          mode="time"
          title={`${field.label} time`}
          text={isTimeUnknown ? 'Add the time' : dateWords.time(value)}
          error={field.error}
          value={new Date(instantAt(day, time))}
          onPick={(picked) => onChange(movedTo(day, timeOf(toInstant(picked))), 'time')}
        />
      </View>
    </Field>
  );
}

function DayBox({ label, error, value, latest = today(), onChange }: DayFieldProps) {
  const { dateWords } = useFamily();
  return (
    <PickerBox
      mode="date"
      title={label}
      text={value ? dateWords.fullDate(value) : 'Choose a date'}
      error={error}
      value={new Date(instantAt(value ?? today(), '00:00'))}
      maximumDate={new Date(instantAt(latest, '23:59'))}
      onPick={(picked) => onChange(toDay(picked))}
    />
  );
}

interface PickerBoxProps extends Omit<DatePickerProps, 'is24Hour' | 'onCancel'> {
  text: string;
  error?: string;
}

function PickerBox({ text, error, onPick, ...picker }: PickerBoxProps) {
  const { dateWords } = useFamily();
  const { DatePicker } = useServices();
  const [isOpen, setOpen] = useState(false);
  const fieldBox = useFieldBox({ error });

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function pick(picked: Date) {
    setOpen(false);
    onPick(picked);
  }

  return (
    <>
      <Tappable
        aria-label={`${picker.title}: ${text}`}
        onPress={open}
        style={[fieldBox, styles.box]}
      >
        <Icon
          name={picker.mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={20}
          color="secondaryInk"
        />
        <AppText variant="lead" style={styles.text}>
          {text}
        </AppText>
      </Tappable>
      {isOpen && (
        <DatePicker
          {...picker}
          is24Hour={dateWords.style.clock === '24h'}
          onPick={pick}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  box: { flexGrow: 1, maxWidth: '100%', gap: space.sm, paddingHorizontal: space.md },
  text: { flexShrink: 1 },
});
