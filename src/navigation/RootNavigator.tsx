import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { PlaybackWatcher } from '../components/voice/PlaybackWatcher';
import { AccountProvider } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { useObservable } from '../hooks/useObservable';
import { ErrorScreen } from '../screens/account/ErrorScreen';
import { LockGate } from '../screens/lock/LockGate';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const session = useSession();
  const { sharing, notifications, backgroundTask } = useServices();
  const state = useObservable(session.state);

  useEffect(() => {
    if (state.status !== 'opening') hideSplash();
  }, [state.status]);

  // A shared copy can't go when the share sheet closes, since another app may still be reading it.
  useEffect(() => void sharing.clear().catch(console.warn), [sharing]);

  useEffect(() => {
    if (state.status === 'signedIn') backgroundTask.schedule().catch(console.warn);
    if (state.status === 'signedOut') {
      Promise.all([sharing.clear(), notifications.dismissAll(), backgroundTask.cancel()]).catch(
        console.warn,
      );
    }
  }, [state.status, sharing, notifications, backgroundTask]);

  switch (state.status) {
    case 'opening':
      return null;
    case 'failed':
      return <ErrorScreen error={state.error} onRetry={() => void session.resume()} />;
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'signedIn':
      return (
        <AccountProvider key={state.account.userId} account={state.account}>
          <LockGate>
            <SignedInNavigator />
          </LockGate>
          <PlaybackWatcher />
        </AccountProvider>
      );
  }
}
