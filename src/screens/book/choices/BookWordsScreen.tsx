import { DEFAULT_DEDICATION, defaultTitleOf } from '@plumlet/core/book/pages/titles';
import { bookDraftSchema, type BookDraft } from '@plumlet/core/records/bookDraft';
import { bookDraftId } from '@plumlet/core/records/ids';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FormScreen } from '../../../components/FormScreen';
import { KeptCopyNotice } from '../../../components/KeptCopyNotice';
import { Loaded } from '../../../components/Loaded';
import { TextField } from '../../../components/TextField';
import { useOpenBook } from '../../../contexts/BookContext';
import { useJournal } from '../../../contexts/JournalContext';
import { useEntryEditor } from '../../../hooks/useEntryEditor';
import { useRecord } from '../../../hooks/useRecord';

const schema = bookDraftSchema.pick(['title', 'dedication']);

const wordsIn = (draft?: BookDraft) => ({
  title: draft?.title?.trim() ?? '',
  dedication: draft?.dedication?.trim() ?? '',
});

export function BookWordsScreen() {
  const id = bookDraftId(useJournal().id);
  return (
    <Loaded query={useRecord('bookDraft', id)}>
      {(record) => <WordsForm id={id} draft={record?.data ?? {}} />}
    </Loaded>
  );
}

function WordsForm({ id, draft }: { id: string; draft: BookDraft }) {
  const navigation = useNavigation();
  const openBook = useOpenBook();
  const [before] = useState(wordsIn(draft));
  const form = useEntryEditor({
    kind: 'bookDraft',
    entry: { id, data: draft },
    schema,
    toValues: wordsIn,
    toData: wordsIn,
    onSaved(values) {
      openBook.remember({ before, after: wordsIn(values) });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Your words" form={form}>
      <KeptCopyNotice recordId={id} />
      <TextField
        label="Title"
        hint="On the cover and the first page"
        placeholder={defaultTitleOf(draft)}
        {...form.textField('title')}
      />
      <TextField
        label="Dedication"
        hint="On the first page, and on the back"
        placeholder={DEFAULT_DEDICATION}
        multiline
        {...form.textField('dedication')}
      />
    </FormScreen>
  );
}
