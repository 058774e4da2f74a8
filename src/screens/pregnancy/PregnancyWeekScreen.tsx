import type { Day } from '@plumlet/core/calendar/days';
import { countOf } from '@plumlet/core/calendar/wording';
import { pregnancyWeek } from '@plumlet/core/family/pregnancyWeek';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { WEEK_STORIES } from '@plumlet/core/pregnancy/weekStories';
import { weeksAndDays, weekTitle } from '@plumlet/core/pregnancy/wording';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { space } from '../../styles/tokens';
import { usePregnancyLogs } from './usePregnancyLogs';
import { WeekStrip } from './WeekStrip';

export function PregnancyWeekScreen() {
  const { dates, stage } = useJournal();
  const pregnancy = currentPregnancy(dates);
  return (
    <Screen bar={<TopBar title="Week by week" />}>
      {stage === 'pregnant' && pregnancy ? (
        <Weeks key={pregnancy.dueDate} dueDate={pregnancy.dueDate} />
      ) : (
        <EmptyState
          icon="leaf-outline"
          message="The weekly stories are put away. Everything you kept is in Memories."
        />
      )}
    </Screen>
  );
}

function Weeks({ dueDate }: { dueDate: Day }) {
  const { today, dateWords } = useFamily();
  const logs = usePregnancyLogs();
  const thisWeek = pregnancyWeek(dueDate, today);
  const [week, setWeek] = useState(thisWeek);
  const story = WEEK_STORIES.find((other) => other.week === week);

  return (
    <>
      <View style={styles.head}>
        <View style={styles.heading}>
          <ScreenHeading
            eyebrow={`Due ${dateWords.fullDate(dueDate)}`}
            title={week === thisWeek ? weekTitle(dueDate, today) : `Week ${week}`}
          >
            {week === thisWeek
              ? `${weeksAndDays(dueDate, today)}, as a midwife counts`
              : `${countOf(week - 1, 'week')}, 0 to 6 days`}
          </ScreenHeading>
        </View>
        {week !== thisWeek && <Chip label="This week" onPress={() => setWeek(thisWeek)} />}
      </View>
      <WeekStrip chosen={week} thisWeek={thisWeek} onChoose={setWeek} />
      {story && (
        <>
          <Card>
            <AppText variant="heading">{story.title}</AppText>
            <AppText variant="letter">{story.text}</AppText>
          </Card>
          <Card tint="yellow">
            <AppText variant="eyebrow" color="yellowInk">
              If you feel like it
            </AppText>
            <AppText>{story.tip}</AppText>
          </Card>
        </>
      )}
      <AppText variant="caption" align="center">
        A story, not medical advice. Every pregnancy has its own pace, and your midwife or doctor
        knows yours.
      </AppText>
      <Card padding="rows">
        {logs.map(({ row }) => (
          <Row key={row.title} {...row} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  heading: { flex: 1 },
});
