import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PlumletMark } from '../../components/PlumletMark';
import { useAppLock } from '../../contexts/AppLockContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

/** Unless `isLocked`, it is only a cover that lifts by itself. */
export function LockScreen({ isLocked }: { isLocked: boolean }) {
  const styles = useStyles(themedStyles);
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.screen]}>
      <View style={styles.middle}>
        <PlumletMark size={112} />
        {isLocked && (
          <AppText variant="title" align="center">
            Your journal is locked
          </AppText>
        )}
      </View>
      {isLocked && <UnlockButton />}
    </SafeAreaView>
  );
}

function UnlockButton() {
  const styles = useStyles(themedStyles);
  const lock = useAppLock();
  // Neither the keyboard nor the back button may reach the screens underneath.
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(() => BackHandler.exitApp());

  return (
    <Button
      label="Unlock"
      icon="lock-open-outline"
      onPress={() => void lock.unlock()}
      style={styles.button}
    />
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.bar },
    middle: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.lg,
      padding: space.gutter,
    },
    button: { margin: space.gutter },
  });
