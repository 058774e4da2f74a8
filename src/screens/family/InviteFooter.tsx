import type { Invite } from '@plumlet/core/api/family';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useAccount } from '../../contexts/AccountContext';
import { useAction } from '../../hooks/useAction';
import { createInvite, fetchLiveInvite } from '../../services/family/invites';
import { InviteSheet } from './InviteSheet';

export function InviteFooter() {
  const account = useAccount();
  const [shown, setShown] = useState<Invite | null>(null);
  const live = useQuery({ queryKey: ['liveInvite'], queryFn: () => fetchLiveInvite(account) });

  // A new code would end the one that the partner may have been sent already.
  const show = useAction(async () => {
    setShown((await fetchLiveInvite(account)) ?? (await createInvite(account)));
  });

  function close() {
    setShown(null);
    void live.refetch();
  }

  return (
    <>
      <ProblemNotice problem={show.problem} />
      <Button
        icon="person-add-outline"
        label={live.data ? 'Show the invite code' : 'Invite partner'}
        busy={show.isBusy}
        onPress={show.run}
      />
      {shown && <InviteSheet invite={shown} onClose={close} />}
    </>
  );
}
