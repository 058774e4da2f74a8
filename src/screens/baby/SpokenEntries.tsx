import { babiesOf, isInCare } from '@plumlet/core/care/babies';
import { loggedText } from '@plumlet/core/care/wording';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useAppLock } from '../../contexts/AppLockContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useObservable } from '../../hooks/useObservable';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useVoiceListener } from '../../hooks/useVoiceListener';
import {
  fileSpokenEntries,
  type Answer,
  type Question,
} from '../../services/care/fileSpokenEntries';
import { undoCare, type LoggedCare } from '../../services/care/logCare';
import { useBabyName } from './useBabyName';
import { WhoseEntrySheet } from './WhoseEntrySheet';

const UNCLEAR = 'Something you said to your assistant couldn’t be read';

/** Files what was said to the voice assistant whenever the app comes into view, and offers Undo. */
export function SpokenEntries() {
  const account = useAccount();
  const { units, journals } = useFamily();
  const { voiceInbox } = useServices();
  const showSnackbar = useSnackbar();
  const nameOf = useBabyName();
  const [questions, setQuestions] = useState<Question[]>([]);
  const lockState = useObservable(useAppLock().state);
  const isUnlocked = lockState === 'off' || lockState === 'open';
  useVoiceListener(babiesOf(journals).some(isInCare) ? account.userId : null);

  function filedText([first, ...others]: LoggedCare[]) {
    if (others.length > 0) return `Saved ${others.length + 1} things that you said`;
    return first && loggedText(first.entry, units, nameOf(first.entry.childId));
  }

  async function file(answer?: Answer) {
    const { logged, unclear, questions } = await fileSpokenEntries(account, voiceInbox, answer);
    const text = [filedText(logged), unclear > 0 && UNCLEAR].filter(Boolean).join('. ');
    const undo = logged.length > 0 ? () => undoCare(account, logged) : undefined;
    if (text) showSnackbar(text, undo);
    setQuestions(questions);
  }

  const startFiling = useQuickAction(file);
  const fileInView = useEffectEvent(() => {
    if (AppState.currentState !== 'background') startFiling();
  });

  useEffect(() => {
    // Behind the lock, Undo would come and go unseen.
    if (!isUnlocked) return;
    fileInView();
    const subscription = AppState.addEventListener('change', () => fileInView());
    return () => subscription.remove();
  }, [isUnlocked]);

  const [question, ...later] = questions;
  if (!question) return null;
  return (
    <WhoseEntrySheet
      question={question}
      laterCount={later.length}
      onAnswer={(childId) => file({ name: question.name, childId })}
      onClose={() => setQuestions([])}
    />
  );
}
