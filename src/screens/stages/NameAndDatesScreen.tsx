import { plusDays } from '@plumlet/core/calendar/days';
import {
  dueDay,
  MAX_DAYS_TO_DUE_DATE,
  ongoingDueDay,
  pastDay,
} from '@plumlet/core/family/dateRules';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import { useState } from 'react';
import { lazy, object } from 'yup';

import { DayField } from '../../components/DateFields';
import { FormScreen } from '../../components/FormScreen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { correctNameAndDates, type NameAndDates } from '../../services/pregnancy/stages';
import { RemoveStageButton } from './RemoveStageButton';

const schema = object({
  babyName: text(TEXT_LIMITS.name),
  birthDate: pastDay().notRequired(),
});

export function NameAndDatesScreen({ navigation }: ScreenProps<'NameAndDates'>) {
  const account = useAccount();
  const { babyName, dates, stage, today } = useFamily();
  const [before] = useState<NameAndDates>({
    babyName,
    dueDate: currentPregnancy(dates)?.dueDate ?? null,
    birthDate: dates.birthDate,
  });
  const form = useForm({
    initialValues: before,
    schema: schema.shape({
      dueDate: lazy((day) =>
        stage === 'pregnant' && day !== before.dueDate ? ongoingDueDay() : dueDay().notRequired(),
      ),
    }),
    async onSubmit(after) {
      await correctNameAndDates(account, dates, before, after);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Details" form={form}>
      <ScreenHeading eyebrow="Your garden" title="Name and dates" />
      <TextField
        label="Name or nickname"
        hint="Optional"
        autoCapitalize="words"
        {...form.textField('babyName')}
      />
      {stage === 'baby' && (
        <DayField
          label="Birth date"
          hint="Chapters and the birth story follow this date"
          {...form.field('birthDate')}
        />
      )}
      {stage !== 'trying' && (
        <DayField
          label="Due date"
          hint="The pregnancy’s weeks and chapters follow this date"
          latest={plusDays(today, MAX_DAYS_TO_DUE_DATE)}
          {...form.field('dueDate')}
        />
      )}
      {!form.isChanged && <RemoveStageButton onRemoved={() => navigation.popTo('Tabs')} />}
    </FormScreen>
  );
}
