import { spacedCode, type Invite } from '@plumlet/core/api/family';
import { dayOf, toInstant } from '@plumlet/core/calendar/days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { cancelInvite } from '../../services/family/invites';

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { dateWords } = useFamily();
  const account = useAccount();
  const { textSharing } = useServices();
  const [isCopied, setCopied] = useState(false);
  const code = spacedCode(invite.code);
  const expiry = toInstant(new Date(invite.expiresAt));
  const until = `${dateWords.dayAndMonth(dayOf(expiry))} at ${dateWords.time(expiry)}`;

  const share = useAction(() =>
    textSharing.share(
      `Join our garden in Plumlet. Create an account, choose “I have an invite code” and enter ${code}. It works until ${until}.`,
    ),
  );
  const copy = useAction(async () => {
    await textSharing.copy(invite.code);
    setCopied(true);
  });
  const cancel = useAction(async () => {
    await cancelInvite(account);
    onClose();
  });

  return (
    <Sheet title="Your invite code" onClose={onClose}>
      <AppText>
        Your partner creates an account on their own phone, then chooses “I have an invite code”.
      </AppText>
      <Card tint="violet">
        <AppText
          variant="title"
          color="action"
          align="center"
          selectable
          aria-label={`Invite code ${[...invite.code].join(' ')}`}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="caption" align="center">
          For one person, until {until}
        </AppText>
      </Card>
      <ProblemNotice problem={share.problem ?? copy.problem ?? cancel.problem} />
      <Button icon="share-outline" label="Share" onPress={share.run} />
      <Button
        tone="soft"
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? 'Copied' : 'Copy the code'}
        onPress={copy.run}
      />
      <Button tone="quiet" label="Cancel this invite" busy={cancel.isBusy} onPress={cancel.run} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 28, lineHeight: 38, letterSpacing: 3 } });
