import type { Instant } from '@plumlet/core/calendar/days';
import { breathAfter } from '@plumlet/core/pregnancy/breathing';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Stopwatch } from '../../components/Stopwatch';
import { useNow } from '../../hooks/useNow';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius } from '../../styles/tokens';

const SIZE = 208;
const SCALES = { in: 1, out: 0.68 };
/** The most that the words can grow and stay inside the smaller circle. */
const WORDS_SCALE = 1.3;

/** Swells and shrinks from `since`, the start of the open contraction, and is still without one. */
export function BreathingCircle({ since }: { since: Instant | null }) {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.ring}>
      {since ? (
        <Breathing since={since} />
      ) : (
        <>
          <View style={[styles.disc, styles.resting]} />
          <AppText variant="button" maxFontSizeMultiplier={WORDS_SCALE}>
            Rest
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={WORDS_SCALE}>
            In for 4, out for 6
          </AppText>
        </>
      )}
    </View>
  );
}

function Breathing({ since }: { since: Instant }) {
  const styles = useStyles(themedStyles);
  const { direction } = breathAfter(useNow() - Date.parse(since));
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(SCALES.out);
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    const { remainingMs } = breathAfter(Date.now() - Date.parse(since));
    scale.set(
      withTiming(SCALES[direction], { duration: remainingMs, easing: Easing.inOut(Easing.sin) }),
    );
  }, [direction, isMotionReduced, scale, since]);

  return (
    <>
      <Animated.View style={[styles.disc, swelling]} />
      <Stopwatch since={since} color="onAccent" maxFontSizeMultiplier={WORDS_SCALE} />
      <AppText
        variant="label"
        color="onAccent"
        aria-live="polite"
        maxFontSizeMultiplier={WORDS_SCALE}
      >
        {`Breathe ${direction}`}
      </AppText>
    </>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    ring: {
      width: SIZE,
      height: SIZE,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.violetFill,
    },
    disc: {
      position: 'absolute',
      width: SIZE,
      height: SIZE,
      borderRadius: radius.round,
      backgroundColor: colors.lilacAccent,
    },
    resting: { backgroundColor: colors.violetBorder, transform: [{ scale: SCALES.out }] },
  });
