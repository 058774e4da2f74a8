import type { Day } from '@plumlet/core/calendar/days';
import { hasNotes } from '@plumlet/core/cycle/blankDay';
import type { FertileWindow } from '@plumlet/core/cycle/fertileWindow';
import type { CycleDay } from '@plumlet/core/records/personal';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';

const DISC_SIZE = 36;
/** The most that a day's number can grow and stay inside its disc. */
const NUMBER_SCALE = 1.5;

interface Props {
  date: Day;
  today: Day;
  logged?: CycleDay;
  /** The window that holds this day, if one does. */
  fertile?: FertileWindow;
  onPress: () => void;
}

export function CalendarDay({ date, today, logged, fertile, onPress }: Props) {
  const { dateWords } = useFamily();
  const styles = useStyles(themedStyles);
  const hasFlow = logged !== undefined && logged.flow !== 'none';
  const isAccented = hasFlow && logged.flow !== 'light';
  const isNoted = logged !== undefined && hasNotes(logged);
  const facts = [
    dateWords.dayAndMonth(date),
    date === today && 'today',
    hasFlow && `${logged.flow} flow`,
    fertile && 'may be fertile',
    isNoted && 'has notes',
  ];
  const label = facts.filter(Boolean).join(', ');

  const content = (
    <View
      style={[
        styles.lane,
        fertile && styles.band,
        fertile?.from === date && styles.bandStart,
        fertile?.to === date && styles.bandEnd,
      ]}
    >
      <View
        style={[
          styles.disc,
          hasFlow && (isAccented ? styles.flow : styles.lightFlow),
          date === today && styles.today,
        ]}
      >
        <AppText
          variant={date > today ? 'body' : 'label'}
          color={isAccented ? 'onAccent' : 'ink'}
          maxFontSizeMultiplier={NUMBER_SCALE}
        >
          {Number(date.slice(-2))}
        </AppText>
        {isNoted && (
          <View style={[styles.dot, styles.underNumber, isAccented && styles.dotOnAccent]} />
        )}
      </View>
    </View>
  );

  // A day still to come can't be logged, but it is read out with its estimate.
  if (date > today) {
    return (
      <View accessible role="img" aria-label={label} style={styles.day}>
        {content}
      </View>
    );
  }
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.day}>
      {content}
    </Tappable>
  );
}

export function CalendarLegend() {
  const styles = useStyles(themedStyles);
  const marks = [
    { meaning: 'Flow', look: [styles.swatch, styles.flow] },
    { meaning: 'May be fertile', look: [styles.swatch, styles.wideSwatch, styles.band] },
    { meaning: 'Notes', look: styles.dot },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {marks.map(({ meaning, look }) => (
        <View key={meaning} style={styles.mark}>
          <View style={look} />
          <AppText variant="caption">{meaning}</AppText>
        </View>
      ))}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    day: { height: TOUCH_SIZE, justifyContent: 'center' },
    lane: { alignItems: 'center' },
    band: { backgroundColor: colors.tealBorder },
    bandStart: { borderTopStartRadius: radius.round, borderBottomStartRadius: radius.round },
    bandEnd: { borderTopEndRadius: radius.round, borderBottomEndRadius: radius.round },
    disc: {
      width: DISC_SIZE,
      height: DISC_SIZE,
      borderRadius: radius.round,
      alignItems: 'center',
      justifyContent: 'center',
    },
    flow: { backgroundColor: colors.pinkAccent },
    lightFlow: { backgroundColor: colors.pinkBorder },
    today: { borderWidth: 2, borderColor: colors.action },
    dot: { width: 4, height: 4, borderRadius: radius.round, backgroundColor: colors.ink },
    dotOnAccent: { backgroundColor: colors.onAccent },
    underNumber: { position: 'absolute', bottom: 3 },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: space.lg,
      paddingVertical: space.sm,
    },
    mark: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    swatch: { width: space.md, height: space.md, borderRadius: radius.round },
    wideSwatch: { width: space.xl },
  });
