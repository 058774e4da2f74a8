import { kickSessionText, startText } from '@plumlet/core/pregnancy/wording';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { EntryMarks } from '../../components/entries/EntryMarks';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useRecord } from '../../hooks/useRecord';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import {
  goesOnIn,
  readRunningKickSession,
  startKickSession,
  stopKickSession,
} from '../../services/pregnancy/timers';
import { KickPad } from './KickPad';
import { KickSessionSheet } from './KickSessionSheet';
import { LogList } from './LogList';
import { TimerFooter } from './TimerFooter';
import { useLog } from './useLog';

export function KickCounterScreen({ route }: ScreenProps<'KickCounter'>) {
  const account = useAccount();
  const { today, dateWords } = useFamily();
  const journal = useJournal();
  const log = useLog('kickSession');
  const [editingId, setEditingId] = useState(route.params?.id);
  const editing = useRecord('kickSession', editingId).data;
  const { data: unfinished } = useStoreQuery({
    key: ['runningKickSession', today],
    topics: ['kickSession'],
    read: ({ database, userId }) => readRunningKickSession(database, userId),
  });
  const canCount = journal.stage === 'pregnant';
  const running = canCount && unfinished && goesOnIn(journal, unfinished) ? unfinished : null;

  const footer = canCount && (
    <TimerFooter
      label={running ? 'Stop and save' : 'Start counting'}
      isRunning={Boolean(running)}
      onPress={() => (running ? stopKickSession(account) : startKickSession(account, journal))}
    />
  );
  return (
    <Screen bar={<TopBar title="Kick counter" />} scrolls={false} footer={footer}>
      <Loaded query={log}>
        {(sessions) => (
          <LogList
            title="Past sessions"
            items={sessions.filter(({ id }) => id !== running?.id)}
            keyOf={({ id }) => id}
            rowOf={(session) => ({
              title: kickSessionText(session.data),
              detail: startText(session.data.start, today, dateWords),
              icon: 'footsteps-outline',
              tint: 'pink',
              trailing: session.data.private ? <EntryMarks isPrivate /> : undefined,
              onPress: () => setEditingId(session.id),
            })}
            log={log}
          >
            {running && <KickPad session={running.data} />}
            {canCount && !running && (
              <EmptyState
                icon="footsteps-outline"
                tint="pink"
                message="Get comfortable and start counting. Then tap once for each kick, roll or flutter."
              />
            )}
            {!canCount && sessions.length === 0 && !log.showEarlier && (
              <EmptyState
                icon="footsteps-outline"
                tint="pink"
                message="No sessions are kept here."
              />
            )}
          </LogList>
        )}
      </Loaded>
      {editing && <KickSessionSheet session={editing} onClose={() => setEditingId(undefined)} />}
    </Screen>
  );
}
