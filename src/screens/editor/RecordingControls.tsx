import { stopwatchText } from '@plumlet/core/calendar/wording';
import { MAX_RECORDING_MS } from '@plumlet/core/records/memory';
import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Waveform } from '../../components/voice/Waveform';
import { useServices } from '../../contexts/ServicesContext';
import type { RecordingStatus, VoiceRecorder } from '../../services/voice/VoiceRecorder';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

/** The same before and during a recording, so that the screen doesn't jump. */
export const RECORDER_HEIGHT = 200;

const BAR_COUNT = 40;
const SILENCE = Array<number>(BAR_COUNT).fill(0);

export function RecordingControls({
  live,
  recorder,
}: {
  live: RecordingStatus;
  recorder: VoiceRecorder;
}) {
  const styles = useStyles(themedStyles);
  // A phone that locked itself would end the recording.
  useFocusEffect(useServices().keepAwake);
  const { isPaused, durationMs, levels } = live;
  const bars = [...SILENCE, ...levels.slice(-BAR_COUNT)].slice(-BAR_COUNT);

  return (
    <Card tint="violet" style={styles.card}>
      <View>
        <AppText variant="title" role="timer" align="center" style={styles.time}>
          {stopwatchText(durationMs)}
        </AppText>
        <AppText variant="caption" align="center">
          {isPaused ? 'Paused' : 'Recording'} · up to {stopwatchText(MAX_RECORDING_MS)}
        </AppText>
      </View>
      <Waveform bars={bars} filled={isPaused ? 0 : 1} height={48} />
      <View style={styles.buttons}>
        <Button
          tone="soft"
          icon={isPaused ? 'mic' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={() => recorder.setPaused(!isPaused)}
          style={[styles.button, styles.pause]}
        />
        <Button icon="stop" label="Stop" onPress={() => recorder.stop()} style={styles.button} />
      </View>
    </Card>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { minHeight: RECORDER_HEIGHT, alignItems: 'center', justifyContent: 'space-between' },
    time: { fontVariant: ['tabular-nums'] },
    buttons: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1 },
    pause: { backgroundColor: colors.surface },
  });
