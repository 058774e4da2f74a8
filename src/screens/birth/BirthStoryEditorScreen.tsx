import type { BirthStory } from '@plumlet/core/records/family';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { InstantField } from '../../components/DateFields';
import { DraftNote } from '../../components/DraftNote';
import { DraftNotice } from '../../components/DraftNotice';
import { LeaveSheet } from '../../components/LeaveSheet';
import { Loaded } from '../../components/Loaded';
import { MeasurementField } from '../../components/MeasurementField';
import { PhotosField } from '../../components/photos/PhotosField';
import { PickerField } from '../../components/PickerField';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TextField } from '../../components/TextField';
import { FormBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useDraft, useDraftForm } from '../../hooks/useDraftForm';
import { useRecord } from '../../hooks/useRecord';
import { saveBirthStory } from '../../services/pregnancy/birthStory';
import type { Draft } from '../../services/store/Draft';
import type { StoredRecord } from '../../services/store/storedRecord';
import {
  birthStoryFormSchema,
  birthStoryFrom,
  birthStoryValues,
  blankBirthStory,
  PLACE_OPTIONS,
  type BirthStoryValues,
} from './birthStoryForm';

export function BirthStoryEditorScreen() {
  const story = useRecord('birthStory', 'birthStory');
  const draftQuery = useDraft<BirthStory, BirthStoryValues>('birthStory');
  return (
    <Loaded query={story}>
      {(saved) => (
        <Loaded query={draftQuery}>{(draft) => <Editor saved={saved} draft={draft} />}</Loaded>
      )}
    </Loaded>
  );
}

interface Props {
  saved: StoredRecord<'birthStory'> | null;
  draft: Draft<BirthStory, BirthStoryValues>;
}

function Editor({ saved, draft }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const { dates, stage, units } = useFamily();
  const [isNewBirth] = useState(stage !== 'baby');
  const [isLeaving, setLeaving] = useState(false);

  const current = saved?.data ?? blankBirthStory(dates.birthDate, draft.restored?.base?.bornAt);
  const form = useDraftForm({
    draft,
    current,
    toValues: (story) => birthStoryValues(story ?? current, units),
    toData: birthStoryFrom,
    schema: birthStoryFormSchema,
    mediaIdsOf: ({ photos }) => photos.map(({ id }) => id),
    save: (transaction, edit) => saveBirthStory(account, transaction, edit),
    onSaved: () =>
      navigation.dispatch(
        isNewBirth ? StackActions.popTo('Tabs', { screen: 'Home' }) : StackActions.pop(),
      ),
  });

  function cancel() {
    if (form.hasDraft || form.isWaiting) setLeaving(true);
    else navigation.goBack();
  }

  // Repeated at the foot, since a long story scrolls these fields out of sight.
  const problem =
    form.problem ??
    form.field('bornAt').error ??
    form.field('weightG').error ??
    form.field('lengthCm').error;

  return (
    <Screen
      bar={
        <FormBar
          title="Birth story"
          onCancel={cancel}
          onSave={form.submit}
          isSaving={form.isSubmitting}
        />
      }
      footer={problem ? <ProblemNotice problem={problem} /> : null}
    >
      <DraftNotice resumed={form.resumed} />
      {isNewBirth && (
        <ScreenHeading eyebrow="Baby is here" title="Welcome, little one">
          The date and time are enough for now. The rest can wait until you have a hand free.
        </ScreenHeading>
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
      <PhotosField
        value={form.values.photos}
        onChange={(photos) => form.change({ photos })}
        waitFor={form.waitFor}
      />
      <DraftNote draft={draft} />
      {isLeaving && <LeaveSheet opened={{ draft, saved }} onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
