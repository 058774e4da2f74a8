import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaUri } from '../hooks/useMediaUri';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { Icon } from './Icon';
import { MissingPhoto } from './MissingPhoto';

interface Props {
  id: string;
  /** Leave out where the words beside the photo already describe it. */
  label?: string;
  /** Shows the thumbnail until the full photo is on the phone. */
  full?: boolean;
  zoomable?: boolean;
  fit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

export function PhotoView({ id, label, full, zoomable, fit = 'cover', style }: Props) {
  const styles = useStyles(themedStyles);
  const { data: thumbUri, failureReason } = useMediaUri(id, 'thumb');
  const fullUri = useMediaUri(full ? id : null, 'photo').data;
  const uri = fullUri ?? thumbUri;
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          contentFit={fit}
          recyclingKey={id}
          // Decoded at the size of its frame, a photo would blur when pinched.
          allowDownscaling={!zoomable}
          // The disk cache would keep a copy after the photo is deleted or turns private.
          cachePolicy="memory"
          accessible={Boolean(label)}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : failureReason ? (
        <MissingPhoto cause={failureReason} />
      ) : (
        <Icon name="image-outline" color="lilacAccent" />
      )}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.violetFill,
    },
  });
