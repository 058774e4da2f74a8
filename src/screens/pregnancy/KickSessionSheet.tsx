import { kickSessionInputSchema, spanInput, storedSpan } from '@plumlet/core/pregnancy/spanInput';

import { InstantField } from '../../components/DateFields';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useForm } from '../../hooks/useForm';
import type { StoredRecord } from '../../services/store/storedRecord';

interface Props {
  session: StoredRecord<'kickSession'>;
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

export function KickSessionSheet({ session: { id, data }, onDelete, onClose }: Props) {
  const { records } = useAccount();
  const form = useForm({
    initialValues: { kicks: String(data.kicks), ...spanInput(data, 'minutes') },
    schema: kickSessionInputSchema,
    async onSubmit({ kicks, ...span }) {
      await records.save({
        kind: 'kickSession',
        id,
        data: { kicks: Number(kicks), ...storedSpan(span) },
      });
      onClose();
    },
  });

  return (
    <FormSheet title="Kick session" form={form} onDelete={onDelete} onClose={onClose}>
      <TextField label="Kicks" inputMode="numeric" {...form.textField('kicks')} />
      <InstantField label="Start" {...form.field('start')} />
      <TextField label="Length in minutes" inputMode="numeric" {...form.textField('length')} />
    </FormSheet>
  );
}
