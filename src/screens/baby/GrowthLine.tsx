import type { GrowthPoint } from '@plumlet/core/care/growth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useColors } from '../../styles/theme';
import { space } from '../../styles/tokens';

const HEIGHT = 160;
const MARGIN = space.sm;
/** With more than these, the dots would run together. */
const MAX_DOTS = 30;

interface Props {
  points: GrowthPoint[];
  textOf: (value: number) => string;
}

/** The child's own values, between gridlines at the least and the greatest. */
export function GrowthLine({ points, textOf }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const x = (across: number) => MARGIN + across * (width - 2 * MARGIN);
  const y = (up: number) => MARGIN + (1 - up) * (HEIGHT - 2 * MARGIN);

  const values = points.map(({ value }) => value);
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  const gridlines =
    least === greatest
      ? [{ value: least, up: 0.5 }]
      : [
          { value: greatest, up: 1 },
          { value: least, up: 0 },
        ];
  const dots = points.length > MAX_DOTS ? points.slice(-1) : points;

  return (
    <View
      accessible
      role="img"
      aria-label={`A line between ${textOf(least)} and ${textOf(greatest)}`}
      style={styles.chart}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          {gridlines.map(({ up }) => (
            <Line
              key={up}
              x1={0}
              x2={width}
              y1={y(up)}
              y2={y(up)}
              stroke={colors.violetBorder}
              strokeDasharray="3 4"
            />
          ))}
          <Polyline
            points={points.map(({ across, up }) => `${x(across)},${y(up)}`).join(' ')}
            fill="none"
            stroke={colors.action}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {dots.map(({ across, up }, index) => (
            <Circle
              key={index}
              cx={x(across)}
              cy={y(up)}
              r={4}
              fill={colors.surface}
              stroke={colors.action}
              strokeWidth={2.5}
            />
          ))}
        </Svg>
      </View>
      <View style={gridlines.length > 1 ? styles.spread : styles.centred}>
        {gridlines.map(({ value }) => (
          <AppText key={value} variant="caption">
            {textOf(value)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  plot: { flex: 1, height: HEIGHT },
  spread: { justifyContent: 'space-between' },
  centred: { justifyContent: 'center' },
});
