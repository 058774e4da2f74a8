import { dayOf, plusDays, type Day } from '@plumlet/core/calendar/days';
import { ageOn, isInCare } from '@plumlet/core/care/babies';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { EmptyState } from '../../components/EmptyState';
import { factLine } from '../../components/entries/byline';
import { EntryRow } from '../../components/entries/EntryRow';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import { readCareOnDay } from '../../services/care/careOnDay';
import { space } from '../../styles/tokens';
import { ChosenBaby, type BabyLogProps } from './ChosenBaby';

export function CareLogScreen({ route: { params } }: ScreenProps<'CareLog'>) {
  return (
    <ChosenBaby initialId={params?.childId}>
      {(props) => <CareLog {...props} initialDay={params?.day} />}
    </ChosenBaby>
  );
}

function CareLog({ baby, choice, initialDay }: BabyLogProps & { initialDay?: Day }) {
  const navigation = useNavigation();
  const { today } = useFamily();
  const [chosenDay, setDay] = useState(initialDay);
  const day = chosenDay ?? baby.restingSince ?? today;
  const care = useStoreQuery({
    key: ['careOnDay', baby.id, day],
    topics: ['careEntry'],
    read: async (account) => ({
      shownDay: day,
      entries: await readCareOnDay(account, baby.id, day),
    }),
    keepsPrevious: true,
  });
  const dayName = day === today ? 'Today' : format(parseISO(day), 'EEEE');
  const add = () => navigation.navigate('CareEditor', { childId: baby.id, day });

  return (
    <Screen
      bar={<TopBar title="Baby log" />}
      footer={isInCare(baby) && <Button icon="add" label="Add an entry" onPress={add} />}
    >
      {choice}
      <View style={styles.days}>
        <View style={styles.day}>
          <DayField label={factLine(dayName, ageOn(baby, day))} value={day} onChange={setDay} />
        </View>
        <IconButton
          icon="chevron-back"
          label="The day before"
          repeats
          onPress={() => setDay(plusDays(day, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="The day after"
          repeats
          disabled={day >= today}
          onPress={() => setDay(plusDays(day, 1))}
        />
      </View>
      <Loaded query={care}>
        {({ shownDay, entries }) =>
          entries.length === 0 ? (
            <EmptyState
              icon="baby-bottle-outline"
              tint="pink"
              message={
                isInCare(baby)
                  ? 'A quiet page. Note as much or as little as helps.'
                  : 'Nothing was noted on this day.'
              }
            />
          ) : (
            <Card padding="rows">
              {entries.map((entry) => (
                <EntryRow
                  key={entry.id}
                  entry={entry}
                  showsDay={dayOf(entry.data.start) < shownDay}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -space.md },
  day: { flex: 1 },
});
