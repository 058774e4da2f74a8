import type { User } from '@plumlet/core/api/account';

import { ShotRecovery } from '../components/photos/ShotRecovery';
import { BookProvider } from '../contexts/BookContext';
import { FamilyProvider } from '../contexts/FamilyContext';
import { JournalProvider } from '../contexts/JournalContext';
import { useStoreQuery } from '../hooks/useStoreQuery';
import { ConfirmNewAccountScreen } from '../screens/account/ConfirmNewAccountScreen';
import { EnterCodeScreen } from '../screens/account/EnterCodeScreen';
import { ErrorScreen } from '../screens/account/ErrorScreen';
import { FirstSyncScreen } from '../screens/account/FirstSyncScreen';
import { NoticeScreen } from '../screens/account/NoticeScreen';
import { StageSetupScreen } from '../screens/account/StageSetupScreen';
import { ForgottenTimers } from '../screens/baby/ForgottenTimers';
import { SpokenEntries } from '../screens/baby/SpokenEntries';
import { DeleteAccountScreen } from '../screens/family/DeleteAccountScreen';
import { JoinGardenScreen } from '../screens/family/JoinGardenScreen';
import { ChangeEmailScreen } from '../screens/settings/ChangeEmailScreen';
import { EmailScreen } from '../screens/settings/EmailScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { NotificationListener } from '../screens/settings/NotificationListener';
import { StorageScreen } from '../screens/settings/StorageScreen';
import {
  FAMILY_PROFILE_TOPICS,
  readFamilyProfile,
  type FamilyProfile,
} from '../services/journal/familyProfile';
import { gardenScreens } from './gardenScreens';
import { NavigationFrame } from './NavigationFrame';
import { Stack, useStackOptions } from './stack';

export function SignedInNavigator() {
  const options = useStackOptions();
  const {
    data: profile,
    error,
    refetch,
  } = useStoreQuery({
    key: ['familyProfile'],
    topics: FAMILY_PROFILE_TOPICS,
    read: readFamilyProfile,
  });

  if (profile === undefined) {
    return error ? <ErrorScreen error={error} onRetry={() => void refetch()} /> : null;
  }
  if (profile === null) return <FirstSyncScreen />;
  return (
    <FamilyProvider profile={profile}>
      {/* No screen or sheet outlives the family that it was opened in. */}
      <JournalProvider key={profile.family?.id}>
        <BookProvider>
          <NavigationFrame>
            <Stack.Navigator screenOptions={options}>{screensFor(profile)}</Stack.Navigator>
            <SpokenEntries />
            <ForgottenTimers />
            <ShotRecovery />
            {profile.family && profile.settings.hasReadNotice && <NotificationListener />}
          </NavigationFrame>
        </BookProvider>
      </JournalProvider>
    </FamilyProvider>
  );
}

function screensFor({ user, settings, family }: FamilyProfile) {
  if (!settings.hasReadNotice) return firstScreensFor(user);
  return (
    <>
      {family ? gardenScreens : <Stack.Screen name="StageSetup" component={StageSetupScreen} />}

      {/* With or without a garden */}
      <Stack.Screen name="JoinGarden" component={JoinGardenScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  );
}

/** The key closes ChangeEmail once the notice is read, though a later screen has the same name. */
function firstScreensFor({ isUnconfirmed }: User) {
  return (
    <>
      {isUnconfirmed && (
        <Stack.Screen name="ConfirmNewAccount" component={ConfirmNewAccountScreen} />
      )}
      <Stack.Screen name="Notice" component={NoticeScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} navigationKey="first" />
    </>
  );
}
