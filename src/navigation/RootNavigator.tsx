import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AccountProvider } from '../contexts/AccountContext';
import { useSession } from '../contexts/SessionContext';
import { useObservable } from '../hooks/useObservable';
import { TroubleScreen } from '../screens/account/TroubleScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const session = useSession();
  const state = useObservable(session.state);

  useEffect(() => {
    if (state.status !== 'opening') hideSplash();
  }, [state.status]);

  switch (state.status) {
    case 'opening':
      return null;
    case 'failed':
      return <TroubleScreen onRetry={() => void session.resume()} />;
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'signedIn':
      return (
        <AccountProvider key={state.account.userId} account={state.account}>
          <SignedInNavigator />
        </AccountProvider>
      );
  }
}
