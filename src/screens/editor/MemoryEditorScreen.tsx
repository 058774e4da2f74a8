import { now } from '@plumlet/core/calendar/days';
import { pastInstant } from '@plumlet/core/family/dateRules';
import { MAX_PHOTOS, memorySchema, type Photo } from '@plumlet/core/records/memory';

import { Button } from '../../components/Button';
import { InstantField } from '../../components/DateFields';
import { PhotoView } from '../../components/PhotoView';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { FormBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';

const schema = memorySchema.pick(['title', 'text']).shape({ occurredAt: pastInstant() });

export function MemoryEditorScreen({ navigation, route }: ScreenProps<'MemoryEditor'>) {
  const { records, media, newId } = useAccount();
  const source = useServices().photos;
  const form = useForm({
    initialValues: {
      title: '',
      text: '',
      occurredAt: now(),
      private: false,
      photos: [] as Photo[],
    },
    schema,
    async onSubmit(values) {
      const mediaIds = values.photos.map(({ id }) => id);
      const data = {
        ...values,
        type: route.params.type ?? 'photo',
        mediaIds,
        chapterId: null,
        special: false,
      };
      await records.save({ kind: 'memory', id: newId(), data });
      navigation.goBack();
    },
  });
  const { photos } = form.values;

  const addPhotos = useAction(async () => {
    const added = [];
    for (const picked of await source.pickFromLibrary(MAX_PHOTOS - photos.length)) {
      const prepared = await source.prepare(picked);
      if (prepared) added.push(await media.addPhoto(prepared));
    }
    form.change({ photos: [...photos, ...added] });
  });

  return (
    <Screen
      bar={
        <FormBar
          title="New memory"
          onCancel={() => navigation.goBack()}
          onSave={form.submit}
          isSaving={form.isSubmitting}
        />
      }
    >
      <ProblemNotice problem={form.problem ?? addPhotos.problem} />
      <TextField label="Title" {...form.textField('title')} />
      <TextField label="What happened?" multiline {...form.textField('text')} />
      <InstantField label="When" {...form.field('occurredAt')} />
      <SwitchRow
        icon="lock-closed-outline"
        tint="pink"
        title="Private"
        detail="Only you can see it"
        {...form.field('private')}
      />
      <Button
        tone="soft"
        label="Add photos"
        busy={addPhotos.isBusy}
        disabled={photos.length >= MAX_PHOTOS}
        onPress={addPhotos.run}
      />
      {photos.map(({ id, width, height }) => (
        <PhotoView key={id} id={id} style={{ aspectRatio: width / height }} />
      ))}
    </Screen>
  );
}
