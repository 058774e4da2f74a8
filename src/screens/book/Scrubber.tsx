import Slider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { useColors } from '../../styles/theme';
import { TOUCH_SIZE } from '../../styles/tokens';

interface Props extends Pick<SliderProps, 'value' | 'onValueChange' | 'onSlidingComplete'> {
  label: string;
  /** It moves in whole steps, from 0 to this. */
  last: number;
}

export function Scrubber({ label, last, ...slider }: Props) {
  const colors = useColors();
  return (
    <Slider
      accessibilityLabel={label}
      step={1}
      maximumValue={last}
      tapToSeek
      thumbTintColor={colors.action}
      minimumTrackTintColor={colors.action}
      maximumTrackTintColor={colors.lilacAccent}
      style={styles.slider}
      {...slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_SIZE } });
