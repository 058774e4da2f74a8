import type { Photo } from '@plumlet/core/records/memory';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { aspectRatioOf } from '../../components/entries/CardPhotos';
import { PhotoView } from '../../components/PhotoView';
import { Tappable } from '../../components/Tappable';
import { radius, space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

interface Props {
  photo: Photo;
  label: string;
  /** Reaches the edges of the screen. */
  isFullWidth: boolean;
  onPress: () => void;
}

export function MemoryPhoto({ photo, label, isFullWidth, onPress }: Props) {
  // The first is never taller than a square, so that the words beneath it are in sight.
  const aspectRatio = isFullWidth ? Math.max(1, aspectRatioOf(photo)) : aspectRatioOf(photo);
  return (
    <View>
      <Tappable aria-label={label} accessibilityHint="Fills the screen with it" onPress={onPress}>
        <PhotoView
          photo={photo}
          full={isFullWidth}
          style={[{ aspectRatio }, !isFullWidth && styles.rounded]}
        />
      </Tappable>
      {photo.caption ? (
        <AppText color="secondaryInk" align="center" style={styles.caption}>
          {photo.caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.tile },
  caption: { fontFamily: fonts.serifItalic, marginTop: space.sm, marginHorizontal: space.gutter },
});
