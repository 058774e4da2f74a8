import type { TimedContraction } from '@plumlet/core/pregnancy/contractions';
import { spanInput, spanInputSchema, storedSpan } from '@plumlet/core/pregnancy/spanInput';

import { InstantField } from '../../components/DateFields';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useEntryEditor } from '../../hooks/useEntryEditor';

interface Props {
  contraction: TimedContraction;
  onClose: () => void;
}

export function ContractionSheet({ contraction, onClose }: Props) {
  const [id, ...repeatIds] = contraction.ids;
  const data = { start: contraction.start, end: contraction.end };
  const form = useEntryEditor({
    kind: 'contraction',
    entry: { id, data },
    repeatIds,
    schema: spanInputSchema,
    toValues: (span = data) => spanInput(span, 'seconds'),
    toData: storedSpan,
    onSaved: onClose,
  });

  return (
    <FormSheet title="Contraction" form={form} onDelete={form.remove} onClose={onClose}>
      <InstantField label="Start" {...form.field('start')} />
      <TextField label="Length in seconds" inputMode="numeric" {...form.textField('length')} />
    </FormSheet>
  );
}
