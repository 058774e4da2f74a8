import type { Photo } from '@plumlet/core/records/memory';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, space, tints } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PhotoView } from '../PhotoView';
import { Tappable } from '../Tappable';

/** Three squares to a row. */
export function PhotoGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

export function Square({ children }: { children: ReactNode }) {
  return <View style={styles.square}>{children}</View>;
}

interface PhotoTileProps {
  photo: Photo;
  label: string;
  onPress: () => void;
}

export function PhotoTile({ photo, label, onPress }: PhotoTileProps) {
  return (
    <Tappable
      aria-label={photo.caption ? `${label}: ${photo.caption}` : label}
      accessibilityHint="Caption, move or remove it"
      onPress={() => onPress()}
      style={styles.tile}
    >
      <PhotoView id={photo.id} style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        <Icon
          name={photo.caption ? 'chatbox-ellipses' : 'pencil'}
          size={13}
          color={colors.action}
        />
      </View>
    </Tappable>
  );
}

export function ArrivingTile() {
  return (
    <View style={[styles.tile, styles.arriving]}>
      <ActivityIndicator aria-label="Adding a photo" color={colors.action} />
    </View>
  );
}

interface AddTileProps {
  icon: IconName;
  text: string;
  /** For a screen reader, where the text doesn't say what the tile does. */
  label?: string;
  disabled: boolean;
  onPress: () => void;
}

export function AddTile({ icon, text, label = text, disabled, onPress }: AddTileProps) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, styles.add]}
    >
      <Icon name={icon} size={26} color={tints.teal.text} />
      <AppText variant="label" align="center" color={tints.teal.text} maxFontSizeMultiplier={1.4}>
        {text}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  square: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    right: space.xs + 2,
    bottom: space.xs + 2,
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
  arriving: { backgroundColor: tints.violet.fill },
  add: {
    gap: space.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tints.teal.border,
    backgroundColor: tints.teal.fill,
  },
});
