import { stopwatchText } from '@plumlet/core/calendar/wording';
import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useObservable } from '../../hooks/useObservable';
import type { ClipPlayer } from '../../services/clips/ClipPlayer';
import { useColors } from '../../styles/theme';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import { AppText } from '../AppText';
import { lengthText } from './ClipMark';

interface Props {
  player: ClipPlayer;
  durationMs: number;
  color: 'action' | 'onViewer';
}

/** The place in a clip. It is silent under the finger, and then plays on if it was playing. */
export function ClipSlider({ player, durationMs, color }: Props) {
  const colors = useColors();
  const { phase, positionMs } = useObservable(player.state);
  const wasPlaying = useRef(false);
  const time = stopwatchText(positionMs);

  function onSlidingStart() {
    wasPlaying.current = phase === 'playing';
    player.pause();
  }

  return (
    <View style={styles.line}>
      <Slider
        accessibilityLabel="Place in the clip"
        accessibilityValue={{ text: `${time} of ${lengthText(durationMs)}` }}
        maximumValue={durationMs}
        value={positionMs}
        tapToSeek
        onSlidingStart={onSlidingStart}
        onValueChange={(toMs) => void player.seekTo(toMs)}
        onSlidingComplete={() => wasPlaying.current && void player.play()}
        thumbTintColor={colors[color]}
        minimumTrackTintColor={colors[color]}
        maximumTrackTintColor={colors.muted}
        style={styles.slider}
      />
      <AppText
        aria-hidden
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.4}
        style={styles.time}
      >
        {time} / {lengthText(durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1, height: TOUCH_SIZE },
  time: { fontVariant: ['tabular-nums'] },
});
