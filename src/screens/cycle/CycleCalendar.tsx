import { plusMonths, type Day } from '@plumlet/core/calendar/days';
import { containsDay } from '@plumlet/core/cycle/cycles';
import { firstOfMonth, weeksOfMonth } from '@plumlet/core/cycle/monthGrid';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Day as Weekday } from 'date-fns';
import { useCalendars } from 'expo-localization';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useFamily } from '../../contexts/FamilyContext';
import type { CycleMonth } from '../../services/cycle/cycleMonth';
import { CalendarDay, CalendarLegend } from './CalendarDay';

/** As the phone numbers weekdays, from 1 for Sunday. */
const MONDAY = 2;

interface Props {
  month: CycleMonth;
  onChooseMonth: (firstDay: Day) => void;
  onChooseDay: (day: Day) => void;
}

export function CycleCalendar({ month, onChooseMonth, onChooseDay }: Props) {
  const { today } = useFamily();
  const [{ firstWeekday }] = useCalendars();
  const { firstDay, days, cycles } = month;
  const weeks = weeksOfMonth(firstDay, ((firstWeekday ?? MONDAY) - 1) as Weekday);

  const dayCell = (date: Day) => (
    <CalendarDay
      date={date}
      today={today}
      logged={days.find((day) => day.date === date)}
      fertile={cycles.find(({ fertile }) => containsDay(fertile, date))?.fertile}
      onPress={() => onChooseDay(date)}
    />
  );

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          repeats
          onPress={() => onChooseMonth(plusMonths(firstDay, -1))}
        />
        <AppText variant="heading" align="center" aria-live="polite" style={styles.cell}>
          {format(parseISO(firstDay), 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          repeats
          onPress={() => onChooseMonth(plusMonths(firstDay, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="caption" align="center" style={styles.cell}>
            {format(parseISO(date), 'EEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {firstOfMonth(date) === firstDay && dayCell(date)}
            </View>
          ))}
        </View>
      ))}
      <CalendarLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutters, so that seven days are each a thumb wide on the narrowest phone.
  calendar: { marginHorizontal: -14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
