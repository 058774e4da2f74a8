import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { failedAs } from '../services/api/ApiFailure';
import { isStorageError } from '../services/device/storageErrors';
import { NotUploadedYet } from '../services/media/MediaLibrary';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const SMALLEST_FRAME_FOR_WORDS = 96;

function reasonOf(cause: unknown): { icon: IconName; words: string } {
  if (cause instanceof NotUploadedYet) {
    return { icon: 'phone-portrait-outline', words: 'Still on another phone' };
  }
  if (isStorageError(cause)) {
    return { icon: 'alert-circle-outline', words: 'No room on this phone' };
  }
  return failedAs(cause, 'unreachable')
    ? { icon: 'cloud-offline-outline', words: 'Waiting for a connection' }
    : { icon: 'time-outline', words: 'Waiting for the server' };
}

/** Fills a photo's frame with why it isn't here. A small frame has only the icon. */
export function MissingPhoto({ cause }: { cause: unknown }) {
  const styles = useStyles(themedStyles);
  const { fontScale } = useWindowDimensions();
  const [side, setSide] = useState(0);
  const { icon, words } = reasonOf(cause);
  return (
    <View
      accessible
      role="img"
      aria-label={`Photo: ${words}`}
      onLayout={({ nativeEvent: { layout } }) => setSide(Math.min(layout.width, layout.height))}
      style={[StyleSheet.absoluteFill, styles.frame]}
    >
      <View style={styles.reason}>
        <Icon name={icon} color="secondaryInk" />
        {side >= SMALLEST_FRAME_FOR_WORDS * fontScale && (
          <AppText variant="caption" align="center">
            {words}
          </AppText>
        )}
      </View>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    // A ground of its own keeps it readable in the dark viewer.
    reason: {
      alignItems: 'center',
      gap: space.xs,
      padding: space.sm,
      borderRadius: radius.field,
      backgroundColor: colors.violetFill,
    },
  });
