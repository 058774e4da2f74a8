import { pastDay } from '@plumlet/core/family/dateRules';
import { weightEntrySchema } from '@plumlet/core/records/personal';
import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';
import { object } from 'yup';

import { DayField } from '../../components/DateFields';
import { FormSheet } from '../../components/FormSheet';
import { MeasurementField } from '../../components/MeasurementField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import type { StoredRecord } from '../../services/store/storedRecord';

const schema = object({ kg: measurement('Enter a weight'), date: pastDay() });

interface Props {
  /** Left out for a new one. */
  entry?: StoredRecord<'weightEntry'>;
  onDelete?: () => Promise<unknown>;
  onClose: () => void;
}

export function WeightSheet({ entry, onDelete, onClose }: Props) {
  const { records, newId } = useAccount();
  const { today, units } = useFamily();
  const form = useForm({
    initialValues: {
      kg: measurementInput('adultWeightKg', entry?.data.kg, units),
      date: entry?.data.date ?? today,
    },
    schema,
    async onSubmit({ kg, date }) {
      const data = weightEntrySchema.cast({ date, kg: storedValue(kg) });
      await records.save({ kind: 'weightEntry', id: entry?.id ?? newId(), data });
      onClose();
    },
  });

  return (
    <FormSheet title="Your weight" form={form} onDelete={onDelete} onClose={onClose}>
      <MeasurementField label="Weight" {...form.field('kg')} />
      <DayField label="Date" {...form.field('date')} />
    </FormSheet>
  );
}
