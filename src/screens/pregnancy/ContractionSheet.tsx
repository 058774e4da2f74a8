import type { TimedContraction } from '@plumlet/core/pregnancy/contractions';
import { spanInput, spanInputSchema, storedSpan } from '@plumlet/core/pregnancy/spanInput';

import { InstantField } from '../../components/DateFields';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useForm } from '../../hooks/useForm';
import { contractionWrites } from '../../services/pregnancy/timers';

interface Props {
  contraction: TimedContraction;
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

export function ContractionSheet({ contraction, onDelete, onClose }: Props) {
  const { records } = useAccount();
  const form = useForm({
    initialValues: spanInput(contraction, 'seconds'),
    schema: spanInputSchema,
    async onSubmit(span) {
      await records.save(...contractionWrites(contraction, storedSpan(span)));
      onClose();
    },
  });

  return (
    <FormSheet title="Contraction" form={form} onDelete={onDelete} onClose={onClose}>
      <InstantField label="Start" {...form.field('start')} />
      <TextField label="Length in seconds" inputMode="numeric" {...form.textField('length')} />
    </FormSheet>
  );
}
