import { millisecondsBetween, type Day } from '@plumlet/core/calendar/days';
import type { DateWords } from '@plumlet/core/calendar/wording';
import {
  minutesAndSeconds,
  openContraction,
  timeContractions,
  type TimedContraction,
} from '@plumlet/core/pregnancy/contractions';
import { startText } from '@plumlet/core/pregnancy/wording';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { startContraction, stopContraction } from '../../services/pregnancy/timers';
import { useNewBirthStory } from '../birth/useBirthStory';
import { BreathingCircle } from './BreathingCircle';
import { ContractionSheet } from './ContractionSheet';
import { LastHour } from './LastHour';
import { LogList } from './LogList';
import { TimerFooter } from './TimerFooter';
import { useLog } from './useLog';

export function ContractionTimerScreen({ navigation, route }: ScreenProps<'ContractionTimer'>) {
  const account = useAccount();
  const { today, dateWords } = useFamily();
  const journal = useJournal();
  const beginBirthStory = useNewBirthStory().begin;
  const log = useLog('contraction');
  const contractions = timeContractions(log.data ?? []);
  const canTime = journal.stage === 'pregnant';
  const open = canTime ? openContraction(contractions, today) : null;
  const [editingId, setEditingId] = useState(route.params?.id);
  const editing = useContraction(editingId, contractions);

  const footer = canTime && (
    <TimerFooter
      label={open ? 'Stop contraction' : 'Start contraction'}
      isRunning={open !== null}
      onPress={() =>
        open ? stopContraction(account, journal) : startContraction(account, journal)
      }
    />
  );
  return (
    <Screen bar={<TopBar title="Contractions" />} scrolls={false} footer={footer}>
      <Loaded query={log}>
        {() => (
          <LogList
            title="Past contractions"
            items={contractions.filter((contraction) => contraction !== open)}
            keyOf={({ ids }) => ids[0]}
            rowOf={(contraction) => ({
              ...wordsFor(contraction, today, dateWords),
              icon: 'stopwatch-outline',
              tint: 'violet',
              onPress: () => setEditingId(contraction.ids[0]),
            })}
            log={log}
          >
            {canTime && (
              <>
                <BreathingCircle since={open?.start ?? null} />
                <LastHour contractions={contractions} />
                <Button
                  tone="soft"
                  icon="sunny-outline"
                  label="Baby is here"
                  onPress={beginBirthStory}
                />
              </>
            )}
            {!canTime && contractions.length === 0 && !log.showEarlier && (
              <EmptyState icon="stopwatch-outline" message="No contractions are kept here." />
            )}
          </LogList>
        )}
      </Loaded>
      {log.data && editing && (
        <ContractionSheet contraction={editing} onClose={() => setEditingId(undefined)} />
      )}
    </Screen>
  );
}

/** The timeline can open a contraction that is older than any that are listed so far. */
function useContraction(id: string | undefined, listed: TimedContraction[]) {
  const record = useRecord('contraction', id).data;
  if (!record) return undefined;
  return listed.find(({ ids }) => ids.includes(record.id)) ?? timeContractions([record])[0];
}

function wordsFor({ start, end, intervalMs }: TimedContraction, today: Day, dateWords: DateWords) {
  const when = startText(start, today, dateWords);
  return {
    title: end ? `Lasted ${minutesAndSeconds(millisecondsBetween(start, end))}` : 'No end noted',
    detail: intervalMs === null ? when : `${minutesAndSeconds(intervalMs)} apart · ${when}`,
  };
}
