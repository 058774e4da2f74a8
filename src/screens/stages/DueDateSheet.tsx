import { plusDays, type Day } from '@plumlet/core/calendar/days';
import { ongoingDueDay, MAX_DAYS_TO_DUE_DATE, lastPeriodDay } from '@plumlet/core/family/dateRules';
import { PREGNANCY_DAYS } from '@plumlet/core/family/pregnancyWeek';
import { text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import { useState } from 'react';
import { object, string } from 'yup';

import { DayField } from '../../components/DateFields';
import { FormSheet } from '../../components/FormSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useForm } from '../../hooks/useForm';
import { startPregnancy } from '../../services/pregnancy/stages';
import { useBigMoment } from './useBigMoment';

const KNOWN_DATES = [
  { value: 'dueDate', label: 'Due date' },
  { value: 'lastPeriod', label: 'Last period' },
] as const;

interface Values {
  known: (typeof KNOWN_DATES)[number]['value'];
  date: Day | null;
  babyName: string;
}

const schema = object({
  babyName: text(TEXT_LIMITS.name),
  date: string().when('known', ([known]) =>
    known === 'dueDate' ? ongoingDueDay() : lastPeriodDay(),
  ),
});

const dueDateOf = ({ known, date }: Values) =>
  date && known === 'lastPeriod' ? plusDays(date, PREGNANCY_DAYS) : date;

export function DueDateSheet({ onClose }: { onClose: () => void }) {
  const account = useAccount();
  const { today, showsCycleAndWeight, dateWords } = useFamily();
  const journal = useJournal();
  const showBigMoment = useBigMoment();
  const babyName = journal.children[0].name;
  const [shownName] = useState(babyName);
  const form = useForm<Values>({
    initialValues: { known: 'dueDate', date: null, babyName },
    schema,
    async onSubmit(values) {
      const dueDate = dueDateOf(values);
      if (dueDate)
        await startPregnancy(account, journal, dueDate, {
          shown: shownName,
          typed: values.babyName,
        });
      onClose();
      showBigMoment(journal.id);
    },
  });
  const dueDate = dueDateOf(form.values);

  return (
    <FormSheet title="A new beginning" form={form} onClose={onClose}>
      {showsCycleAndWeight && (
        <SegmentedControl
          label="The date that you know"
          options={KNOWN_DATES}
          value={form.values.known}
          onChange={(known) => form.change({ known, date: null })}
        />
      )}
      {form.values.known === 'dueDate' ? (
        <DayField
          label="Due date"
          hint="A best guess is fine. You can change it later."
          latest={plusDays(today, MAX_DAYS_TO_DUE_DATE)}
          {...form.field('date')}
        />
      ) : (
        <DayField
          label="First day of your last period"
          hint={
            dueDate
              ? `That gives a due date of ${dateWords.fullDate(dueDate)}`
              : 'We count 40 weeks from this day'
          }
          {...form.field('date')}
        />
      )}
      <TextField
        label="Name or nickname"
        hint="Optional"
        autoCapitalize="words"
        {...form.textField('babyName')}
      />
    </FormSheet>
  );
}
