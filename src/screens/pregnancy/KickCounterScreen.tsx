import { dayOf, timeOf } from '@plumlet/core/calendar/days';
import { friendlyDate } from '@plumlet/core/calendar/wording';
import { kickSessionText } from '@plumlet/core/pregnancy/wording';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  readRunningKickSession,
  startKickSession,
  stopKickSession,
} from '../../services/pregnancy/timers';
import type { StoredRecord } from '../../services/store/storedRecord';
import { KickPad } from './KickPad';
import { KickSessionSheet } from './KickSessionSheet';
import { LogList } from './LogList';
import { TimerFooter } from './TimerFooter';
import { useLog } from './useLog';

export function KickCounterScreen() {
  const account = useAccount();
  const { stage, today } = useFamily();
  const log = useLog('kickSession');
  const [editing, setEditing] = useState<StoredRecord<'kickSession'> | null>(null);
  const { data: unfinished } = useStoreQuery({
    key: ['runningKickSession'],
    topics: ['kickSession'],
    read: ({ database, userId }) => readRunningKickSession(database, userId),
  });
  const canCount = stage === 'pregnant';
  const running = canCount ? unfinished : null;

  const footer = canCount && (
    <TimerFooter
      label={running ? 'Stop and save' : 'Start counting'}
      isRunning={Boolean(running)}
      onPress={() => (running ? stopKickSession(account) : startKickSession(account))}
    />
  );
  return (
    <Screen bar={<TopBar title="Kick counter" />} scrolls={false} footer={footer}>
      <Loaded query={log.query}>
        {(sessions) => (
          <LogList
            title="Past sessions"
            items={sessions.filter(({ id }) => id !== running?.id)}
            keyOf={({ id }) => id}
            rowOf={(session) => ({
              title: kickSessionText(session.data),
              detail: `${friendlyDate(dayOf(session.data.start), today)}, ${timeOf(session.data.start)}`,
              icon: 'footsteps-outline',
              tint: 'pink',
              onPress: () => setEditing(session),
            })}
            onEndReached={log.readMore}
          >
            {running && <KickPad session={running.data} />}
            {canCount && !running && (
              <EmptyState
                icon="footsteps-outline"
                tint="pink"
                message="Get comfortable and start counting. Then tap once for each kick, roll or flutter."
              />
            )}
            {!canCount && sessions.length === 0 && (
              <EmptyState
                icon="footsteps-outline"
                tint="pink"
                message="No sessions are kept here."
              />
            )}
          </LogList>
        )}
      </Loaded>
      {editing && (
        <KickSessionSheet
          session={editing}
          onDelete={() => log.deleteWithUndo([editing.id], 'Session deleted')}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
