import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';
import { object } from 'yup';

import { FormSheet } from '../../components/FormSheet';
import { MeasurementField } from '../../components/MeasurementField';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import { useQuickLog } from './useQuickLog';

const schema = object({ amount: measurement() });

interface Props {
  childId: string;
  /** Given for a twin. */
  name?: string;
  lastMl: number | null;
  onClose: () => void;
}

export function BottleSheet({ childId, name, lastMl, onClose }: Props) {
  const { units } = useFamily();
  const log = useQuickLog(childId);
  const form = useForm({
    initialValues: { amount: measurementInput('bottleMl', lastMl, units) },
    schema,
    async onSubmit({ amount }) {
      await log('bottle', storedValue(amount));
      onClose();
    },
  });

  return (
    <FormSheet title={name ? `Bottle for ${name}` : 'Bottle'} form={form} onClose={onClose}>
      <MeasurementField
        label="Amount"
        hint={lastMl && !form.isChanged ? 'The same as last time' : undefined}
        {...form.field('amount')}
      />
    </FormSheet>
  );
}
