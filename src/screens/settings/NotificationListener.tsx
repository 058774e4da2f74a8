import type { PushMessage } from '@plumlet/core/api/notifications';
import { journalToShow, journalWithId } from '@plumlet/core/family/journals';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useAppLock } from '../../contexts/AppLockContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal, useOpenJournal } from '../../contexts/JournalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useSyncWhileOpen } from '../../hooks/useSyncWhileOpen';
import { collectNotifications } from '../../services/notifications/collectNotifications';
import { askPermissionOnce, expectsNotifications } from '../../services/notifications/permission';
import { readJournals } from '../../services/store/journals';
import { CHECK_ANYWAY_MS } from '../../services/sync/News';
import { RetryingLoop } from '../../services/sync/RetryingLoop';

/** Draws nothing. It collects the partner's special moments, and opens the one that is tapped. */
export function NotificationListener() {
  const account = useAccount();
  const { database, records, sync } = account;
  const { notifications } = useServices();
  const navigation = useNavigation();
  const openId = useJournal().id;
  const openJournal = useOpenJournal();
  const wantsNotifications = expectsNotifications(useFamily());
  const lockState = useObservable(useAppLock().state);
  const mayAsk = wantsNotifications && (lockState === 'off' || lockState === 'open');

  const [collecting] = useState(
    () =>
      new RetryingLoop(
        () => collectNotifications(account, notifications),
        () => CHECK_ANYWAY_MS,
      ),
  );
  useSyncWhileOpen(collecting);
  useEffect(() => sync.news.on('notifications', () => collecting.runSoon()), [sync, collecting]);

  useEffect(() => {
    // If this fails, Settings still shows that notifications aren't allowed.
    if (mayAsk) askPermissionOnce(database, notifications).catch(() => {});
  }, [mayAsk, database, notifications]);

  async function openJournalOf(memoryId: string) {
    const memory = await records.get('memory', memoryId);
    if (!memory) return;
    // Read afresh, since its child may have come with the same sync.
    const journals = await readJournals(database);
    openJournal(journalToShow(journals, memory.data, journalWithId(journals, openId)).id);
  }

  const open = useEffectEvent(async ({ memoryIds: [id, ...others] }: PushMessage) => {
    if (id) {
      // A notification that was collected in the background arrives ahead of its memory.
      if (!(await records.get('memory', id))) await sync.records().catch(() => {});
      if (others.length === 0) return navigation.navigate('Memory', { id });
      await openJournalOf(id);
    }
    navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true });
  });
  useEffect(() => notifications.onTap((message) => void open(message)), [notifications]);

  return null;
}
