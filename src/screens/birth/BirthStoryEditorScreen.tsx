import { StackActions, useNavigation } from '@react-navigation/native';

import { InstantField } from '../../components/DateFields';
import { FormScreen } from '../../components/FormScreen';
import { Loaded } from '../../components/Loaded';
import { MeasurementField } from '../../components/MeasurementField';
import { PageHeading } from '../../components/PageHeading';
import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import { useRecord } from '../../hooks/useRecord';
import { birthWrites } from '../../services/pregnancy/stages';
import type { StoredRecord } from '../../services/store/storedRecord';
import {
  birthStoryFormSchema,
  birthStoryFrom,
  birthStoryValues,
  PLACE_OPTIONS,
} from './birthStoryForm';

export function BirthStoryEditorScreen() {
  const story = useRecord('birthStory', 'birthStory');
  return <Loaded query={story}>{(record) => <Editor record={record} />}</Loaded>;
}

function Editor({ record }: { record: StoredRecord<'birthStory'> | null }) {
  const navigation = useNavigation();
  const { records } = useAccount();
  const { dates, stage, units } = useFamily();
  const form = useForm({
    initialValues: birthStoryValues(record, dates.birthDate, units),
    schema: birthStoryFormSchema,
    async onSubmit(values) {
      await records.save(...birthWrites(birthStoryFrom(values), values.madeFrom));
      if (stage === 'baby') navigation.goBack();
      else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    },
  });

  return (
    <FormScreen title="Birth story" form={form}>
      {stage !== 'baby' && (
        <PageHeading eyebrow="Baby is here" title="Welcome, little one">
          The date and time are enough for now. The rest can wait until you have a hand free.
        </PageHeading>
      )}
      <InstantField label="Born" {...form.field('bornAt')} />
      <PickerField label="Place" options={PLACE_OPTIONS} {...form.field('placeType')} />
      <MeasurementField label="Weight" hint="Optional" {...form.field('weightG')} />
      <MeasurementField label="Length" hint="Optional" {...form.field('lengthCm')} />
      <TextField
        label="The story"
        placeholder="How it began, who was there, the first thing you noticed…"
        multiline
        {...form.textField('text')}
      />
    </FormScreen>
  );
}
