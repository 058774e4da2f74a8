import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../styles/theme';

const BAR_WIDTH = 3;
const BAR_STEP = 6;

export const barsThatFit = (width: number) => Math.floor(width / BAR_STEP);

interface Props {
  /** Each from 0 to 1. */
  bars: number[];
  /** The fraction of the bars, from the left, that is highlighted. */
  filled: number;
  height: number;
}

export function Waveform({ bars, filled, height }: Props) {
  const colors = useColors();
  const strokes = bars.map((bar, index) => {
    const length = Math.max(1, bar * (height - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_STEP} ${(height - length) / 2}v${length}`;
  });
  const split = Math.round(filled * bars.length);
  const pen = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={bars.length * BAR_STEP} height={height}>
        <Path d={strokes.slice(0, split).join('')} stroke={colors.action} {...pen} />
        <Path d={strokes.slice(split).join('')} stroke={colors.lilacAccent} {...pen} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
