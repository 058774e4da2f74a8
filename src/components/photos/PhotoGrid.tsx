import type { Photo } from '@plumlet/core/records/memory';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { PHOTO_CORNER, radius, space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PhotoView } from '../PhotoView';
import { Spinner } from '../Spinner';
import { Tappable } from '../Tappable';

/** Three squares to a row. */
export function PhotoGrid({ children }: { children: ReactNode }) {
  const styles = useStyles(themedStyles);
  return <View style={styles.grid}>{children}</View>;
}

export function GridCell({ children }: { children: ReactNode }) {
  const styles = useStyles(themedStyles);
  return <View style={styles.cell}>{children}</View>;
}

interface ThumbnailProps {
  photo: Photo;
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, label, onPress }: ThumbnailProps) {
  const styles = useStyles(themedStyles);
  return (
    <Tappable
      aria-label={photo.caption ? `${label}: ${photo.caption}` : label}
      accessibilityHint="Frame, caption, move or remove it"
      onPress={() => onPress()}
      style={styles.square}
    >
      <PhotoView photo={photo} style={[StyleSheet.absoluteFill, styles.photo]} />
      <View style={styles.badge}>
        <Icon name={photo.caption ? 'chatbox-ellipses' : 'pencil'} size={13} color="action" />
      </View>
    </Tappable>
  );
}

export function PendingPhoto() {
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.square, styles.pending]}>
      <Spinner aria-label="Adding a photo" />
    </View>
  );
}

interface AddPhotoProps {
  icon: IconName;
  text: string;
  /** For a screen reader, where the text doesn't say what the tile does. */
  label?: string;
  disabled: boolean;
  onPress: () => void;
}

export function AddPhotoButton({ icon, text, label = text, disabled, onPress }: AddPhotoProps) {
  const styles = useStyles(themedStyles);
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.square, styles.add]}
    >
      <Icon name={icon} size={26} color="tealInk" />
      <AppText
        variant="label"
        align="center"
        color="tealInk"
        maxFontSizeMultiplier={1.4}
        style={styles.addText}
      >
        {text}
      </AppText>
    </Tappable>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
    cell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
    square: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
    },
    photo: { borderRadius: radius.tile },
    badge: {
      ...PHOTO_CORNER,
      width: space.xl,
      height: space.xl,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.surface,
    },
    // Narrow enough that the three labels all take two lines, and their icons line up.
    addText: { maxWidth: 80 },
    pending: { backgroundColor: colors.violetFill },
    add: {
      gap: space.xs,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.tealBorder,
      backgroundColor: colors.tealFill,
    },
  });
