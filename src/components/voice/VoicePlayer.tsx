import { stopwatchText } from '@plumlet/core/calendar/wording';
import type { Recording } from '@plumlet/core/records/memory';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Tappable } from '../Tappable';
import { SeekBar } from './SeekBar';

const WOULD_NOT_PLAY = 'This recording wouldn’t play just now. Please try once more.';

/** Holds no player or file of its own, so a list can recycle it freely. */
export function VoicePlayer({ recording }: { recording: Recording }) {
  const styles = useStyles(themedStyles);
  const { id, waveform } = recording;
  const { media } = useAccount();
  const { playback } = useServices();
  const status = useSyncExternalStore(playback.now.subscribe, () => {
    const playing = playback.now.get();
    return playing?.id === id ? playing : null;
  });
  useFocusEffect(useCallback(() => () => playback.stop(id), [playback, id]));

  const isPlaying = status?.phase === 'playing';
  const positionMs = status?.positionMs ?? 0;
  const durationMs = recording.durationMs || status?.durationMs || 0;
  const problem = status?.phase === 'failed' ? WOULD_NOT_PLAY : status?.problem;
  const play = (fromMs?: number) => void playback.play(id, () => media.uriOf(id, 'audio'), fromMs);

  return (
    <View style={styles.player}>
      <View style={styles.controls}>
        <Tappable
          aria-label={isPlaying ? 'Pause' : 'Play'}
          onPress={() => (isPlaying ? playback.pause() : play())}
          style={styles.button}
        >
          {status?.phase === 'loading' ? (
            <Spinner color="onAction" />
          ) : (
            <Icon name={isPlaying ? 'pause' : 'play'} color="onAction" />
          )}
        </Tappable>
        <SeekBar
          waveform={waveform}
          positionMs={positionMs}
          durationMs={durationMs}
          onSeek={play}
        />
        <AppText variant="caption" align="right" style={styles.time}>
          {stopwatchText(positionMs || durationMs)}
        </AppText>
      </View>
      {problem ? (
        <AppText variant="caption" aria-live="polite" color="danger">
          {problem}
        </AppText>
      ) : null}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    player: { gap: space.xs },
    controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    button: {
      width: TOUCH_SIZE,
      height: TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.action,
    },
    time: { minWidth: space.xxl, fontVariant: ['tabular-nums'] },
  });
