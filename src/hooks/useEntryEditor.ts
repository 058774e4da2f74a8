import { isSameData } from '@plumlet/core/merge/fields';
import { editedData } from '@plumlet/core/merge/forms';
import type { Kind, RecordData } from '@plumlet/core/records/kinds';
import type { FormikValues } from 'formik';
import { useState } from 'react';
import type { AnyObjectSchema } from 'yup';

import { useAccount } from '../contexts/AccountContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { deleteEntries } from '../services/journal/deleteEntries';
import { useForm } from './useForm';

interface Options<K extends Kind, Values> {
  kind: K;
  /** Null for a new one. */
  entry: { id: string; data: RecordData<K> } | null;
  /** For a new entry that another phone may be beginning too: its id, and what it starts as. */
  blank?: { id: string; data: RecordData<K> };
  /** Other records that this entry stands for. They go when it is deleted. */
  repeatIds?: string[];
  /** Written with every save, changed or not. */
  alwaysSaved?: Partial<RecordData<K>>;
  schema: AnyObjectSchema;
  toValues: (data?: RecordData<K>) => Values;
  toData: (values: Values) => RecordData<K>;
  deletedText?: string;
  onSaved: (values: Values) => void;
}

/** The form of any log's entry. It saves only what the parent changed, and deletes with Undo. */
export function useEntryEditor<K extends Kind, Values extends FormikValues>(
  options: Options<K, Values>,
) {
  const { kind, entry, repeatIds = [], toValues, toData, deletedText = 'Entry deleted' } = options;
  const account = useAccount();
  const { database, records, newId } = account;
  const showSnackbar = useSnackbar();
  // As it was on opening, since a sync may change it under the form.
  const [opened] = useState(entry ?? options.blank);

  const form = useForm({
    initialValues: toValues(opened?.data),
    schema: options.schema,
    async onSubmit(values) {
      const { id, data: base } = opened ?? { id: newId() };
      const edited = base ? editedData(base, values, { toValues, toData }) : toData(values);
      const data = { ...edited, ...options.alwaysSaved };
      // An untouched blank is no entry, and saving it would keep an import from filling it in.
      if (entry || !base || !isSameData(kind, base, data)) {
        await database.write((transaction) =>
          records.saveIn(transaction, { kind, id, base, data }),
        );
      }
      options.onSaved(values);
    },
  });

  async function deleteWithUndo(id: string) {
    const restore = await deleteEntries(account, kind, [id, ...repeatIds]);
    showSnackbar(deletedText, () => restore(options.alwaysSaved));
  }

  return { ...form, remove: entry ? () => deleteWithUndo(entry.id) : undefined };
}
