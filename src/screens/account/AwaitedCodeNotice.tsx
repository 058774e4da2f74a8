import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { useSession } from '../../contexts/SessionContext';
import { useObservable } from '../../hooks/useObservable';
import { mayStillWork } from '../../services/session/ResetCodes';

/** The way back to a reset code, after Back or a restart. */
export function AwaitedCodeNotice() {
  const navigation = useNavigation();
  const awaited = useObservable(useSession().resetCodes.awaited);
  if (!awaited || !mayStillWork(awaited)) return null;

  const { email } = awaited;
  return (
    <Notice
      icon="mail-outline"
      action={{
        label: 'Enter the code',
        onPress: () => navigation.navigate('EnterCode', { email }),
      }}
    >
      {`You asked for a code at ${email}.`}
    </Notice>
  );
}
