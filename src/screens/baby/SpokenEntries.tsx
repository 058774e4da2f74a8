import { loggedText } from '@plumlet/core/care/wording';
import type { UnitSystem } from '@plumlet/core/records/personal';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useAppLock } from '../../contexts/AppLockContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useObservable } from '../../hooks/useObservable';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useVoiceListener } from '../../hooks/useVoiceListener';
import { fileSpokenEntries } from '../../services/care/fileSpokenEntries';
import { undoCare, type LoggedCare } from '../../services/care/logCare';

const UNCLEAR = 'Something you said to your assistant couldn’t be read';

/** Files what was said to the voice assistant whenever the app comes into view, and offers Undo. */
export function SpokenEntries() {
  const account = useAccount();
  const { units } = useFamily();
  const { stage, children } = useJournal();
  const { voiceInbox } = useServices();
  const showSnackbar = useSnackbar();
  const lockState = useObservable(useAppLock().state);
  const isUnlocked = lockState === 'off' || lockState === 'open';
  useVoiceListener(stage === 'baby' ? account.userId : null);

  const file = useQuickAction(async () => {
    const { logged, unclear } = await fileSpokenEntries(account, voiceInbox, children[0].id);
    const text = [filedText(logged, units), unclear > 0 && UNCLEAR].filter(Boolean).join('. ');
    const undo = logged.length > 0 ? () => undoCare(account, logged) : undefined;
    if (text) showSnackbar(text, undo);
  });

  const fileInView = useEffectEvent(() => {
    if (AppState.currentState !== 'background') file();
  });

  useEffect(() => {
    // Behind the lock, Undo would come and go unseen.
    if (!isUnlocked) return;
    fileInView();
    const subscription = AppState.addEventListener('change', () => fileInView());
    return () => subscription.remove();
  }, [isUnlocked]);

  return null;
}

function filedText(logged: LoggedCare[], units: UnitSystem) {
  if (logged.length > 1) return `Saved ${logged.length} things that you said`;
  return logged[0] && loggedText(logged[0].entry, units);
}
