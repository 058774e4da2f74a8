import { countOf } from '@plumlet/core/calendar/wording';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { onlyOnThisPhone } from '../../services/session/onlyOnThisPhone';

export function SignOutButton() {
  const session = useSession();
  const account = useAccount();
  const [unsentCount, setUnsentCount] = useState(0);

  const signOut = useAction(async () => {
    // Whatever this fails to send is counted next.
    await account.sync.backUp().catch(() => {});
    const { entries, files } = await onlyOnThisPhone(account);
    if (entries + files === 0) await session.signOut();
    else setUnsentCount(entries + files);
  });

  return (
    <>
      <ProblemNotice problem={signOut.problem} />
      <Button tone="quiet" label="Sign out" busy={signOut.isBusy} onPress={signOut.run} />
      {unsentCount > 0 && (
        <ConfirmSheet
          title={`${countOf(unsentCount, 'item is', 'items are')} only on this phone`}
          message="We couldn’t back everything up just now. It stays on this phone, and is sent when you next sign in here."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => session.signOut()}
          onClose={() => setUnsentCount(0)}
        />
      )}
    </>
  );
}
