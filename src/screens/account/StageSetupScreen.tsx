import { plusDays } from '@plumlet/core/calendar/days';
import type { Stage } from '@plumlet/core/family/stage';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { startGarden, type GardenStart } from '../../services/journal/startGarden';
import { CycleAndWeightSwitch } from '../cycle/CycleAndWeightSwitch';
import { AccountMenu } from '../family/AccountMenu';
import { PartingNote } from '../family/PartingNote';
import { SignOutButton } from '../settings/SignOutButton';
import { gardenStartSchema, STAGE_DATES, STAGE_OPTIONS } from './stageQuestions';

/** While trying, the date is the last period's. */
const asksForDate = ({ stage, showsCycleAndWeight }: GardenStart) =>
  stage !== 'trying' || showsCycleAndWeight;

export function StageSetupScreen({ navigation }: ScreenProps<'StageSetup'>) {
  const account = useAccount();
  const { today, parting, settings } = useFamily();
  const form = useForm<Required<GardenStart>>({
    initialValues: {
      stage: 'pregnant',
      date: null,
      babyName: '',
      showsCycleAndWeight: settings.showsCycleAndWeight ?? true,
    },
    schema: gardenStartSchema,
    onSubmit: (start) =>
      startGarden(account, asksForDate(start) ? start : { ...start, date: null }),
  });
  const { stage } = form.values;
  const { label, hint, daysAhead } = STAGE_DATES[stage];

  function chooseStage(chosen: Stage) {
    if (chosen !== stage) form.change({ stage: chosen, date: null });
  }

  return (
    <Screen bar={<TopBar title="Your garden" left={null} right={<AccountMenu />} />}>
      {parting && <PartingNote parting={parting} />}
      <Button
        tone="soft"
        icon="mail-open-outline"
        label="I have an invite code"
        onPress={() => navigation.navigate('JoinGarden')}
      />
      <ScreenHeading eyebrow="Start a garden" title="Where are you now?">
        Either parent can start the garden. You can invite a partner afterwards.
      </ScreenHeading>
      <SegmentedControl
        label="Stage"
        options={STAGE_OPTIONS}
        value={stage}
        onChange={chooseStage}
      />
      <Card padding="rows">
        <CycleAndWeightSwitch {...form.field('showsCycleAndWeight')} />
      </Card>
      {asksForDate(form.values) && (
        <DayField
          label={label}
          hint={hint}
          latest={plusDays(today, daysAhead)}
          {...form.field('date')}
        />
      )}
      <TextField
        label="Baby’s name or nickname"
        hint="Optional"
        autoCapitalize="words"
        {...form.textField('babyName')}
      />
      <ProblemNotice problem={form.problem} />
      <Button label="Plant our garden" busy={form.isSubmitting} onPress={form.submit} />
      <SignOutButton />
    </Screen>
  );
}
