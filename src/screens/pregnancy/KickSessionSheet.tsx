import { kickSessionInputSchema, spanInput, storedSpan } from '@plumlet/core/pregnancy/spanInput';

import { InstantField } from '../../components/DateFields';
import { FormSheet } from '../../components/FormSheet';
import { PrivateSwitch } from '../../components/PrivateSwitch';
import { TextField } from '../../components/TextField';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import type { StoredRecord } from '../../services/store/storedRecord';

interface Props {
  session: StoredRecord<'kickSession'>;
  onClose: () => void;
}

export function KickSessionSheet({ session, onClose }: Props) {
  const form = useEntryEditor({
    kind: 'kickSession',
    entry: session,
    schema: kickSessionInputSchema,
    toValues: (data = session.data) => ({
      kicks: String(data.kicks),
      private: data.private ?? false,
      ...spanInput(data, 'minutes'),
    }),
    toData: (values) => ({
      kicks: Number(values.kicks),
      private: values.private,
      ...storedSpan(values),
    }),
    onSaved: onClose,
  });

  return (
    <FormSheet title="Kick session" form={form} onDelete={form.remove} onClose={onClose}>
      <TextField label="Kicks" inputMode="numeric" {...form.textField('kicks')} />
      <InstantField label="Start" {...form.field('start')} />
      <TextField label="Length in minutes" inputMode="numeric" {...form.textField('length')} />
      {session.data.private && <PrivateSwitch {...form.field('private')} />}
    </FormSheet>
  );
}
