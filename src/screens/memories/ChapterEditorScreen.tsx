import { chaptersOf } from '@plumlet/core/family/chapters';
import { chapterDetailsSchema } from '@plumlet/core/records/family';
import { chapterDetailsId } from '@plumlet/core/records/kinds';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import type { FamilyChapter } from '../../services/journal/familyProfile';
import { colors } from '../../styles/tokens';
import { CoverField } from './CoverField';
import { Gone } from './Gone';

export function ChapterEditorScreen({ route, navigation }: ScreenProps<'ChapterEditor'>) {
  const { chapters } = useFamily();
  // As it was on opening, so that a sync can't take the form away from under what is typed.
  const [chapter] = useState(() => chapters.find(({ id }) => id === route.params.id));
  if (!chapter) return <Gone what="Chapter" />;
  return <ChapterForm chapter={chapter} onSaved={() => navigation.goBack()} />;
}

function ChapterForm({ chapter, onSaved }: { chapter: FamilyChapter; onSaved: () => void }) {
  const { records } = useAccount();
  const { dates } = useFamily();
  const [ourTitle] = useState(() => chaptersOf(dates).find(({ id }) => id === chapter.id)?.title);
  const opened = {
    title: chapter.title,
    opening: chapter.opening ?? '',
    coverPhotoId: chapter.coverPhotoId ?? null,
  };
  const form = useForm({
    initialValues: opened,
    schema: chapterDetailsSchema,
    async onSubmit({ title, opening, coverPhotoId }) {
      // Only what changed here, since the other parent may have changed the rest meanwhile.
      await records.update('chapterDetails', chapterDetailsId(chapter.id), {
        ...(title !== opened.title && { title: title.trim() }),
        ...(opening !== opened.opening && { opening: opening.trim() }),
        ...(coverPhotoId !== opened.coverPhotoId && { coverPhotoId }),
      });
      onSaved();
    },
  });

  return (
    <FormScreen title={chapter.label} form={form}>
      <AppText color={colors.secondary}>
        These open the chapter, here and in your keepsake book.
      </AppText>
      <TextField label="Title" placeholder={ourTitle} {...form.textField('title')} />
      <TextField
        label="Opening words"
        placeholder="What were these days like?"
        multiline
        {...form.textField('opening')}
      />
      <CoverField chapter={chapter} {...form.field('coverPhotoId')} />
    </FormScreen>
  );
}
