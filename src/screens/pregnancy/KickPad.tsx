import { countOf } from '@plumlet/core/calendar/wording';
import { RANGES } from '@plumlet/core/records/fields';
import type { KickSession } from '@plumlet/core/records/logs';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stopwatch } from '../../components/Stopwatch';
import { Tappable } from '../../components/Tappable';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useQuickAction } from '../../hooks/useQuickAction';
import { countKick } from '../../services/pregnancy/timers';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

const PAD_SIZE = 184;

/** The running count, as one large target. */
export function KickPad({ session: { kicks, start } }: { session: KickSession }) {
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const { haptics } = useServices();
  const saveKick = useQuickAction((step: 1 | -1) => countKick(account, step));
  const isFull = kicks >= RANGES.kicks.max;

  function count(step: 1 | -1) {
    haptics.tap();
    saveKick(step);
  }

  return (
    <Card tint="pink" style={styles.card}>
      <Stopwatch since={start} />
      <Tappable
        aria-label="Count a kick"
        aria-valuetext={countOf(kicks, 'kick')}
        disabled={isFull}
        repeats
        onPress={() => count(1)}
        style={styles.pad}
      >
        <AppText variant="strong" color="onAccent" maxFontSizeMultiplier={1.2} style={styles.count}>
          {kicks}
        </AppText>
        <AppText variant="label" color="onAccent" align="center" maxFontSizeMultiplier={1.4}>
          {isFull ? 'This session is full' : 'Tap for each kick'}
        </AppText>
      </Tappable>
      <Button
        tone="quiet"
        label="Take one back"
        repeats
        disabled={kicks === 0}
        onPress={() => count(-1)}
      />
    </Card>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { alignItems: 'center', paddingBottom: space.xs },
    pad: {
      width: PAD_SIZE,
      height: PAD_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      borderWidth: space.sm,
      borderColor: colors.pinkBorder,
      backgroundColor: colors.pinkAccent,
    },
    count: { fontSize: 56, lineHeight: 64 },
  });
