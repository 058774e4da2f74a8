import { millisecondsBetween, type Day } from '@plumlet/core/calendar/days';
import { durationText } from '@plumlet/core/calendar/wording';
import { isTimed } from '@plumlet/core/care/timers';
import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { InstantField } from '../../components/DateFields';
import { FormScreen } from '../../components/FormScreen';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { MeasurementField } from '../../components/MeasurementField';
import { PrivateSwitch } from '../../components/PrivateSwitch';
import { Segments } from '../../components/Segments';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import type { ScreenProps } from '../../navigation/routes';
import type { StoredRecord } from '../../services/store/storedRecord';
import {
  careEntryFrom,
  careSchema,
  careValues,
  hasEnd,
  isBottle,
  withEnd,
  withStart,
} from './careForm';
import { OpenedEntry } from './OpenedEntry';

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
    <OpenedEntry kind="careEntry" id={route.params.id}>
      {(entry) => <CareEditor entry={entry} day={route.params.day} />}
    </OpenedEntry>
  );
}

function CareEditor({ entry, day }: { entry: StoredRecord<'careEntry'> | null; day?: Day }) {
  const navigation = useNavigation();
  const account = useAccount();
  const { units, today } = useFamily();
  const form = useEntryEditor({
    kind: 'careEntry',
    entry,
    childId: useJournal().children[0].id,
    schema: careSchema(entry?.data),
    toValues: (data) => careValues(data, day ?? today, units),
    toData: careEntryFrom,
    onSaved: () => navigation.goBack(),
  });
  const { values } = form;
  const duration = millisecondsBetween(values.start, values.end);
  const isOwn = !entry || entry.authorId === account.userId;

  return (
    <FormScreen title={entry ? 'Edit entry' : 'New entry'} form={form} onDelete={form.remove}>
      {entry && <KeptCopyNotice recordId={entry.id} />}
      <Segments label="Kind of entry" options={KINDS} {...form.field('kind')} />
      {values.kind === 'feed' && (
        <Segments label="Kind of feed" options={FEEDS} {...form.field('feedType')} />
      )}
      {values.kind === 'diaper' && (
        <Segments label="Kind of diaper" options={DIAPERS} {...form.field('diaper')} />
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
          hint={duration > 0 ? `${durationText(duration)} in all` : undefined}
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
