import {
  lastHourAverages,
  minutesAndSeconds,
  type TimedContraction,
} from '@plumlet/core/pregnancy/contractions';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useNow } from '../../hooks/useNow';
import { space } from '../../styles/tokens';

export function LastHour({ contractions }: { contractions: TimedContraction[] }) {
  const { count, durationMs, intervalMs } = lastHourAverages(contractions, useNow());
  return (
    <Card>
      <AppText variant="eyebrow">{`${count || 'None'} in the last 60 minutes`}</AppText>
      <View style={styles.averages}>
        <Average name="Average length" milliseconds={durationMs} />
        <Average name="Average start to start" milliseconds={intervalMs} />
      </View>
    </Card>
  );
}

function Average({ name, milliseconds }: { name: string; milliseconds: number | null }) {
  const value = milliseconds === null ? null : minutesAndSeconds(milliseconds);
  return (
    <View accessible aria-label={`${name}: ${value ?? 'none yet'}`} style={styles.average}>
      <AppText variant="button">{value ?? '–'}</AppText>
      <AppText variant="caption">{name}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  averages: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  average: { flexGrow: 1 },
});
