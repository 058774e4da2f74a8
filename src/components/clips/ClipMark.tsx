import { stopwatchText } from '@plumlet/core/calendar/wording';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Narrower frames have room for only the length, and then for only the triangle. */
const WIDTH_FOR = { both: 100, length: 60 };

/** "0:42", and never "0:00". */
export const lengthText = (durationMs: number) =>
  stopwatchText(Math.max(1, Math.round(durationMs / 1000)) * 1000);

/** Lies over a clip's still and gives its length, in the corner that other marks leave free. */
export function ClipMark({ durationMs, atTop }: { durationMs: number; atTop?: boolean }) {
  const styles = useStyles(themedStyles);
  const [width, setWidth] = useState(WIDTH_FOR.both);
  const hasLength = width >= WIDTH_FOR.length;
  const isRoomy = width >= WIDTH_FOR.both;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.frame,
        atTop && styles.top,
        isRoomy && styles.roomy,
        !hasLength && styles.tiny,
      ]}
    >
      <View
        role="img"
        aria-label={`Clip, ${lengthText(durationMs)}`}
        style={[styles.mark, !hasLength && styles.disc]}
      >
        {(isRoomy || !hasLength) && <Icon name="play" size={11} color="onViewer" />}
        {hasLength && (
          <AppText
            variant="caption"
            color="onViewer"
            maxFontSizeMultiplier={1.2}
            style={styles.length}
          >
            {lengthText(durationMs)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      position: 'absolute',
      inset: 0,
      alignItems: 'flex-start',
      justifyContent: 'flex-end',
      padding: space.xs,
      pointerEvents: 'none',
    },
    top: { justifyContent: 'flex-start' },
    roomy: { padding: space.sm },
    tiny: { alignItems: 'center', justifyContent: 'center', padding: 0 },
    mark: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
      paddingHorizontal: space.xs + 2,
      paddingVertical: 1,
      borderRadius: radius.round,
      backgroundColor: colors.viewerBar,
    },
    disc: { paddingHorizontal: space.xs, paddingVertical: space.xs },
    length: { fontFamily: fonts.bold },
  });
