import { plusDays, type Day } from '@plumlet/core/calendar/days';
import {
  isSiblingsDueDate,
  MAX_DAYS_TO_DUE_DATE,
  ongoingDueDay,
  pastDay,
  problemWithDueDate,
} from '@plumlet/core/family/dateRules';
import { isResting } from '@plumlet/core/family/stage';
import { day, text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { array, object } from 'yup';

import { DayField } from '../../components/DateFields';
import { FormScreen } from '../../components/FormScreen';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { Notice } from '../../components/Notice';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import {
  correctNameAndDates,
  nameAndDatesOf,
  type NameAndDates,
} from '../../services/pregnancy/stages';
import { RemoveChildButton } from '../children/RemoveChildButton';
import { RemoveStageButton } from './RemoveStageButton';
import { RestButton, RestNotices } from './RestOptions';

const birthDateOf = (children: NameAndDates['children']) =>
  children.find(({ birthDate }) => birthDate)?.birthDate;

// Dates that were left as they were aren't checked, so that they never hold up a change of name.
const schemaFor = (before: NameAndDates) =>
  object({
    children: array(object({ name: text(TEXT_LIMITS.name), birthDate: pastDay().notRequired() })),
    dueDate: day().when('children', ([children], _schema, { value }) => {
      const dueDate = value as Day | null;
      const birthDate = birthDateOf(children as NameAndDates['children']);
      if (!dueDate || (dueDate === before.dueDate && birthDate === birthDateOf(before.children)))
        return day().nullable();
      if (!birthDate) return ongoingDueDay();
      const problem = problemWithDueDate(dueDate, birthDate);
      return day().test('near-birth', problem ?? '', () => !problem);
    }),
  });

export function NameAndDatesScreen({ navigation }: ScreenProps<'NameAndDates'>) {
  const account = useAccount();
  const { today } = useFamily();
  const journal = useJournal();
  const { stage } = journal;
  const [before] = useState(nameAndDatesOf(journal));

  const form = useForm({
    initialValues: before,
    schema: schemaFor(before),
    async onSubmit(after) {
      await correctNameAndDates(account, journal, before, after);
      navigation.goBack();
    },
  });
  const { children, dueDate } = form.values;
  const birthDate = birthDateOf(children);
  const leave = () => navigation.popTo('Tabs');

  function addSibling(siblingsDueDate: Day) {
    form.change({ dueDate: before.dueDate });
    navigation.navigate('AddChild', { dueDate: siblingsDueDate });
  }

  return (
    <FormScreen title="Details" form={form}>
      <ScreenHeading eyebrow="Your garden" title="Name and dates" />
      {children.map((child, index) => {
        const whose = children.length > 1 ? `, baby ${index + 1}` : '';
        const { onChange: onChangeText, ...name } = form.itemField('children', index, 'name');
        return (
          <Fragment key={child.id}>
            <KeptCopyNotice recordId={child.id} />
            <TextField
              label={`Name or nickname${whose}`}
              hint="Optional"
              autoCapitalize="words"
              onChangeText={onChangeText}
              {...name}
            />
            {stage === 'baby' && (
              <DayField
                label={`Birth date${whose}`}
                hint={
                  child.birthDate
                    ? 'Chapters and the birth story follow this date'
                    : 'Only if you want one here'
                }
                {...form.itemField('children', index, 'birthDate')}
              />
            )}
          </Fragment>
        );
      })}
      {stage !== 'trying' && (
        <DayField
          label="Due date"
          hint="The pregnancy’s weeks and chapters follow this date"
          latest={plusDays(today, MAX_DAYS_TO_DUE_DATE)}
          {...form.field('dueDate')}
        />
      )}
      {dueDate && birthDate && isSiblingsDueDate(dueDate, birthDate) && (
        <Notice
          icon="leaf-outline"
          action={{ label: 'Add a child', onPress: () => addSibling(dueDate) }}
        >
          Is another baby on the way? They get a plant and chapters of their own.
        </Notice>
      )}
      {!form.isChanged && <RestNotices />}
      {!form.isChanged && !isResting(journal.dates) && (
        <View>
          <RestButton />
          <RemoveStageButton onRemoved={leave} />
          {journal.children
            .filter(({ restingSince }) => !restingSince)
            .map((child) => (
              <RemoveChildButton key={child.id} child={child} onRemoved={leave} />
            ))}
        </View>
      )}
    </FormScreen>
  );
}
