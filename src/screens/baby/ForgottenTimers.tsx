import { loggedText } from '@plumlet/core/care/wording';
import { pastInstant } from '@plumlet/core/family/dateRules';
import { startText } from '@plumlet/core/pregnancy/wording';
import { endInstant } from '@plumlet/core/records/fields';
import { useState } from 'react';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { InstantField } from '../../components/DateFields';
import { factLine } from '../../components/entries/byline';
import { summarizeCare } from '../../components/entries/summarizeCare';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useForm } from '../../hooks/useForm';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  answerWithEnd,
  forgottenTimerIds,
  readForgottenTimer,
} from '../../services/care/forgottenTimers';
import type { StoredRecord } from '../../services/store/storedRecord';
import { lengthHint, likelyEnd, WITHIN_A_DAY } from './careForm';
import { useBabyName } from './useBabyName';

/** Asks when a feed or sleep ended whose timer was left running, whatever it was that stopped it. */
export function ForgottenTimers() {
  const { data: entry } = useStoreQuery({
    key: ['forgottenTimer'],
    topics: [forgottenTimerIds.topic, 'careEntry'],
    read: ({ database }) => readForgottenTimer(database),
  });
  return entry && <EndSheet key={entry.id} entry={entry} />;
}

function EndSheet({ entry }: { entry: StoredRecord<'careEntry'> }) {
  const account = useAccount();
  const { units, today, dateWords } = useFamily();
  const showSnackbar = useSnackbar();
  const name = useBabyName()(entry.childId);
  const { kind, start } = entry.data;
  const { icon, tint, title } = summarizeCare(entry, units);
  const [isOpen, setOpen] = useState(true);

  const form = useForm({
    initialValues: { start, end: start },
    schema: object({
      end: endInstant().concat(pastInstant()).notOneOf([start], 'Add the time').test(WITHIN_A_DAY),
    }),
    async onSubmit({ end }) {
      await answerWithEnd(account, entry.id, end);
      setOpen(false);
      showSnackbar(loggedText({ ...entry.data, end }, units, name));
    },
  });

  // It closes at once, since a full phone can't note that it has asked.
  const leaveUnknown = useQuickAction(async () => {
    setOpen(false);
    await answerWithEnd(account, entry.id, null);
  });

  if (!isOpen) return null;
  return (
    <Sheet title="When did it end?" onClose={leaveUnknown}>
      <Row
        icon={icon}
        tint={tint}
        title={title}
        detail={factLine(name, startText(start, today, dateWords))}
      />
      <InstantField
        label="End"
        hint={lengthHint(form.values) ?? 'Its timer kept running. A rough time is fine.'}
        isTimeUnknown={form.values.end === start}
        {...form.field('end')}
        onChange={(end) => form.change({ end: likelyEnd({ kind, start, end }) })}
      />
      <ProblemNotice problem={form.problem} />
      <Button label="Save" busy={form.isSubmitting} onPress={form.submit} />
      <Button tone="quiet" label="I don’t know" onPress={leaveUnknown} />
    </Sheet>
  );
}
