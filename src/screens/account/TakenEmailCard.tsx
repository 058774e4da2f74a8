import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useSession } from '../../contexts/SessionContext';
import { CodeField, type CodeFieldProps } from './CodeField';
import { NewCodeButton } from './NewCodeButton';

/** For someone whose address another parent typed by mistake. */
export function TakenEmailCard({ email, codeField }: { email: string; codeField: CodeFieldProps }) {
  const session = useSession();
  const [isOpen, setOpen] = useState(false);

  if (!isOpen) {
    return (
      <Button tone="quiet" label="My address, but not my account" onPress={() => setOpen(true)} />
    );
  }
  return (
    <Card>
      <AppText>
        Someone may have mistyped theirs. With a code from your mailbox, you get an account of your
        own.
      </AppText>
      <NewCodeButton label="Email me a code" send={() => session.askForSignUpCode(email)} />
      <CodeField {...codeField} />
    </Card>
  );
}
