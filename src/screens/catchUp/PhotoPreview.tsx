import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ClipMark } from '../../components/clips/ClipMark';
import { FramedImage } from '../../components/FramedImage';
import { PhotoVeil } from '../../components/PhotoVeil';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface Props {
  photo: PickedPhoto;
  style?: StyleProp<ViewStyle>;
}

/** Decoded at the size that it is shown, and never cached, since there may be thousands. */
export function PhotoPreview({ photo, style }: Props) {
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.preview, style]}>
      <FramedImage
        uri={photo.clip?.previewUri ?? photo.uri}
        framing={photo}
        recyclingKey={photo.uri}
        cachePolicy="none"
        enforceEarlyResizing
      />
      <PhotoVeil />
      {photo.clip && <ClipMark durationMs={photo.clip.durationMs} atTop />}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    preview: {
      aspectRatio: 1,
      overflow: 'hidden',
      borderRadius: radius.field,
      backgroundColor: colors.violetFill,
    },
  });
