import { firstDayOfWeek } from '@plumlet/core/family/pregnancyWeek';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { birthStoryId, partsOfId } from '@plumlet/core/records/ids';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DraftNote } from '../../components/DraftNote';
import { DraftNotice } from '../../components/DraftNotice';
import { LeaveSheet } from '../../components/LeaveSheet';
import { Loaded } from '../../components/Loaded';
import { MeasurementField } from '../../components/MeasurementField';
import { PhotosField } from '../../components/photos/PhotosField';
import { PickerField } from '../../components/PickerField';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { FormBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useDraft, useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/routes';
import { saveBirthStory, type NamedBirthStory } from '../../services/pregnancy/birthStory';
import type { Draft } from '../../services/store/Draft';
import type { StoredRecord } from '../../services/store/storedRecord';
import { useBigMoment } from '../stages/useBigMoment';
import { BirthHeading } from './BirthHeading';
import {
  birthStoryFormSchema,
  birthStoryFrom,
  birthStoryValues,
  blankBirthStory,
  PLACE_OPTIONS,
  type BirthStoryValues,
} from './birthStoryForm';
import { BornField } from './BornField';
import { useBirthStory } from './useBirthStory';

export function BirthStoryEditorScreen({ route, navigation }: ScreenProps<'BirthStoryEditor'>) {
  const { id, isNewBirth = false } = route.params;
  const { query, child, journal } = useBirthStory(id);
  const draftQuery = useDraft<NamedBirthStory, BirthStoryValues>(id);
  const showBigMoment = useBigMoment();

  function goOn() {
    if (!isNewBirth) return navigation.pop();
    const younger = journal.children.slice(journal.children.indexOf(child) + 1);
    const nextTwin = younger.find(({ restingSince }) => !restingSince);
    // It waits behind the next twin's form, so that it comes whether that is saved or left.
    showBigMoment(journal.id);
    if (nextTwin)
      navigation.push('BirthStoryEditor', { id: birthStoryId(nextTwin.id), isNewBirth });
  }

  return (
    <Loaded query={query}>
      {(saved) => (
        <Loaded query={draftQuery}>
          {(draft) => (
            <Editor id={id} isNewBirth={isNewBirth} saved={saved} draft={draft} onSaved={goOn} />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}

interface Props {
  id: string;
  isNewBirth: boolean;
  saved: StoredRecord<'birthStory'> | null;
  draft: Draft<NamedBirthStory, BirthStoryValues>;
  onSaved: () => void;
}

function Editor({ id, isNewBirth, saved, draft, onSaved }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const { units, today } = useFamily();
  const { child, journal } = useBirthStory(id);
  const [isLeaving, setLeaving] = useState(false);
  const birthDate = child.birthDate ?? journal.dates.birthDate;
  const blank = blankBirthStory(partsOfId(id).childId, birthDate);
  const current = { ...(saved?.data ?? blank), name: child.name };
  const dueDate = isNewBirth && currentPregnancy(journal.dates)?.dueDate;

  const form = useDraftForm({
    draft,
    current,
    toValues: (story) => birthStoryValues(story ?? current, units),
    toData: birthStoryFrom,
    schema: birthStoryFormSchema(dueDate ? firstDayOfWeek(dueDate, 1) : null),
    mediaIdsOf: ({ photos }) => photos.map((photo) => photo.id),
    save: (transaction, edit) => saveBirthStory(account, transaction, { id, ...edit }),
    onSaved,
  });

  function cancel() {
    if (form.hasDraft || form.isWaiting) setLeaving(true);
    else navigation.goBack();
  }

  // Repeated at the foot, since a long story scrolls these fields out of sight.
  const problem =
    form.problem ??
    form.field('name').error ??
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
      {isNewBirth && <BirthHeading child={child} journal={journal} />}
      <TextField
        label="Name"
        hint="Whenever you’ve chosen one"
        autoCapitalize="words"
        {...form.textField('name')}
      />
      <BornField form={form} suggestedDay={birthDate ?? today} />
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
