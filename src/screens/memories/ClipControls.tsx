import { StyleSheet, View } from 'react-native';

import { ClipSlider } from '../../components/clips/ClipSlider';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Spinner } from '../../components/Spinner';
import { Tappable } from '../../components/Tappable';
import { useObservable } from '../../hooks/useObservable';
import type { ClipPlayer } from '../../services/clips/ClipPlayer';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

/** The viewer's line for playing and scrubbing, beneath why the clip can't be had. */
export function ClipControls({ player, durationMs }: { player: ClipPlayer; durationMs: number }) {
  const styles = useStyles(themedStyles);
  const { phase, problem } = useObservable(player.state);
  const canPause = phase === 'playing' || phase === 'loading';
  return (
    <>
      <ProblemNotice problem={problem} />
      <View style={styles.line}>
        <IconButton
          icon={canPause ? 'pause' : 'play'}
          label={canPause ? 'Pause' : 'Play'}
          color="onViewer"
          onPress={() => (canPause ? player.pause() : void player.play())}
        />
        <ClipSlider player={player} durationMs={durationMs} color="onViewer" />
      </View>
    </>
  );
}

/** The large button in the middle of a clip's still, and the wait that follows it. */
export function ClipStartButton({ player }: { player: ClipPlayer }) {
  const styles = useStyles(themedStyles);
  const { phase } = useObservable(player.state);
  return (
    <View style={styles.middle}>
      {phase === 'closed' && (
        <Tappable aria-label="Play the clip" onPress={() => void player.play()} style={styles.disc}>
          <Icon name="play" size={34} color="onViewer" />
        </Tappable>
      )}
      {phase === 'loading' && (
        <View style={styles.disc}>
          <Spinner color="onViewer" />
        </View>
      )}
    </View>
  );
}

const DISC_SIZE = 72;

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
    middle: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    disc: {
      width: DISC_SIZE,
      height: DISC_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.viewerBar,
    },
  });
