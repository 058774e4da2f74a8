import type { Day } from '@plumlet/core/calendar/days';
import { isTimed } from '@plumlet/core/care/timers';
import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { InstantField } from '../../components/DateFields';
import { FormScreen } from '../../components/FormScreen';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { MeasurementField } from '../../components/MeasurementField';
import { PrivateSwitch } from '../../components/PrivateSwitch';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import type { ScreenProps } from '../../navigation/routes';
import type { StoredRecord } from '../../services/store/storedRecord';
import { BabyChoice } from './BabyChoice';
import {
  careEntryFrom,
  careSchema,
  careValues,
  hasEnd,
  isBottle,
  lengthHint,
  withEnd,
  withStart,
} from './careForm';
import { OpenedEntry } from './OpenedEntry';
import { useEntryBaby } from './useEntryBaby';

const KINDS = [
  { value: 'feed', label: 'Feed' },
  { value: 'diaper', label: 'Diaper' },
  { value: 'sleep', label: 'Sleep' },
  { value: 'nap', label: 'Nap' },
] as const;

const FEEDS = [
  { value: 'breastL', label: 'Left' },
  { value: 'breastR', label: 'Right' },
  { value: 'bottle', label: 'Bottle' },
  { value: 'solids', label: 'Solids' },
] as const;

const DIAPERS = [
  { value: 'wet', label: 'Wet' },
  { value: 'dirty', label: 'Dirty' },
  { value: 'both', label: 'Both' },
] as const;

export function CareEditorScreen({ route }: ScreenProps<'CareEditor'>) {
  return (
    <OpenedEntry kind="careEntry" target={route.params}>
      {(entry, childId) => <CareEditor entry={entry} childId={childId} day={route.params.day} />}
    </OpenedEntry>
  );
}

interface Props {
  entry: StoredRecord<'careEntry'> | null;
  childId: string;
  day?: Day;
}

function CareEditor({ entry, childId, day }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const { units, today } = useFamily();
  const { choices, birthDateOf, tellOfMove } = useEntryBaby(childId);
  const form = useEntryEditor({
    kind: 'careEntry',
    entry,
    schema: careSchema(entry, birthDateOf),
    toValues: (data) => careValues(data, { childId, day: day ?? today, units }),
    toData: careEntryFrom,
    onSaved(saved) {
      tellOfMove(saved.childId);
      navigation.goBack();
    },
  });
  const { values } = form;
  const isOwn = !entry || entry.authorId === account.userId;

  return (
    <FormScreen title={entry ? 'Edit entry' : 'New entry'} form={form} onDelete={form.remove}>
      {entry && <KeptCopyNotice recordId={entry.id} />}
      <BabyChoice babies={choices} {...form.field('childId')} />
      <SegmentedControl label="Kind of entry" options={KINDS} {...form.field('kind')} />
      {values.kind === 'feed' && (
        <SegmentedControl label="Kind of feed" options={FEEDS} {...form.field('feedType')} />
      )}
      {values.kind === 'diaper' && (
        <SegmentedControl label="Kind of diaper" options={DIAPERS} {...form.field('diaper')} />
      )}
      {isBottle(values) && <MeasurementField label="Amount" {...form.field('amount')} />}

      <InstantField
        label={isTimed(values) ? 'Start' : 'When'}
        {...form.field('start')}
        onChange={(start) => form.change((latest) => withStart(latest, start))}
      />
      {hasEnd(values) && (
        <InstantField
          label="End"
          hint={lengthHint(values)}
          {...form.field('end')}
          onChange={(end) => form.change((latest) => withEnd(latest, end))}
        />
      )}
      {isTimed(values) && (
        <Card padding="rows">
          <SwitchRow
            icon="timer-outline"
            tint="violet"
            title="Still going"
            detail="The timer keeps running"
            {...form.field('isStillGoing')}
          />
        </Card>
      )}

      <TextField label="Note" multiline {...form.textField('note')} />
      {isOwn && <PrivateSwitch {...form.field('private')} />}
    </FormScreen>
  );
}
