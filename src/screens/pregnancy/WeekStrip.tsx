import { WEEK_STORIES } from '@plumlet/core/pregnancy/weekStories';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';

const STEP = TOUCH_SIZE + space.sm;

interface Props {
  chosen: number;
  thisWeek: number;
  onChoose: (week: number) => void;
}

/** Every week as a disc, with the chosen one in the middle and a dot on the present one. */
export function WeekStrip({ chosen, thisWeek, onChoose }: Props) {
  const styles = useStyles(themedStyles);
  const strip = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [isLaidOut, setLaidOut] = useState(false);

  useEffect(() => {
    const middle = space.gutter + (chosen - 1) * STEP + TOUCH_SIZE / 2;
    if (isLaidOut) strip.current?.scrollTo({ x: Math.max(0, middle - width / 2), animated: false });
  }, [chosen, isLaidOut, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Week"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => setLaidOut(true)}
      style={styles.strip}
      contentContainerStyle={styles.weeks}
    >
      {WEEK_STORIES.map(({ week }) => (
        <Tappable
          key={week}
          role="radio"
          aria-label={week === thisWeek ? `Week ${week}, this week` : `Week ${week}`}
          aria-checked={week === chosen}
          repeats
          onPress={() => onChoose(week)}
          style={[styles.disc, week === chosen && styles.chosen]}
        >
          <AppText variant="label" color={week === chosen ? 'onAccent' : 'ink'}>
            {week}
          </AppText>
          {week === thisWeek && <View style={styles.dot} />}
        </Tappable>
      ))}
    </ScrollView>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    strip: { flexGrow: 0, marginHorizontal: -space.gutter },
    weeks: { gap: space.sm, paddingHorizontal: space.gutter },
    disc: {
      width: TOUCH_SIZE,
      height: TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: colors.tealBorder,
    },
    chosen: { backgroundColor: colors.tealAccent, borderColor: colors.tealAccent },
    dot: {
      position: 'absolute',
      bottom: 6,
      width: 5,
      height: 5,
      borderRadius: radius.round,
      backgroundColor: colors.action,
    },
  });
