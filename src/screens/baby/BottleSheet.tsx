import { measurement, measurementInput, storedValue } from '@plumlet/core/units/measurementInput';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { MeasurementField } from '../../components/MeasurementField';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import { useQuickLog } from './useQuickLog';

const schema = object({ amount: measurement() });

export function BottleSheet({ lastMl, onClose }: { lastMl: number | null; onClose: () => void }) {
  const { units } = useFamily();
  const log = useQuickLog();
  const form = useForm({
    initialValues: { amount: measurementInput('bottleMl', lastMl, units) },
    schema,
    async onSubmit({ amount }) {
      await log('bottle', storedValue(amount));
      onClose();
    },
  });

  return (
    <Sheet title="Bottle" onClose={onClose}>
      <MeasurementField
        label="Amount"
        hint={lastMl && !form.isChanged ? 'The same as last time' : undefined}
        autoFocus={!lastMl}
        {...form.field('amount')}
      />
      <ProblemNotice problem={form.problem} />
      <Button label="Save" busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
