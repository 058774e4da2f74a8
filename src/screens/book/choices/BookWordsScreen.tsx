import { DEFAULT_DEDICATION, defaultTitleOf } from '@plumlet/core/book/pages/titles';
import { bookDraftSchema, type BookDraft } from '@plumlet/core/records/bookDraft';
import { bookDraftId } from '@plumlet/core/records/ids';
import { useNavigation } from '@react-navigation/native';

import { FormScreen } from '../../../components/FormScreen';
import { KeptCopyNotice } from '../../../components/KeptCopyNotice';
import { Loaded } from '../../../components/Loaded';
import { TextField } from '../../../components/TextField';
import { useJournal } from '../../../contexts/JournalContext';
import { useEntryEditor } from '../../../hooks/useEntryEditor';
import { useBookInput } from '../useBook';

const schema = bookDraftSchema.pick(['title', 'dedication']);

export function BookWordsScreen() {
  return <Loaded query={useBookInput()}>{({ draft }) => <WordsForm draft={draft} />}</Loaded>;
}

function WordsForm({ draft }: { draft: BookDraft }) {
  const navigation = useNavigation();
  const id = bookDraftId(useJournal().id);
  const form = useEntryEditor({
    kind: 'bookDraft',
    entry: { id, data: draft },
    schema,
    toValues: (data) => ({ title: data?.title ?? '', dedication: data?.dedication ?? '' }),
    toData: ({ title, dedication }) => ({ title: title.trim(), dedication: dedication.trim() }),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen title="Your words" form={form}>
      <KeptCopyNotice recordId={id} />
      <TextField
        label="Title"
        hint="On the cover and the first page"
        placeholder={defaultTitleOf({})}
        {...form.textField('title')}
      />
      <TextField
        label="Dedication"
        hint="On a page of its own, and on the back"
        placeholder={DEFAULT_DEDICATION}
        multiline
        {...form.textField('dedication')}
      />
    </FormScreen>
  );
}
