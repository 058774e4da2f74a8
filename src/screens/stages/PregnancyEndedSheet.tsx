import { pastDay } from '@plumlet/core/family/dateRules';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DayField } from '../../components/DateFields';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import { endPregnancy } from '../../services/pregnancy/stages';

const schema = object({ endedOn: pastDay() });

export function PregnancyEndedSheet({ onClose }: { onClose: () => void }) {
  const account = useAccount();
  const { dates, today } = useFamily();
  const form = useForm({
    initialValues: { endedOn: today },
    schema,
    async onSubmit({ endedOn }) {
      await endPregnancy(account, dates, endedOn);
      onClose();
    },
  });

  return (
    <Sheet title="Take all the time you need" onClose={onClose}>
      <AppText>
        The weekly stories will stop, and your garden will rest. Everything you have kept stays, in
        a chapter of its own.
      </AppText>
      <AppText>
        Nobody is sent a message, though a partner who shares your garden will see it resting. You
        can undo this.
      </AppText>
      <DayField label="The chapter’s last day" {...form.field('endedOn')} />
      <ProblemNotice problem={form.problem} />
      <Button
        tone="soft"
        icon="moon-outline"
        label="Let the garden rest"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Button tone="quiet" label="Go back" onPress={onClose} />
    </Sheet>
  );
}
