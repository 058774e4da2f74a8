import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GardenScene } from '../../components/garden/GardenScene';
import { Notice } from '../../components/Notice';
import { PlumletMark } from '../../components/PlumletMark';
import { useSession } from '../../contexts/SessionContext';
import { useObservable } from '../../hooks/useObservable';
import type { ScreenProps } from '../../navigation/routes';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { AwaitedCodeNotice } from './AwaitedCodeNotice';

/** On a shorter screen the mark goes beside the name, or the buttons would cover the words. */
const LEAST_HEIGHT_FOR_LARGE_MARK = 740;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles(themedStyles);
  const state = useObservable(useSession().state);
  const isShort = useWindowDimensions().height < LEAST_HEIGHT_FOR_LARGE_MARK;
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[styles.content, isShort && styles.tight]}>
        <View style={[styles.brand, isShort && styles.inRow]}>
          <PlumletMark size={isShort ? 40 : 72} />
          <AppText variant="title" style={styles.name}>
            Plumlet
          </AppText>
        </View>
        <Card padding="none">
          <GardenScene plant={{ stage: 'bloom', resting: false }} />
          <View style={styles.intro}>
            <AppText variant="eyebrow">Private, and yours</AppText>
            <AppText variant="heading">From the first hope to the third birthday</AppText>
            <AppText color="secondaryInk">
              A family journal for photos, voices and letters. Free, with no ads and no tracking.
            </AppText>
          </View>
        </Card>
      </ScrollView>
      <View style={styles.actions}>
        {state.status === 'signedOut' && state.wasExpired && (
          <Notice>Please sign in again. Everything you wrote is still here.</Notice>
        )}
        {state.status === 'signedOut' && state.wasDeleted && (
          <Notice>Your account is deleted, and its journal is gone from this phone.</Notice>
        )}
        <AwaitedCodeNotice />
        <Button label="Create an account" onPress={() => navigation.navigate('CreateAccount')} />
        <Button
          tone="soft"
          label="I have an account"
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </SafeAreaView>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.bar },
    content: { flexGrow: 1, justifyContent: 'center', gap: space.gutter, padding: space.gutter },
    tight: { gap: space.sm, paddingVertical: space.sm },
    brand: { alignItems: 'center' },
    inRow: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
    name: { fontSize: 32, lineHeight: 42 },
    intro: { padding: space.lg, gap: space.xs },
    actions: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
  });
