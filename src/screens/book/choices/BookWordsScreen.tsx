import { DEFAULT_DEDICATION, DEFAULT_TITLE } from '@plumlet/core/book/layoutBook';
import { bookDraftSchema, type BookDraft } from '@plumlet/core/records/bookDraft';
import { useNavigation } from '@react-navigation/native';

import { FormScreen } from '../../../components/FormScreen';
import { Loaded } from '../../../components/Loaded';
import { TextField } from '../../../components/TextField';
import { useAccount } from '../../../contexts/AccountContext';
import { useForm } from '../../../hooks/useForm';
import { useBookInput } from '../useBook';

const schema = bookDraftSchema.pick(['title', 'dedication']);

export function BookWordsScreen() {
  return <Loaded query={useBookInput()}>{({ draft }) => <WordsForm draft={draft} />}</Loaded>;
}

function WordsForm({ draft }: { draft: BookDraft }) {
  const navigation = useNavigation();
  const { records } = useAccount();
  const form = useForm({
    initialValues: { title: draft.title ?? '', dedication: draft.dedication ?? '' },
    schema,
    async onSubmit({ title, dedication }) {
      const words = { title: title.trim(), dedication: dedication.trim() };
      await records.update('bookDraft', 'bookDraft', words);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Your words" form={form}>
      <TextField
        label="Title"
        hint="On the cover and the first page"
        placeholder={DEFAULT_TITLE}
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
