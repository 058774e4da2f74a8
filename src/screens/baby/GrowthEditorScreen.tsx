import { GROWTH_MEASURES } from '@plumlet/core/care/growth';
import { pastDay } from '@plumlet/core/family/dateRules';
import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';
import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { DayField } from '../../components/DateFields';
import { MeasurementField } from '../../components/MeasurementField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { saveEntry } from '../../services/care/entryEdits';
import { Problem } from '../../services/problemText';
import type { StoredRecord } from '../../services/store/storedRecord';
import { EntryFormScreen } from './EntryFormScreen';
import { OpenedEntry } from './OpenedEntry';

const schema = object({
  date: pastDay(),
  weightG: measurement(),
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
  const account = useAccount();
  const { units, today } = useFamily();
  const form = useForm({
    initialValues: {
      date: entry?.data.date ?? today,
      weightG: measurementInput('babyWeightG', entry?.data.weightG, units),
      lengthCm: measurementInput('lengthCm', entry?.data.lengthCm, units),
      headCm: measurementInput('headCm', entry?.data.headCm, units),
    },
    schema,
    async onSubmit({ date, ...typed }) {
      const weightG = storedValue(typed.weightG);
      const lengthCm = storedValue(typed.lengthCm);
      const headCm = storedValue(typed.headCm);
      if (!weightG && !lengthCm && !headCm) throw new Problem('Enter at least one measurement');
      await saveEntry(account, 'growthEntry', entry, { date, weightG, lengthCm, headCm });
      navigation.goBack();
    },
  });

  return (
    <EntryFormScreen title="Growth" form={form} entry={entry}>
      <DayField label="Date" {...form.field('date')} />
      {GROWTH_MEASURES.map(({ field, label }) => (
        <MeasurementField key={field} label={label} {...form.field(field)} />
      ))}
      <AppText variant="caption">
        Any one of the three is enough. The head is measured all the way around.
      </AppText>
    </EntryFormScreen>
  );
}
