import { plusDays, type Day } from '@plumlet/core/calendar/days';
import { MAX_CHILDREN } from '@plumlet/core/family/children';
import { childIdsOf } from '@plumlet/core/family/journals';
import type { Stage } from '@plumlet/core/family/stage';
import { day, text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import { array, object, string } from 'yup';

import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { addChildren, addTwin } from '../../services/family/children';
import { Problem } from '../../services/problemText';
import { STAGE_DATES, STAGE_OPTIONS } from '../account/stageQuestions';
import { useBigMoment } from '../stages/useBigMoment';

const COUNTS = [
  { value: 1, label: 'One' },
  { value: 2, label: 'Twins' },
  { value: 3, label: 'Triplets' },
];

interface Values {
  /** Joins the open journal, and takes its dates. */
  isTwin: boolean;
  stage: Stage;
  date: Day | null;
  count: number;
  /** One for each of `COUNTS`, so that changing the count loses no name. */
  babies: { name: string }[];
}

const schema = object({
  date: string().when(['isTwin', 'stage'], ([isTwin, stage]) =>
    isTwin || stage === 'trying' ? day().nullable() : STAGE_DATES[stage as Stage].rule,
  ),
  babies: array(object({ name: text(TEXT_LIMITS.name) })),
});

function namesIn({ isTwin, stage, count, babies }: Values): string[] {
  if (!isTwin && stage === 'trying') return [''];
  return babies.slice(0, isTwin ? 1 : count).map(({ name }) => name);
}

export function AddChildScreen({ route }: ScreenProps<'AddChild'>) {
  const account = useAccount();
  const { journals, today } = useFamily();
  const journal = useJournal();
  const showBigMoment = useBigMoment();

  const form = useForm<Values>({
    initialValues: {
      isTwin: false,
      stage: 'pregnant',
      date: route.params?.dueDate ?? null,
      count: 1,
      babies: COUNTS.map(() => ({ name: '' })),
    },
    schema,
    async onSubmit(values) {
      const names = namesIn(values);
      if (journals.flatMap(childIdsOf).length + names.length > MAX_CHILDREN) {
        throw new Problem(`A garden has room for ${MAX_CHILDREN} children.`);
      }
      if (values.isTwin) await addTwin(account, journal, names[0] ?? '');
      showBigMoment(values.isTwin ? journal.id : await addChildren(account, { ...values, names }));
    },
  });
  const { isTwin, stage } = form.values;
  const { label, hint, daysAhead } = STAGE_DATES[stage];
  const mayHaveTwin = journal.stage !== 'trying' && !journal.dates.restingSince;

  return (
    <FormScreen title="Add a child" form={form}>
      <ScreenHeading eyebrow="Your garden" title="Room for one more">
        Each child has a plant, chapters and a book of their own. Twins share theirs.
      </ScreenHeading>
      {mayHaveTwin && (
        <Card padding="rows">
          <SwitchRow
            icon="people-outline"
            tint="violet"
            title={`A twin of ${journal.babyName || 'your little one'}`}
            detail="From the same pregnancy"
            {...form.field('isTwin')}
          />
        </Card>
      )}
      {!isTwin && (
        <Field
          label="Where does their story begin?"
          hint={stage === 'trying' ? 'Seeds for now. A date and a name can come later.' : undefined}
        >
          <SegmentedControl
            label="Stage"
            options={STAGE_OPTIONS}
            value={stage}
            onChange={(chosen) => chosen !== stage && form.change({ stage: chosen, date: null })}
          />
        </Field>
      )}
      {!isTwin && stage !== 'trying' && (
        <>
          <DayField
            label={label}
            hint={hint}
            latest={plusDays(today, daysAhead)}
            {...form.field('date')}
          />
          <Field label="How many babies?">
            <SegmentedControl label="How many" options={COUNTS} {...form.field('count')} />
          </Field>
        </>
      )}
      {(isTwin || stage !== 'trying') &&
        namesIn(form.values).map((_name, index, { length }) => {
          const { onChange, ...name } = form.itemField('babies', index, 'name');
          return (
            <TextField
              key={index}
              label={length > 1 ? `Name or nickname, baby ${index + 1}` : 'Name or nickname'}
              hint="Optional"
              autoCapitalize="words"
              onChangeText={onChange}
              {...name}
            />
          );
        })}
    </FormScreen>
  );
}
