import { dayOf, millisecondsBetween, timeOf, type Day } from '@plumlet/core/calendar/days';
import { friendlyDate } from '@plumlet/core/calendar/wording';
import {
  minutesAndSeconds,
  openContraction,
  timeContractions,
  type TimedContraction,
} from '@plumlet/core/pregnancy/contractions';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import type { ScreenProps } from '../../navigation/routes';
import { startContraction, stopContraction } from '../../services/pregnancy/timers';
import { BreathingCircle } from './BreathingCircle';
import { ContractionSheet } from './ContractionSheet';
import { LastHour } from './LastHour';
import { LogList } from './LogList';
import { TimerFooter } from './TimerFooter';
import { useLog } from './useLog';

export function ContractionTimerScreen({ navigation }: ScreenProps<'ContractionTimer'>) {
  const account = useAccount();
  const { stage, today } = useFamily();
  const log = useLog('contraction');
  const [editing, setEditing] = useState<TimedContraction | null>(null);
  const contractions = timeContractions(log.query.data ?? []);
  const canTime = stage === 'pregnant';
  const open = canTime ? openContraction(contractions) : null;

  const footer = canTime && (
    <TimerFooter
      label={open ? 'Stop contraction' : 'Start contraction'}
      isRunning={open !== null}
      onPress={() => (open ? stopContraction(account) : startContraction(account))}
    />
  );
  return (
    <Screen bar={<TopBar title="Contractions" />} scrolls={false} footer={footer}>
      <Loaded query={log.query}>
        {() => (
          <LogList
            title="Past contractions"
            items={contractions.filter((contraction) => contraction !== open)}
            keyOf={({ ids }) => ids[0]}
            rowOf={(contraction) => ({
              ...wordsFor(contraction, today),
              icon: 'stopwatch-outline',
              tint: 'violet',
              onPress: () => setEditing(contraction),
            })}
            onEndReached={log.readMore}
          >
            {canTime && (
              <>
                <BreathingCircle since={open?.start ?? null} />
                <LastHour contractions={contractions} />
                <Button
                  tone="soft"
                  icon="sunny-outline"
                  label="Baby is here"
                  onPress={() => navigation.navigate('BirthStory')}
                />
              </>
            )}
            {!canTime && contractions.length === 0 && (
              <EmptyState icon="stopwatch-outline" message="No contractions are kept here." />
            )}
          </LogList>
        )}
      </Loaded>
      {editing && (
        <ContractionSheet
          contraction={editing}
          onDelete={() => log.deleteWithUndo(editing.ids, 'Contraction deleted')}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

function wordsFor({ start, end, intervalMs }: TimedContraction, today: Day) {
  const when = `${friendlyDate(dayOf(start), today)}, ${timeOf(start)}`;
  return {
    title: end ? `Lasted ${minutesAndSeconds(millisecondsBetween(start, end))}` : 'No end noted',
    detail: intervalMs === null ? when : `${minutesAndSeconds(intervalMs)} apart · ${when}`,
  };
}
