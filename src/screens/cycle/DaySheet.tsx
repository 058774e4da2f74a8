import type { Day } from '@plumlet/core/calendar/days';
import { friendlyDate } from '@plumlet/core/calendar/wording';
import { blankDay } from '@plumlet/core/cycle/blankDay';
import { cycleDayId } from '@plumlet/core/records/kinds';
import { cycleDaySchema, type CycleDay } from '@plumlet/core/records/personal';
import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';

import { AppText } from '../../components/AppText';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Loaded } from '../../components/Loaded';
import { MeasurementField } from '../../components/MeasurementField';
import { Segments } from '../../components/Segments';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useForm } from '../../hooks/useForm';
import { useRecord } from '../../hooks/useRecord';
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
      {(day) => <DayForm date={date} logged={day?.data} onClose={onClose} />}
    </Loaded>
  );
}

function DayForm({ date, logged, onClose }: Props & { logged?: CycleDay }) {
  const { records } = useAccount();
  const { today, units } = useFamily();
  const showSnackbar = useSnackbar();

  // Whatever the owner saves or brings back is their own, and no import touches it again.
  const store = (day: CycleDay | null) =>
    records.save({
      kind: 'cycleDay',
      id: cycleDayId(date),
      data: day && { ...day, source: 'manual' },
    });

  const day = logged ?? blankDay(date, 'manual');
  const form = useForm({
    initialValues: {
      ...day,
      note: day.note ?? '',
      bbtC: measurementInput('bbtC', day.bbtC, units),
    },
    schema,
    async onSubmit(values) {
      await store({ ...values, bbtC: storedValue(values.bbtC) });
      onClose();
    },
  });

  async function remove() {
    await store(null);
    showSnackbar('Day deleted', () => store(day));
  }

  return (
    <FormSheet
      title={friendlyDate(date, today)}
      form={form}
      isLong
      onDelete={logged && remove}
      onClose={onClose}
    >
      {day.source === 'health' && (
        <AppText variant="caption">From your health store. Changes here stay in Plumlet.</AppText>
      )}
      <Field label="Flow">
        <Segments label="Flow" options={FLOW_OPTIONS} {...form.field('flow')} />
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
