import { stopwatchText } from '@plumlet/core/calendar/wording';
import { barsOf } from '@plumlet/core/voice/waveform';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { TOUCH_SIZE } from '../../styles/tokens';
import { barsThatFit, Waveform } from './Waveform';

const SCREEN_READER_STEP_MS = 5_000;

interface Props {
  waveform: number[];
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

/** A recording's waveform. Tap it or drag along it to go there. */
export function SeekBar({ waveform, positionMs, durationMs, onSeek }: Props) {
  const [width, setWidth] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);

  const clamp = (milliseconds: number) => Math.min(durationMs, Math.max(0, milliseconds));
  const timeAt = ({ nativeEvent }: GestureResponderEvent) =>
    clamp((nativeEvent.locationX / width) * durationMs);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Place in the recording"
      aria-valuetext={`${stopwatchText(positionMs)} of ${stopwatchText(durationMs)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onSeek(clamp(positionMs + direction * SCREEN_READER_STEP_MS));
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDraggedMs(timeAt(event))}
      onResponderTerminate={() => setDraggedMs(null)}
      onResponderRelease={(event) => {
        setDraggedMs(null);
        onSeek(timeAt(event));
      }}
      style={styles.bar}
    >
      <Waveform
        bars={barsOf(waveform, barsThatFit(width))}
        filled={durationMs > 0 ? (draggedMs ?? positionMs) / durationMs : 0}
        height={30}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: TOUCH_SIZE, justifyContent: 'center', overflow: 'hidden' },
});
