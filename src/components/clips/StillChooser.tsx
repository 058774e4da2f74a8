import { sizeToFit } from '@plumlet/core/book/layout/photos';
import type { Photo } from '@plumlet/core/records/memory';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import type { ClipPlayer } from '../../services/clips/ClipPlayer';
import { radius, space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { PhotoView } from '../PhotoView';
import { ProblemNotice } from '../ProblemNotice';
import { ClipPicture } from './ClipPicture';
import { ClipSlider } from './ClipSlider';

interface Props {
  photo: Photo;
  durationMs: number;
  player: ClipPlayer;
  onChoose: (atMs: number) => Promise<void>;
  onClose: () => void;
}

/** Slides through a clip in silence, to the frame that will stand for it. */
export function StillChooser({ photo, durationMs, player, onChoose, onClose }: Props) {
  const screen = useWindowDimensions();
  const { phase, positionMs, problem } = useObservable(player.state);
  const size = sizeToFit(photo, {
    width: screen.width - 2 * space.gutter,
    height: screen.height * 0.36,
  });
  const choosing = useAction(async () => {
    await onChoose(positionMs);
    onClose();
  });

  return (
    <>
      <View style={[styles.picture, size]}>
        <PhotoView photo={photo} unmarked fit="contain" style={StyleSheet.absoluteFill} />
        <ClipPicture player={player} />
      </View>
      <View>
        <ClipSlider player={player} durationMs={durationMs} color="action" />
        <AppText variant="caption" align="center">
          Slide to the moment that will stand for it.
        </AppText>
      </View>
      <ProblemNotice problem={problem ?? choosing.problem} />
      <Button
        label="Use this still"
        disabled={phase === 'closed'}
        busy={choosing.isBusy}
        onPress={choosing.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.tile },
});
