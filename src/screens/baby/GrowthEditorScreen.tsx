import { GROWTH_MEASURES } from '@plumlet/core/care/growth';
import { pastDay } from '@plumlet/core/family/dateRules';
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
import { useEntryEditor } from '../../hooks/useEntryEditor';
import type { ScreenProps } from '../../navigation/routes';
import type { StoredRecord } from '../../services/store/storedRecord';
import { BabyChoice } from './BabyChoice';
import { OpenedEntry } from './OpenedEntry';
import { sinceBirth } from './sinceBirth';
import { useEntryBaby } from './useEntryBaby';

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
    <OpenedEntry kind="growthEntry" target={route.params}>
      {(entry, childId) => <GrowthEditor entry={entry} childId={childId} />}
    </OpenedEntry>
  );
}

interface Props {
  entry: StoredRecord<'growthEntry'> | null;
  childId: string;
}

function GrowthEditor({ entry, childId }: Props) {
  const navigation = useNavigation();
  const { units, today } = useFamily();
  const { choices, birthDateOf, tellOfMove } = useEntryBaby(childId);
  const form = useEntryEditor({
    kind: 'growthEntry',
    entry,
    schema: schema.shape({ date: pastDay().test(sinceBirth(birthDateOf)) }),
    toValues: (data) => ({
      childId,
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
      return { childId: typed.childId, date, weightG, lengthCm, headCm, private: typed.private };
    },
    onSaved(saved) {
      tellOfMove(saved.childId);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Growth" form={form} onDelete={form.remove}>
      <BabyChoice babies={choices} {...form.field('childId')} />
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
