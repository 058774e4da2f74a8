import { notBeforeDay, pastDay } from '@plumlet/core/family/dateRules';
import { childLabel } from '@plumlet/core/family/labels';
import { View } from 'react-native';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DayField } from '../../components/DateFields';
import { ProblemNotice } from '../../components/ProblemNotice';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useForm } from '../../hooks/useForm';
import { letChildRest } from '../../services/family/rest';
import { Problem } from '../../services/problemText';

export function RestSheet({ onClose }: { onClose: () => void }) {
  const account = useAccount();
  const { today } = useFamily();
  const journal = useJournal();
  const { birthDate } = journal.dates;
  const growing = journal.children.filter(({ restingSince }) => !restingSince);
  const isForTwin = growing.length > 1;
  const form = useForm({
    initialValues: { childId: isForTwin ? undefined : growing[0]?.id, restingSince: today },
    schema: object({
      restingSince: pastDay().test(notBeforeDay(() => birthDate, 'That is before the birth')),
    }),
    async onSubmit({ childId, restingSince }) {
      if (!childId) throw new Problem('Choose whose story rests.');
      await letChildRest(account, childId, restingSince);
      onClose();
    },
  });

  return (
    <Sheet title="Take all the time you need" onClose={onClose}>
      <AppText>
        {isForTwin
          ? 'After a loss, or for any reason of your own, one child’s name can leave the everyday screens. The tree goes on growing, and everything you have kept stays.'
          : 'After a loss, or for any reason of your own, the tree can rest. Ages, care buttons and suggestions will stop. The journal and the book stay, with everything you have kept.'}
      </AppText>
      <AppText>
        Nobody is sent a message, though a partner who shares your garden will see it. You can undo
        this.
      </AppText>
      {isForTwin && (
        <View role="radiogroup" aria-label="Whose story rests">
          {growing.map((child) => (
            <RadioRow
              key={child.id}
              title={childLabel(child, journal)}
              isChosen={child.id === form.values.childId}
              onPress={() => form.change({ childId: child.id })}
            />
          ))}
        </View>
      )}
      {birthDate && <DayField label="Resting since" {...form.field('restingSince')} />}
      <ProblemNotice problem={form.problem} />
      <Button
        tone="soft"
        icon="moon-outline"
        label={isForTwin ? 'Let their story rest' : 'Let the tree rest'}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Button tone="quiet" label="Go back" onPress={onClose} />
    </Sheet>
  );
}
