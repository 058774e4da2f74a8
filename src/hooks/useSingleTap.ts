import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import { DOUBLE_TAP } from '../styles/tokens';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

// One for the whole app, since the second tap lands on whatever has taken the first button's place.
let lastTap: Touch | null = null;

// A touch's own time is used, since drawing what the first tap did can hold the second one up.
const isSecondTap = (first: Touch, touch: Touch) =>
  Math.abs(touch.timestamp - first.timestamp) < DOUBLE_TAP.milliseconds &&
  Math.hypot(touch.pageX - first.pageX, touch.pageY - first.pageY) < DOUBLE_TAP.distance;

/** A pressable's handlers, which take a double tap for one. A press with no touch always counts. */
export function useSingleTap(onPress: () => void, repeats: boolean) {
  const touchDown = useRef<Touch | null>(null);
  return {
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
      touchDown.current = { pageX, pageY, timestamp };
    },
    onPress() {
      const touch = touchDown.current;
      touchDown.current = null;
      if (acceptTap(touch, repeats)) onPress();
    },
  };
}

function acceptTap(touch: Touch | null, repeats: boolean): boolean {
  if (touch && lastTap && isSecondTap(lastTap, touch)) return false;
  lastTap = repeats ? null : touch;
  return true;
}
