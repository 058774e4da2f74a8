import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useFamily } from '../../contexts/FamilyContext';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { mayStillWork } from '../../services/session/ResetCodes';

interface Props {
  /** For a screen that has nothing left to do once there is a new password. */
  closesOpener?: boolean;
  onLeave?: () => void;
}

/** Emails a signed-in parent a reset code, unless one is waiting, and opens the screen for it. */
export function ForgotPasswordButton({ closesOpener, onLeave }: Props) {
  const navigation = useNavigation();
  const session = useSession();
  const { email } = useFamily().user;
  const opening = useAction(async () => {
    const awaited = session.resetCodes.awaited.get();
    const isWaiting = awaited?.email === email && mayStillWork(awaited);
    if (!isWaiting) await session.askForResetCode(email);
    onLeave?.();
    navigation.navigate('EnterCode', { email, closesOpener });
  });

  return (
    <>
      <Button
        tone="quiet"
        label="I can’t remember it"
        busy={opening.isBusy}
        onPress={opening.run}
      />
      <ProblemNotice problem={opening.problem} />
    </>
  );
}
