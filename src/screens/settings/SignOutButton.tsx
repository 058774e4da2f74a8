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
  const [warning, setWarning] = useState<{ title: string; message: string } | null>(null);

  const signOut = useAction(async () => {
    // Whatever this fails to send is counted next.
    await account.sync.backUp().catch(() => {});
    const { entries, files, drafts } = await onlyOnThisPhone(account);
    if (entries + files + drafts === 0) await session.signOut();
    else setWarning(warningOf(entries + files, drafts));
  });

  return (
    <>
      <ProblemNotice problem={signOut.problem} />
      <Button tone="quiet" label="Sign out" busy={signOut.isBusy} onPress={signOut.run} />
      {warning && (
        <ConfirmSheet
          {...warning}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => session.signOut()}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}

function warningOf(unsent: number, drafts: number) {
  if (unsent === 0) {
    return {
      title: `${countOf(drafts, 'draft is', 'drafts are')} only on this phone`,
      message:
        'A draft is backed up once you save it. Until then it waits here for you to sign in again.',
    };
  }
  return {
    title: `${countOf(unsent + drafts, 'item is', 'items are')} only on this phone`,
    message:
      'We couldn’t back everything up just now. It stays on this phone, and is sent when you next sign in here.',
  };
}
