import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { radius, space } from '../../styles/tokens';

/** `progress` is from 0 to 1. */
export function Progress({ name, progress }: { name: string; progress: number }) {
  const percent = Math.round(progress * 100);
  return (
    <View>
      <View style={styles.line}>
        <AppText variant="strong" aria-live="polite" style={styles.name}>
          {name}
        </AppText>
        {percent > 0 && <AppText color="secondaryInk">{percent}%</AppText>}
      </View>
      <ProgressBar
        aria-label={name}
        progress={progress}
        animatedValue={progress}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, marginBottom: space.md },
  name: { flex: 1 },
  track: { height: space.sm, borderRadius: radius.round },
});
