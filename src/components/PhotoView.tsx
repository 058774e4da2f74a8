import type { Photo } from '@plumlet/core/records/memory';
import type { ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaUri } from '../hooks/useMediaUri';
import { useSavedPhoto } from '../hooks/useSavedPhoto';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { ClipMark } from './clips/ClipMark';
import { FramedImage } from './FramedImage';
import { Icon } from './Icon';
import { MissingPhoto } from './MissingPhoto';
import { PhotoVeil } from './PhotoVeil';

/** Given only an id, the view looks the photo up for its focal point and its clip. */
type Subject = { photo: Photo; id?: never } | { id: string; photo?: never };

type Props = Subject & {
  /** Leave out where the words beside the photo already describe it. */
  label?: string;
  /** Shows the thumbnail until the full photo is on the phone. */
  full?: boolean;
  zoomable?: boolean;
  /** Leaves out a clip's length, where its still is tiny, being framed, or has controls beside it. */
  unmarked?: boolean;
  fit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
};

export function PhotoView(props: Props) {
  const { label, full, zoomable, unmarked, fit = 'cover', style, ...subject } = props;
  const styles = useStyles(themedStyles);
  const id = subject.photo ? subject.photo.id : subject.id;
  const saved = useSavedPhoto(subject.id);
  const { data: thumbUri, failureReason } = useMediaUri(id, 'thumb');
  const fullUri = useMediaUri(full ? id : null, 'photo').data;
  const photo = subject.photo ?? saved.data ?? null;
  const uri = fullUri ?? thumbUri;
  return (
    <View style={[styles.frame, style]}>
      {uri && !saved.isLoading ? (
        <FramedImage
          uri={uri}
          framing={photo}
          contentFit={fit}
          recyclingKey={id}
          // Decoded at the size of its frame, a photo would blur when pinched.
          allowDownscaling={!zoomable}
          // A full photo is 50 MB once decoded, so it is that only while zoomable, and never cached.
          enforceEarlyResizing={full && !zoomable}
          cachePolicy={zoomable ? 'none' : 'memory'}
          accessible={Boolean(label)}
          accessibilityLabel={label}
        />
      ) : failureReason ? (
        <MissingPhoto cause={failureReason} />
      ) : (
        <Icon name="image-outline" color="lilacAccent" />
      )}
      {uri && !full && <PhotoVeil />}
      {photo?.clip && !unmarked && <ClipMark durationMs={photo.clip.durationMs} />}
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
