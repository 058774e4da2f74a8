import { now } from '@plumlet/core/calendar/days';
import type { CareAction } from '@plumlet/core/care/actions';
import { loggedText } from '@plumlet/core/care/wording';

import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { logCare, undoCare } from '../../services/care/logCare';
import { useBabyName } from './useBabyName';

/** Logs something as happening now, and offers Undo. */
export function useQuickLog(childId: string) {
  const account = useAccount();
  const { units } = useFamily();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const nameOf = useBabyName();

  return async (action: CareAction, ml?: number | null) => {
    const logged = await logCare(account, { childId, action, at: now(), ml });
    if (!logged) return;
    haptics.tap();
    showSnackbar(loggedText(logged.entry, units, nameOf(childId)), () =>
      undoCare(account, [logged]),
    );
  };
}
