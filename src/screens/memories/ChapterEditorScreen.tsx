import { chaptersOf } from '@plumlet/core/family/chapters';
import type { JournalChapter } from '@plumlet/core/family/journals';
import { chapterDetailsSchema } from '@plumlet/core/records/family';
import { chapterDetailsId } from '@plumlet/core/records/ids';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { DraftNotice } from '../../components/DraftNotice';
import { FormScreen } from '../../components/FormScreen';
import { Loaded } from '../../components/Loaded';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { useDraft, useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/routes';
import type { Draft } from '../../services/store/Draft';
import { CoverField } from './CoverField';
import { NotFound } from './NotFound';

export function ChapterEditorScreen({ route, navigation }: ScreenProps<'ChapterEditor'>) {
  const { chapters } = useJournal();
  // As it was on opening, so that a sync can't take the form away from under what is typed.
  const [chapter] = useState(() => chapters.find(({ id }) => id === route.params.id));
  const draftQuery = useDraft<Details, Details>(chapterDetailsId(route.params.id));
  if (!chapter) return <NotFound what="Chapter" />;
  return (
    <Loaded query={draftQuery}>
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

interface Props {
  chapter: JournalChapter;
  draft: Draft<Details, Details>;
  onSaved: () => void;
}

function ChapterForm({ chapter, draft, onSaved }: Props) {
  const { records } = useAccount();
  const journal = useJournal();
  const [defaultTitle] = useState(
    () => chaptersOf(journal.dates, journal.id).find(({ id }) => id === chapter.id)?.title,
  );
  const details = {
    title: chapter.title,
    opening: chapter.opening ?? '',
    coverPhotoId: chapter.coverPhotoId ?? null,
  };
  // The form shows the default title until the parents give their own, but only theirs is stored.
  const asStored = (shown: Partial<Details>) =>
    shown.title === defaultTitle ? { ...shown, title: '' } : shown;
  const form = useDraftForm({
    draft,
    current: details,
    toValues: (shown) => shown ?? details,
    toData: (values) => ({ ...values, title: values.title.trim(), opening: values.opening.trim() }),
    schema: chapterDetailsSchema,
    mediaIdsOf: () => [],
    save: (transaction, { base, data }) =>
      records.saveIn(transaction, {
        kind: 'chapterDetails',
        id: chapterDetailsId(chapter.id),
        base: asStored(base),
        data: asStored(data),
      }),
    onSaved,
  });

  return (
    <FormScreen
      title={chapter.label}
      form={{ ...form, isChanged: form.hasDraft }}
      onDiscard={() => draft.close()}
    >
      <DraftNotice resumed={form.resumed} />
      <AppText color="secondaryInk">
        These open the chapter, here and in your keepsake book.
      </AppText>
      <TextField label="Title" placeholder={defaultTitle} {...form.textField('title')} />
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
