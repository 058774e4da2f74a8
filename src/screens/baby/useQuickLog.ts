import { now } from '@plumlet/core/calendar/days';
import { topicStoppedBy, type CareAction } from '@plumlet/core/care/actions';
import { loggedText } from '@plumlet/core/care/wording';
import { useRef } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useQuickAction } from '../../hooks/useQuickAction';
import { logCare, undoCare } from '../../services/care/logCare';

const DOUBLE_TAP_MS = 400;

/** Logs something as happening now, and offers Undo. */
export function useQuickLog(childId: string) {
  const account = useAccount();
  const { units } = useFamily();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();

  return async (action: CareAction, ml?: number | null) => {
    const logged = await logCare(account, { childId, action, at: now(), ml });
    if (!logged) return;
    haptics.tap();
    showSnackbar(loggedText(logged.entry, units), () => undoCare(account, [logged]));
  };
}

/** Logs each tap, even while an earlier one is being saved. A thumb that lands twice counts once. */
export function useTapToLog(childId: string) {
  const log = useQuickAction(useQuickLog(childId));
  const lastTap = useRef({ button: '', at: 0 });

  return (action: CareAction) => {
    // A timer's Stop appears where its start was.
    const button = topicStoppedBy(action) ?? action;
    const at = performance.now();
    if (button === lastTap.current.button && at - lastTap.current.at < DOUBLE_TAP_MS) return;
    lastTap.current = { button, at };
    log(action);
  };
}
