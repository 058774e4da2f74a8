import { pastDay } from '@plumlet/core/family/dateRules';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { weightEntrySchema } from '@plumlet/core/records/personal';
import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';
import { object } from 'yup';

import { DayField } from '../../components/DateFields';
import { FormSheet } from '../../components/FormSheet';
import { MeasurementField } from '../../components/MeasurementField';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import type { StoredRecord } from '../../services/store/storedRecord';

const schema = object({ kg: measurement('Enter a weight'), date: pastDay() });

interface Props {
  /** Null for a new one. */
  entry: StoredRecord<'weightEntry'> | null;
  onClose: () => void;
}

export function WeightSheet({ entry, onClose }: Props) {
  const { today, units } = useFamily();
  const { stage, dates } = useJournal();
  // In a born child's journal, the weight may be from a sibling's pregnancy. Its date decides.
  const pregnancyId = stage === 'pregnant' ? currentPregnancy(dates)?.id : undefined;
  const form = useEntryEditor({
    kind: 'weightEntry',
    entry,
    schema,
    toValues: (data) => ({
      kg: measurementInput('adultWeightKg', data?.kg, units),
      date: data?.date ?? today,
    }),
    toData: ({ kg, date }) => weightEntrySchema.cast({ pregnancyId, date, kg: storedValue(kg) }),
    onSaved: onClose,
  });

  return (
    <FormSheet title="Your weight" form={form} onDelete={form.remove} onClose={onClose}>
      <MeasurementField label="Weight" {...form.field('kg')} />
      <DayField label="Date" {...form.field('date')} />
    </FormSheet>
  );
}
