import { notBeforeDay, pastDay } from '@plumlet/core/family/dateRules';
import { firstDayOfWeek } from '@plumlet/core/family/pregnancyWeek';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DayField } from '../../components/DateFields';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useForm } from '../../hooks/useForm';
import { endPregnancy } from '../../services/pregnancy/stages';

export function PregnancyEndedSheet({ onClose }: { onClose: () => void }) {
  const account = useAccount();
  const { today } = useFamily();
  const { dates } = useJournal();
  const pregnancy = currentPregnancy(dates);
  const began = pregnancy && firstDayOfWeek(pregnancy.dueDate, 1);
  // A due date far ahead puts the first week after today, which must stay a choice.
  const firstDay = () => (began && began > today ? today : began);
  const form = useForm({
    initialValues: { endedOn: today },
    schema: object({
      endedOn: pastDay().test(notBeforeDay(firstDay, 'That is before this pregnancy began')),
    }),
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
      <DayField
        label="The chapter’s last day"
        hint="Memories up to this day go into it"
        {...form.field('endedOn')}
      />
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
