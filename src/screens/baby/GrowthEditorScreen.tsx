import { GROWTH_MEASURES } from '@plumlet/core/care/growth';
import { notBeforeDay, pastDay } from '@plumlet/core/family/dateRules';
import {
  measurement,
  measurementInput,
  storedValue,
  type MeasurementInput,
} from '@plumlet/core/units/measurementInput';
import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { DayField } from '../../components/DateFields';
import { FormScreen } from '../../components/FormScreen';
import { MeasurementField } from '../../components/MeasurementField';
import { PrivateSwitch } from '../../components/PrivateSwitch';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import type { ScreenProps } from '../../navigation/routes';
import type { StoredRecord } from '../../services/store/storedRecord';
import { OpenedEntry } from './OpenedEntry';

const isTyped = ({ typed }: MeasurementInput) => typed.join('').trim() !== '';

const schema = object({
  weightG: measurement().test('any', 'Enter at least one measurement', (_, { parent }) =>
    GROWTH_MEASURES.some(({ field }) =>
      isTyped((parent as Record<typeof field, MeasurementInput>)[field]),
    ),
  ),
  lengthCm: measurement(),
  headCm: measurement(),
});

export function GrowthEditorScreen({ route }: ScreenProps<'GrowthEditor'>) {
  return (
    <OpenedEntry kind="growthEntry" id={route.params.id}>
      {(entry) => <GrowthEditor entry={entry} />}
    </OpenedEntry>
  );
}

function GrowthEditor({ entry }: { entry: StoredRecord<'growthEntry'> | null }) {
  const navigation = useNavigation();
  const { units, today } = useFamily();
  const { dates } = useJournal();
  const form = useEntryEditor({
    kind: 'growthEntry',
    entry,
    childId: useJournal().children[0].id,
    schema: schema.shape({
      date: pastDay().test(notBeforeDay(() => dates.birthDate, 'That is before the birth')),
    }),
    toValues: (data) => ({
      date: data?.date ?? today,
      weightG: measurementInput('babyWeightG', data?.weightG, units),
      lengthCm: measurementInput('lengthCm', data?.lengthCm, units),
      headCm: measurementInput('headCm', data?.headCm, units),
      private: data?.private ?? false,
    }),
    toData({ date, ...typed }) {
      const weightG = storedValue(typed.weightG);
      const lengthCm = storedValue(typed.lengthCm);
      const headCm = storedValue(typed.headCm);
      return { date, weightG, lengthCm, headCm, private: typed.private };
    },
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen title="Growth" form={form} onDelete={form.remove}>
      <DayField label="Date" {...form.field('date')} />
      {GROWTH_MEASURES.map(({ field, label }) => (
        <MeasurementField key={field} label={label} {...form.field(field)} />
      ))}
      <AppText variant="caption">
        Any one of the three is enough. The head is measured all the way around.
      </AppText>
      {entry?.data.private && <PrivateSwitch {...form.field('private')} />}
    </FormScreen>
  );
}
