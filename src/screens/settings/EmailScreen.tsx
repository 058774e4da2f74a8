import { emailToConfirm } from '@plumlet/core/api/account';

import { Button } from '../../components/Button';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useAction } from '../../hooks/useAction';
import { ConfirmEmailForm } from '../account/ConfirmEmailForm';
import { EmailCard } from '../account/EmailCard';

export function EmailScreen() {
  const { user } = useFamily();
  return (
    <Screen bar={<TopBar title="Your email" />}>
      {emailToConfirm(user) ? <AwaitedEmail /> : <ConfirmedEmail />}
    </Screen>
  );
}

function ConfirmedEmail() {
  return (
    <>
      <ScreenHeading eyebrow="All set" title="This is your address">
        You sign in with it, and it can get you back in on any phone.
      </ScreenHeading>
      <EmailCard />
    </>
  );
}

function AwaitedEmail() {
  const { api, sync } = useAccount();
  const { user } = useFamily();
  const keeping = useAction(async () => {
    await api.delete('/account/email/change');
    await sync.records();
  });

  return (
    <>
      <ScreenHeading eyebrow="Check your email" title="Confirm your address">
        {user.newEmail
          ? `Enter the code that we emailed. Until then, you sign in with ${user.email}.`
          : 'Enter the code that we emailed, or send a new one if that was over a day ago.'}
      </ScreenHeading>
      <EmailCard />
      <ConfirmEmailForm key={emailToConfirm(user)} />
      <ProblemNotice problem={keeping.problem} />
      {user.newEmail && (
        <Button
          tone="soft"
          label="Keep my old address"
          busy={keeping.isBusy}
          onPress={keeping.run}
        />
      )}
    </>
  );
}
