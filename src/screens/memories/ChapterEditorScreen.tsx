import { chaptersOf } from '@plumlet/core/family/chapters';
import { chapterDetailsSchema } from '@plumlet/core/records/family';
import { chapterDetailsId } from '@plumlet/core/records/kinds';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/FormScreen';
import { Loaded } from '../../components/Loaded';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useDraft, useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/routes';
import type { FamilyChapter } from '../../services/journal/familyProfile';
import type { Draft } from '../../services/store/Draft';
import { colors } from '../../styles/tokens';
import { CoverField } from './CoverField';
import { Gone } from './Gone';

export function ChapterEditorScreen({ route, navigation }: ScreenProps<'ChapterEditor'>) {
  const { chapters } = useFamily();
  // As it was on opening, so that a sync can't take the form away from under what is typed.
  const [chapter] = useState(() => chapters.find(({ id }) => id === route.params.id));
  const opening = useDraft<ChapterValues>(chapterDetailsId(route.params.id));
  if (!chapter) return <Gone what="Chapter" />;
  return (
    <Loaded query={opening}>
      {(draft) => (
        <ChapterForm chapter={chapter} draft={draft} onSaved={() => navigation.goBack()} />
      )}
    </Loaded>
  );
}

interface Details {
  title: string;
  opening: string;
  coverPhotoId: string | null;
}

/** `opened` is what the form began with. */
type ChapterValues = Details & { opened: Details };

interface Props {
  chapter: FamilyChapter;
  draft: Draft<ChapterValues>;
  onSaved: () => void;
}

function ChapterForm({ chapter, draft, onSaved }: Props) {
  const { records } = useAccount();
  const { dates } = useFamily();
  const [ourTitle] = useState(() => chaptersOf(dates).find(({ id }) => id === chapter.id)?.title);
  const details = {
    title: chapter.title,
    opening: chapter.opening ?? '',
    coverPhotoId: chapter.coverPhotoId ?? null,
  };
  const form = useDraftForm({
    draft,
    initialValues: { ...details, opened: details },
    schema: chapterDetailsSchema,
    mediaIdsOf: () => [],
    // Only what changed here, since the other parent may have changed the rest meanwhile.
    save: (transaction, { title, opening, coverPhotoId, opened }) =>
      records.updateIn(transaction, 'chapterDetails', chapterDetailsId(chapter.id), {
        ...(title !== opened.title && { title: title.trim() }),
        ...(opening !== opened.opening && { opening: opening.trim() }),
        ...(coverPhotoId !== opened.coverPhotoId && { coverPhotoId }),
      }),
    onSaved,
  });

  return (
    <FormScreen
      title={chapter.label}
      form={{ ...form, isChanged: form.hasDraft }}
      onDiscard={() => draft.close()}
    >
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
