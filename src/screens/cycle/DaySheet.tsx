import type { Day } from '@plumlet/core/calendar/days';
import { blankDay } from '@plumlet/core/cycle/blankDay';
import { cycleDayId } from '@plumlet/core/records/ids';
import { cycleDaySchema } from '@plumlet/core/records/personal';
import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';

import { AppText } from '../../components/AppText';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Loaded } from '../../components/Loaded';
import { MeasurementField } from '../../components/MeasurementField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useFamily } from '../../contexts/FamilyContext';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import { useRecord } from '../../hooks/useRecord';
import type { StoredRecord } from '../../services/store/storedRecord';
import { FLOW_OPTIONS, MUCUS_OPTIONS, OneOrNone, Symptoms, TEST_OPTIONS } from './dayChoices';
import { NotBirthControl } from './NotBirthControl';

const schema = cycleDaySchema.shape({ bbtC: measurement() });

interface Props {
  date: Day;
  onClose: () => void;
}

export function DaySheet({ date, onClose }: Props) {
  const record = useRecord('cycleDay', cycleDayId(date));
  return (
    <Loaded query={record}>
      {(day) => <DayForm date={date} logged={day} onClose={onClose} />}
    </Loaded>
  );
}

function DayForm({ date, logged, onClose }: Props & { logged: StoredRecord<'cycleDay'> | null }) {
  const { today, units, dateWords } = useFamily();
  const blank = { id: cycleDayId(date), data: blankDay(date, 'manual') };
  const form = useEntryEditor({
    kind: 'cycleDay',
    entry: logged,
    blank,
    // Whatever the user saves is their own, and no import touches it again.
    alwaysSaved: { source: 'manual' },
    schema,
    toValues: (day = blank.data) => ({
      ...day,
      note: day.note ?? '',
      bbtC: measurementInput('bbtC', day.bbtC, units),
    }),
    toData: (values) => ({ ...values, bbtC: storedValue(values.bbtC) }),
    deletedText: 'Day deleted',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={dateWords.friendlyDate(date, today)}
      form={form}
      isLong
      onDelete={form.remove}
      onClose={onClose}
    >
      {logged?.data.source === 'health' && (
        <AppText variant="caption">From your health store. Changes here stay in Plumlet.</AppText>
      )}
      <Field label="Flow">
        <SegmentedControl label="Flow" options={FLOW_OPTIONS} {...form.field('flow')} />
      </Field>
      <MeasurementField label="Basal temperature" hint="Taken on waking" {...form.field('bbtC')} />
      <OneOrNone label="Cervical mucus" options={MUCUS_OPTIONS} {...form.field('mucus')} />
      <OneOrNone label="Ovulation test" options={TEST_OPTIONS} {...form.field('ovulationTest')} />
      <Symptoms {...form.field('symptoms')} />
      <TextField label="Note" multiline {...form.textField('note')} />
      <NotBirthControl />
    </FormSheet>
  );
}
