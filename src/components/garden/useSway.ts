import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SWING = { duration: 4200, easing: Easing.inOut(Easing.sin) };

/** Swings slowly between -1 and 1 while the screen is in view, unless the system reduces motion. */
export function useSway() {
  const sway = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      sway.set(withRepeat(withSequence(withTiming(1, SWING), withTiming(-1, SWING)), -1, true));
      return () => cancelAnimation(sway);
    }, [sway, isMotionReduced]),
  );
  return sway;
}
