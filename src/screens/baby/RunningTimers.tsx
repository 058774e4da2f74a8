import { isRunning } from '@plumlet/core/care/timers';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { useButtonWidth } from '../../components/TintedButton';
import { useQuickAction } from '../../hooks/useQuickAction';
import { space } from '../../styles/tokens';
import { StopButton } from './CareButton';
import { CareLine } from './CareLine';
import { useBabiesInCare, useCareStatus, type BabyInCare } from './useBabiesInCare';
import { useQuickLog } from './useQuickLog';

/** What stays in sight of a care card that has been put away. */
export function RunningTimers() {
  return useBabiesInCare().map((baby) => <BabyTimers key={baby.childId} {...baby} />);
}

function BabyTimers({ childId, name }: BabyInCare) {
  const { data: status } = useCareStatus(childId);
  const log = useQuickAction(useQuickLog(childId));
  const width = 2 * useButtonWidth();
  const timers = [status?.feed, status?.sleep].flatMap((entry) => entry ?? []).filter(isRunning);

  return timers.map((timer) => (
    <Card key={timer.kind} padding="none" style={styles.card}>
      <CareLine name={name} entries={[timer]} />
      <View style={[styles.stop, { width }]}>
        <StopButton
          name={name}
          timer={timer}
          onPress={() => log(timer.kind === 'feed' ? 'stopFeed' : 'stopSleep')}
        />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  stop: { flexDirection: 'row' },
});
