import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useAction } from '../../hooks/useAction';
import { useDeleteEntries } from '../../hooks/useDeleteEntries';
import type { BabyLogKind } from '../../services/care/entryEdits';
import type { StoredRecord } from '../../services/store/storedRecord';

interface Props extends ComponentProps<typeof FormScreen> {
  entry: StoredRecord<BabyLogKind> | null;
}

/** A log entry's form. One that exists can be deleted from here, with Undo. */
export function EntryFormScreen({ title, form, entry, children }: Props) {
  const navigation = useNavigation();
  const deleteEntries = useDeleteEntries();

  const deletion = useAction(async ({ kind, id }: StoredRecord<BabyLogKind>) => {
    await deleteEntries(kind, [id]);
    navigation.goBack();
  });

  return (
    <FormScreen
      title={title}
      form={{ ...form, isSubmitting: form.isSubmitting || deletion.isBusy }}
    >
      {children}
      <ProblemNotice problem={deletion.problem} />
      {entry && (
        <Button
          tone="danger"
          icon="trash-outline"
          label="Delete"
          onPress={() => deletion.run(entry)}
        />
      )}
    </FormScreen>
  );
}
