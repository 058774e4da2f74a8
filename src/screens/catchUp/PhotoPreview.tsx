import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface Props extends Pick<ImageProps, 'style'> {
  photo: PickedPhoto;
}

/** Decoded at the size that it is shown, and never cached, since there may be thousands. */
export function PhotoPreview({ photo: { uri }, style }: Props) {
  const styles = useStyles(themedStyles);
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="none"
      enforceEarlyResizing
      contentPosition="top"
      style={[styles.preview, style]}
    />
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    preview: { aspectRatio: 1, borderRadius: radius.field, backgroundColor: colors.violetFill },
  });
