import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PlumletMark } from '../../components/PlumletMark';
import { Spinner } from '../../components/Spinner';
import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';
import { useObservable } from '../../hooks/useObservable';
import { failedAs } from '../../services/api/ApiFailure';
import { problemText } from '../../services/problemText';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

/** Shown once on each phone, between signing in and having the journal's words. */
export function FirstSyncScreen() {
  const styles = useStyles(themedStyles);
  const session = useSession();
  const { sync } = useAccount();
  const failure = useObservable(sync.recordsFailure);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <PlumletMark size={96} />
        <AppText variant="heading" align="center">
          {failure ? 'We can’t open your garden yet' : 'Opening your garden'}
        </AppText>
        {failure ? (
          <>
            <AppText align="center">
              {failedAs(failure, 'unreachable')
                ? 'This phone needs a connection once. After that it works anywhere.'
                : problemText(failure)}
            </AppText>
            <Button label="Try again" onPress={() => sync.start()} />
            <Button tone="soft" label="Sign out" onPress={() => void session.signOut()} />
          </>
        ) : (
          <Spinner color="ink" />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.bar },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.lg,
      padding: space.xl,
    },
  });
