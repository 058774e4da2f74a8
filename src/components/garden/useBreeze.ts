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

const GUST = { duration: 4200, easing: Easing.inOut(Easing.sin) };

/** Swings slowly between -1 and 1 while the screen is in view, unless the system asks for stillness. */
export function useBreeze() {
  const breeze = useSharedValue(0);
  const prefersStillness = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      if (prefersStillness) return;
      breeze.set(withRepeat(withSequence(withTiming(1, GUST), withTiming(-1, GUST)), -1, true));
      return () => cancelAnimation(breeze);
    }, [breeze, prefersStillness]),
  );
  return breeze;
}
